import type {ReactElement} from 'react';
import {Stat, StatGrid} from '../../components';
import type {TrainingLoad} from '../../services/training.api';
import {formatNumber, formatSigned} from '../../utils/format';

export function LoadStats({
  day,
}: {
  day: TrainingLoad['items'][number];
}): ReactElement {
  return (
    <StatGrid>
      <Stat label="Fitness · CTL" term="ctl" value={formatNumber(day.ctl)} />
      <Stat label="Fatigue · ATL" term="atl" value={formatNumber(day.atl)} />
      <Stat label="Form · TSB" term="tsb" value={formatSigned(day.tsb)} />
    </StatGrid>
  );
}
