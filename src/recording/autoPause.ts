import type {LocationFix} from '../platform/location';
import {calculateDistanceM} from '../utils/geo';

const MIN_MOVING_SPEED_MS = 1;
const PAUSE_DELAY_MS = 5000;
/** Requires a second sample, so that one noisy speed does not restart the timer. */
const RESUME_DELAY_MS = 500;
/** Samples further apart, as on both sides of a tunnel, say nothing about the time between them. */
const MAX_SAMPLE_GAP_MS = 10_000;
const POSITION_WINDOW_FIX_COUNT = 6;

export type Motion = 'moving' | 'stationary' | 'undecided';

export interface MotionDetector {
  addSpeed(timestampMs: number, speedMs: number): Motion;
  addFix(fix: LocationFix): Motion;
  reset(): void;
}

/** Reports `moving` or `stationary` once the speed has stayed on one side of the threshold. */
export function createMotionDetector(): MotionDetector {
  let run: {isMoving: boolean; startMs: number; endMs: number} | null = null;
  let recentFixes: LocationFix[] = [];

  function addSpeed(timestampMs: number, speedMs: number): Motion {
    const isMoving = speedMs >= MIN_MOVING_SPEED_MS;
    if (
      run?.isMoving !== isMoving ||
      (!isMoving && timestampMs - run.endMs > MAX_SAMPLE_GAP_MS)
    ) {
      run = {isMoving, startMs: timestampMs, endMs: timestampMs};
    }
    run.endMs = timestampMs;
    if (
      run.endMs - run.startMs <
      (isMoving ? RESUME_DELAY_MS : PAUSE_DELAY_MS)
    ) {
      return 'undecided';
    }
    return isMoving ? 'moving' : 'stationary';
  }

  function addFix(fix: LocationFix): Motion {
    recentFixes = [...recentFixes, fix].slice(-POSITION_WINDOW_FIX_COUNT);
    const speedMs = fix.speedMs ?? calculateSpeedMs(recentFixes[0] ?? fix, fix);
    return speedMs === null ? 'undecided' : addSpeed(fix.timestampMs, speedMs);
  }

  return {
    addSpeed,
    addFix,
    reset() {
      run = null;
    },
  };
}

function calculateSpeedMs(from: LocationFix, to: LocationFix): number | null {
  const durationS = (to.timestampMs - from.timestampMs) / 1000;
  return durationS > 0 ? calculateDistanceM(from, to) / durationS : null;
}
