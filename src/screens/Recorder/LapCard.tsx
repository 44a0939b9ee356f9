import type {ReactElement} from 'react';
import {Card, Stat, StatGrid} from '../../components';
import {useUnits} from '../../hooks/useUnits';
import {createStyles, spacing} from '../../theme';
import {formatNumber, formatTimer, getQuantity} from '../../utils/format';
import {useRecorder} from './useRecorder';

const VISIBLE_DURATION_S = 8;

/** The figures of the lap that just ended. */
export function LapCard(): ReactElement | null {
  const styles = useStyles();
  const units = useUnits();
  const lap = useRecorder(({ride}) =>
    ride && ride.currentLap.durationS < VISIBLE_DURATION_S
      ? ride.previousLap
      : null,
  );
  return (
    lap && (
      <Card style={styles.card}>
        <StatGrid>
          <Stat
            label={`Lap ${lap.number} time`}
            value={formatTimer(lap.durationS)}
            color="primary"
          />
          <Stat
            label="Distance"
            {...getQuantity(lap.distanceM, 'distance', units)}
          />
          <Stat
            label="Lap power"
            value={formatNumber(lap.avgPowerW)}
            unit="W"
          />
        </StatGrid>
      </Card>
    )
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.primary,
  },
}));
