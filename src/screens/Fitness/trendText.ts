import type {IconName, Tone} from '../../components';
import type {LoadStatus} from '../../services/training.api';

interface TrendLabel {
  label: string;
  icon: IconName;
  tone: Exclude<Tone, 'neutral'>;
}

const TREND_LABELS: Record<LoadStatus['trend'], TrendLabel> = {
  building: {label: 'Building', icon: 'trending-up', tone: 'success'},
  steady: {label: 'Holding steady', icon: 'trending-neutral', tone: 'primary'},
  fresh: {label: 'Fresh', icon: 'battery-high', tone: 'success'},
  declining: {label: 'Slipping', icon: 'trending-down', tone: 'warning'},
  fatigued: {label: 'Fatigue piling up', icon: 'battery-low', tone: 'warning'},
};

export function getTrendLabel({trend, isDiggingHole}: LoadStatus): TrendLabel {
  return isDiggingHole
    ? {label: 'Digging a hole', icon: 'alert', tone: 'error'}
    : TREND_LABELS[trend];
}
