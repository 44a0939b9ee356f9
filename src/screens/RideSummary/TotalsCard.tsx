import type {ReactElement} from 'react';
import {Card, Explainable, Row, Stat, StatGrid, Text} from '../../components';
import {useUnits} from '../../hooks/useUnits';
import type {Ride, SyncState} from '../../services/rides.api';
import {createStyles, sizes} from '../../theme';
import {
  formatDayAndTime,
  formatNumber,
  formatTimer,
  getQuantity,
  MISSING_VALUE,
} from '../../utils/format';
import {RideStatusPill} from '../History/RideStatusPill';
import {POWER_SOURCE_LABELS} from '../Recorder/statusText';
import {RideProblemBanner} from './RideProblemBanner';

export function TotalsCard({ride}: {ride: Ride & SyncState}): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const startLabel = formatDayAndTime(new Date(ride.start));
  const powerLabel = POWER_SOURCE_LABELS[ride.powerSource];
  return (
    <Card style={styles.card}>
      <Row gap="sm" justify="space-between">
        <Explainable
          label={`${startLabel}, ${powerLabel}`}
          term={ride.powerSource === 'estimated' ? 'estimatedPower' : undefined}
          style={styles.caption}>
          <Text variant="bodyStrong">{startLabel}</Text>
          <Text variant="caption" color="textMuted">
            {powerLabel}
          </Text>
        </Explainable>
        <RideStatusPill ride={ride} />
      </Row>
      <StatGrid>
        <Stat
          label="Distance"
          {...getQuantity(ride.distanceM, 'distance', units)}
        />
        <Stat
          label="Time"
          value={
            ride.durationS === null
              ? MISSING_VALUE
              : formatTimer(ride.durationS)
          }
        />
        <Stat
          label="Climbed"
          {...getQuantity(ride.elevGainM, 'elevation', units)}
        />
        <Stat
          label="Power · NP"
          term="np"
          value={formatNumber(ride.npW)}
          unit="W"
        />
        <Stat
          label="Intensity · IF"
          term="if"
          value={formatNumber(ride.if, 2)}
        />
        <Stat label="Stress · TSS" term="tss" value={formatNumber(ride.tss)} />
      </StatGrid>
      <RideProblemBanner ride={ride} />
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  // The dark map has nearly the colour of the card.
  card: {borderWidth: 1, borderColor: colors.border},
  caption: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
  },
}));
