import type {ReactElement} from 'react';
import {Column, Icon, RingHero, Row, Text} from '../../components';
import type {LoadStatus, TrainingLoad} from '../../services/training.api';
import {dataColors} from '../../theme';
import {formatNumber, formatSigned} from '../../utils/format';
import {getTrendLabel} from './trendText';

const WEEK_DAY_COUNT = 7;
const RING_COLORS = {
  primary: dataColors.blue,
  success: dataColors.green,
  warning: dataColors.orange,
  error: dataColors.red,
};

interface FitnessHeroProps {
  status: LoadStatus;
  days: TrainingLoad['items'];
}

/** The ring fills at a daily TSS equal to CTL, which keeps CTL level. */
export function FitnessHero({status, days}: FitnessHeroProps): ReactElement {
  const {ctl, tsb} = status.today;
  const {label, icon, tone} = getTrendLabel(status);
  const recentTss = days
    .slice(-WEEK_DAY_COUNT)
    .reduce((sum, day) => sum + day.tss, 0);
  const maintenanceTss = WEEK_DAY_COUNT * ctl;
  return (
    <RingHero
      ring={{
        value: formatNumber(recentTss),
        label: 'TSS in 7 days',
        term: 'tss',
        color: RING_COLORS[tone],
        fraction: recentTss && recentTss / maintenanceTss,
      }}
      leftStat={{label: 'Fitness', term: 'ctl', value: formatNumber(ctl)}}
      rightStat={{label: 'Form', term: 'tsb', value: formatSigned(tsb)}}>
      <Column gap="xs" align="center">
        <Row gap="sm">
          <Icon name={icon} size={22} color={tone} />
          <Text role="heading" variant="heading" color={tone}>
            {label}
          </Text>
        </Row>
        <Text align="center">{status.summary}</Text>
        <Text variant="caption" color="textMuted" align="center">
          Fitness {formatSigned(status.ctlChangePerWeek, 1)} in the last 7 days.
          {'\n'}
          {formatNumber(maintenanceTss)} TSS a week keeps it level.
        </Text>
      </Column>
    </RingHero>
  );
}
