import type {ReactElement} from 'react';
import {Stat, StatGrid} from '../../components';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import type {TrainingLoad} from '../../services/training.api';
import {formatNumber, formatSigned} from '../../utils/format';

export function LoadStats({
  day,
}: {
  day: TrainingLoad['items'][number];
}): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();
  const formatLabel = (name: string, abbreviation: string): string =>
    isNarrowLayout ? name : `${name} · ${abbreviation}`;
  return (
    <StatGrid>
      <Stat
        label={formatLabel('Fitness', 'CTL')}
        term="ctl"
        value={formatNumber(day.ctl)}
      />
      <Stat
        label={formatLabel('Fatigue', 'ATL')}
        term="atl"
        value={formatNumber(day.atl)}
      />
      <Stat
        label={formatLabel('Form', 'TSB')}
        term="tsb"
        value={formatSigned(day.tsb)}
      />
    </StatGrid>
  );
}
