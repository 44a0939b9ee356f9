import {createFixFilter, hasPosition, isOrigin} from './fixFilter';
import {findTimerIntervals} from './timer';
import type {RideEvent, TrackPoint} from './types';

/** A part of a ride without a pause or a GPS discontinuity. */
export interface Segment {
  startMs: number;
  /** Seconds of timer time; at least 1. */
  sampleCount: number;
  /** The index in the ride of `points[0]`. */
  firstPointIndex: number;
  /** Implausible GPS values are null; heart rate, cadence and power remain. */
  points: TrackPoint[];
}

export function splitSegments(
  points: readonly TrackPoint[],
  events: readonly RideEvent[],
): Segment[] {
  const segments: Segment[] = [];
  let timerMs = 0;
  let index = 0;

  function openSegment(startMs: number): Segment {
    return {startMs, sampleCount: 0, firstPointIndex: index, points: []};
  }

  function closeSegment(segment: Segment, endMs: number): void {
    // Rounding the running total keeps fractional seconds from accumulating.
    const startS = Math.round(timerMs / 1000);
    timerMs += endMs - segment.startMs;
    const sampleCount = Math.round(timerMs / 1000) - startS;
    if (sampleCount > 0) {
      segments.push({...segment, sampleCount});
    }
  }

  for (const {startMs, endMs} of findTimerIntervals(points, events)) {
    // A point belongs to two intervals when a pause has no length.
    index = Math.max(index - 1, 0);
    while (index < points.length && points[index]!.timestampMs < startMs) {
      index++;
    }
    const filterFix = createFixFilter();
    let segment = openSegment(startMs);
    for (
      ;
      index < points.length && points[index]!.timestampMs <= endMs;
      index++
    ) {
      const point = points[index]!;
      const verdict = hasPosition(point) ? filterFix(point) : 'accepted';
      if (verdict === 'newSegment') {
        closeSegment(segment, point.timestampMs);
        segment = openSegment(point.timestampMs);
      }
      segment.points.push(verdict === 'rejected' ? removeFix(point) : point);
    }
    closeSegment(segment, endMs);
  }
  return segments;
}

/** The speed at 0,0 remains, since indoor trainers report that position. */
function removeFix(point: TrackPoint): TrackPoint {
  const speedMs = hasPosition(point) && isOrigin(point) ? point.speedMs : null;
  return {...point, lat: null, lon: null, altM: null, speedMs};
}
