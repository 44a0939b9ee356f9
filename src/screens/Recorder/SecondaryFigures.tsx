import type {ReactElement} from 'react';
import {Stat, StatGrid} from '../../components';
import {useUnits} from '../../hooks/useUnits';
import type {RideSnapshot} from '../../recording/activeRide';
import {getHrZoneIndex} from '../../recording/metrics';
import {formatNumber, formatTimer, getQuantity} from '../../utils/format';
import {useIsCompact} from './useIsCompact';
import {useRecorder} from './useRecorder';

function getHeartRateLabel(hr: number, maxHr: number): string {
  const zoneIndex = getHrZoneIndex(hr, maxHr);
  return zoneIndex === null ? 'Heart rate' : `Heart rate · Z${zoneIndex + 1}`;
}

/**
 * Six fields: heart rate replaces average speed, and cadence replaces lap time. Beside a workout,
 * a short phone has room for only time, heart rate and cadence, or distance without a cadence.
 */
export function SecondaryFigures({ride}: {ride: RideSnapshot}): ReactElement {
  const units = useUnits();
  const {hr, cadence} = useRecorder(({sensors}) => sensors);
  const isSingleRow = useIsCompact() && ride.options.workout !== undefined;
  const avgSpeedMs = ride.timerS >= 1 ? ride.distanceM / ride.timerS : null;
  const timeStat = <Stat label="Time" value={formatTimer(ride.timerS)} />;
  const distanceStat = (
    <Stat
      label="Distance"
      {...getQuantity(ride.distanceM, 'distance', units)}
    />
  );
  const heartRateOrSpeedStat =
    hr === null ? (
      <Stat label="Avg speed" {...getQuantity(avgSpeedMs, 'speed', units)} />
    ) : (
      <Stat
        label={getHeartRateLabel(hr, ride.profile.maxHr)}
        value={formatNumber(hr)}
        unit="bpm"
      />
    );
  const cadenceStat =
    cadence === null ? null : (
      <Stat label="Cadence" value={formatNumber(cadence)} unit="rpm" />
    );

  if (isSingleRow) {
    return (
      <StatGrid>
        {timeStat}
        {heartRateOrSpeedStat}
        {cadenceStat ?? distanceStat}
      </StatGrid>
    );
  }
  return (
    <StatGrid>
      {timeStat}
      {distanceStat}
      <Stat
        label="Climbed"
        {...getQuantity(ride.elevGainM, 'elevation', units)}
      />
      {heartRateOrSpeedStat}
      {cadenceStat ?? (
        <Stat
          label={`Lap ${ride.currentLap.number}`}
          value={formatTimer(ride.currentLap.durationS)}
        />
      )}
      <Stat label="Elevation" {...getQuantity(ride.altM, 'elevation', units)} />
    </StatGrid>
  );
}
