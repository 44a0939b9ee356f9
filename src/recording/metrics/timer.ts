import {MAX_GAP_MS} from './series';
import type {RideEvent, TrackPoint} from './types';

export interface TimerInterval {
  startMs: number;
  endMs: number;
}

/** The periods in which the timer ran. Without pause or resume events, gaps are the pauses. */
export function findTimerIntervals(
  points: readonly TrackPoint[],
  events: readonly RideEvent[],
): TimerInterval[] {
  if (points.length === 0) {
    return [];
  }
  const timerEvents = events
    .filter(({type}) => type === 'pause' || type === 'resume')
    .sort((first, second) => first.timestampMs - second.timestampMs);
  const intervals =
    timerEvents.length > 0
      ? splitAtEvents(points, timerEvents)
      : splitAtGaps(points);
  return intervals.filter(({startMs, endMs}) => endMs > startMs);
}

function splitAtGaps(points: readonly TrackPoint[]): TimerInterval[] {
  const intervals: TimerInterval[] = [];
  for (const {timestampMs} of points) {
    const interval = intervals.at(-1);
    if (interval && timestampMs - interval.endMs <= MAX_GAP_MS) {
      interval.endMs = timestampMs;
    } else {
      intervals.push({startMs: timestampMs, endMs: timestampMs});
    }
  }
  return intervals;
}

function splitAtEvents(
  points: readonly TrackPoint[],
  timerEvents: readonly RideEvent[],
): TimerInterval[] {
  const intervals: TimerInterval[] = [];
  let startMs =
    timerEvents[0]!.type === 'pause' ? points[0]!.timestampMs : null;
  for (const {type, timestampMs} of timerEvents) {
    if (type === 'resume') {
      startMs ??= timestampMs;
    } else if (startMs !== null) {
      intervals.push({startMs, endMs: timestampMs});
      startMs = null;
    }
  }
  if (startMs !== null) {
    intervals.push({startMs, endMs: points.at(-1)!.timestampMs});
  }
  return intervals;
}
