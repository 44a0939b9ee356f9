import type {RideSnapshot} from '../activeRide';
import type {PowerSource, RideEvent} from '../metrics/types';
import {getIntervalName, getTargetW} from './intervals';
import type {Interval} from './types';

/** Estimated power is too noisy to steer within the report's 5%. */
const TARGET_TOLERANCES: Record<PowerSource, number> = {
  measured: 0.05,
  estimated: 0.1,
};

export type TargetStatus = 'under' | 'on' | 'over';

export interface WorkoutStep extends Interval {
  index: number;
  /** "Rep 2 of 4" or "Warm-up" */
  name: string;
  targetW: number;
}

export interface WorkoutProgress {
  /** Null once the last step has ended. */
  step: WorkoutStep | null;
  nextStep: WorkoutStep | null;
  elapsedS: number;
  remainingS: number;
  /** Null without live power. */
  targetStatus: TargetStatus | null;
}

function findStep(
  intervals: readonly Interval[],
  index: number,
  ftpW: number,
): WorkoutStep | null {
  const interval = intervals[index];
  if (interval === undefined) {
    return null;
  }
  const countReps = (endIndex?: number) =>
    intervals.slice(0, endIndex).filter(({kind}) => kind === 'work').length;
  const name =
    interval.kind === 'work'
      ? `Rep ${countReps(index + 1)} of ${countReps()}`
      : getIntervalName(interval);
  return {...interval, index, name, targetW: getTargetW(interval, ftpW)};
}

/** Returns the step that the latest skip started, and the timer's value at that skip. */
function findLatestSkip(events: readonly RideEvent[]) {
  let skip = {index: 0, timerS: 0};
  let completedMs = 0;
  let resumeTimeMs: number | null = null;
  for (const event of events) {
    const timerMs: number =
      completedMs + event.timestampMs - (resumeTimeMs ?? event.timestampMs);
    if (event.type === 'step') {
      skip = {index: event.stepIndex, timerS: timerMs / 1000};
    } else if (event.type !== 'lap') {
      completedMs = timerMs;
      resumeTimeMs = event.type === 'resume' ? event.timestampMs : null;
    }
  }
  return skip;
}

function compareWithTarget(
  {powerW, powerSource}: RideSnapshot,
  targetW: number,
): TargetStatus | null {
  if (powerW === null) {
    return null;
  }
  if (Math.abs(powerW - targetW) <= targetW * TARGET_TOLERANCES[powerSource]) {
    return 'on';
  }
  return powerW < targetW ? 'under' : 'over';
}

/**
 * Returns null for a ride without a workout. The result follows from the timer and the logged
 * skips alone, so a pause stops the workout, and a restored ride continues where it was.
 */
export function getWorkoutProgress(ride: RideSnapshot): WorkoutProgress | null {
  const intervals = ride.options.workout?.intervals;
  if (intervals === undefined) {
    return null;
  }
  const skip = findLatestSkip(ride.events);
  let index = skip.index;
  let elapsedS = Math.max(0, ride.timerS - skip.timerS);
  while (index < intervals.length && elapsedS >= intervals[index]!.durationS) {
    elapsedS -= intervals[index]!.durationS;
    index += 1;
  }
  const step = findStep(intervals, index, ride.profile.ftpW);
  return {
    step,
    nextStep: findStep(intervals, index + 1, ride.profile.ftpW),
    elapsedS,
    remainingS: step ? step.durationS - elapsedS : 0,
    targetStatus: step && compareWithTarget(ride, step.targetW),
  };
}
