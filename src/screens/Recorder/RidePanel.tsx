import type {ReactElement} from 'react';
import {WorkoutPanel} from '../Plan/recorder/WorkoutPanel';
import {PrimaryFigures} from './PrimaryFigures';
import {RecorderPanel} from './RecorderPanel';
import {RideControls} from './RideControls';
import {SecondaryFigures} from './SecondaryFigures';
import {POWER_SOURCE_LABELS} from './statusText';
import {useRecorder} from './useRecorder';
import {ZoneStrip} from './ZoneStrip';

/** While the timer is stopped, the ride's average power replaces the live value. */
export function RidePanel(): ReactElement | null {
  const ride = useRecorder(snapshot => snapshot.ride);
  const gpsSpeedMs = useRecorder(({gps}) =>
    gps.signal === 'good' ? (gps.lastFix?.speedMs ?? null) : null,
  );
  if (ride === null) {
    return null;
  }
  const isRecording = ride.status === 'recording';
  const powerW = isRecording ? ride.powerW : ride.avgPowerW;
  // During auto-pause, a GPS speed above 0 is noise.
  const pausedSpeedMs = ride.status === 'autoPaused' ? 0 : gpsSpeedMs;
  const speedMs = isRecording ? ride.speedMs : pausedSpeedMs;
  return (
    <RecorderPanel controls={<RideControls ride={ride} />}>
      <WorkoutPanel ride={ride} />
      <PrimaryFigures
        powerW={powerW}
        powerLabel={
          isRecording
            ? POWER_SOURCE_LABELS[ride.powerSource]
            : `Average ${ride.powerSource} power`
        }
        speedMs={speedMs}
        isDimmed={!isRecording || powerW === null}
      />
      <ZoneStrip powerW={powerW} ftpW={ride.profile.ftpW} />
      <SecondaryFigures ride={ride} />
    </RecorderPanel>
  );
}
