import type {ReactElement} from 'react';
import {Stat, StatGrid} from '../../../components';
import type {Workout} from '../../../services/workouts.api';
import {formatDuration, formatNumber} from '../../../utils/format';
import {WorkoutProfile} from '../WorkoutProfile';

const PROFILE_HEIGHT = 72;
const TSS_PER_S_AT_FTP = 100 / 3600;

/** A ride's duration, load and profile. */
export function WorkoutFigures({
  durationS,
  targetTss,
  intervals,
}: Pick<Workout, 'durationS' | 'targetTss' | 'intervals'>): ReactElement {
  const intensityFactor =
    targetTss && durationS
      ? Math.sqrt(targetTss / durationS / TSS_PER_S_AT_FTP)
      : null;
  return (
    <>
      <StatGrid>
        <Stat label="TSS" value={formatNumber(targetTss)} term="tss" />
        <Stat
          label="Intensity"
          value={formatNumber(intensityFactor, 2)}
          term="if"
        />
        <Stat label="Duration" value={formatDuration(durationS)} />
      </StatGrid>
      <WorkoutProfile intervals={intervals} height={PROFILE_HEIGHT} />
    </>
  );
}
