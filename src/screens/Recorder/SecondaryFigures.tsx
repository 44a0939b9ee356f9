import type {ReactElement} from 'react';
import {Stat, StatGrid} from '../../components';
import {useUnits} from '../../hooks/useUnits';
import type {RideSnapshot} from '../../recording/activeRide';
import {getHrZoneIndex} from '../../recording/metrics';
import {formatNumber, formatTimer, getQuantity} from '../../utils/format';
import {useRecorder} from './useRecorder';

function getHeartRateLabel(hr: number, maxHr: number): string {
  const zoneIndex = getHrZoneIndex(hr, maxHr);
  return zoneIndex === null ? 'Heart rate' : `Heart rate · Z${zoneIndex + 1}`;
}

/** Always six fields: heart rate replaces average speed, and cadence replaces lap time. */
export function SecondaryFigures({ride}: {ride: RideSnapshot}): ReactElement {
  const units = useUnits();
  const {hr, cadence} = useRecorder(({sensors}) => sensors);
  const avgSpeedMs = ride.timerS >= 1 ? ride.distanceM / ride.timerS : null;
  return (
    <StatGrid>
      <Stat label="Time" value={formatTimer(ride.timerS)} />
      <Stat
        label="Distance"
        {...getQuantity(ride.distanceM, 'distance', units)}
      />
      <Stat
        label="Climbed"
        {...getQuantity(ride.elevGainM, 'elevation', units)}
      />
      {hr === null ? (
        <Stat label="Avg speed" {...getQuantity(avgSpeedMs, 'speed', units)} />
      ) : (
        <Stat
          label={getHeartRateLabel(hr, ride.profile.maxHr)}
          value={formatNumber(hr)}
          unit="bpm"
        />
      )}
      {cadence === null ? (
        <Stat
          label={`Lap ${ride.currentLap.number}`}
          value={formatTimer(ride.currentLap.durationS)}
        />
      ) : (
        <Stat label="Cadence" value={formatNumber(cadence)} unit="rpm" />
      )}
      <Stat label="Elevation" {...getQuantity(ride.altM, 'elevation', units)} />
    </StatGrid>
  );
}
