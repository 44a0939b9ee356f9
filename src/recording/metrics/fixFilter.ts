import type {LatLon} from '../../platform/map';
import {calculateOffsetM} from '../../utils/geo';
import type {TrackPoint} from './types';

const MAX_ACCURACY_M = 50;
const MAX_REJECTION_COUNT = 5;
// Stands in for the speed when neither fix reports one.
const MAX_PLAUSIBLE_SPEED_MS = 30;
const SPEED_MARGIN_MS = 3;
const POSITION_MARGIN_M = 15;
const ALTITUDE_MARGIN_M = 6;
const MAX_VERTICAL_SPEED_MS = 2;
const MAX_SPEED_CHANGE_MS2 = 4;

/** A LocationFix, or a logged point, which no longer carries its accuracy. */
interface Fix
  extends LatLon, Pick<TrackPoint, 'timestampMs' | 'altM' | 'speedMs'> {
  accuracyM?: number;
}

export type FixVerdict = 'accepted' | 'rejected' | 'newSegment';
export type FixFilter = (fix: Fix) => FixVerdict;

/** The filter compares each fix with the last accepted one; create a new one after a pause. */
export function createFixFilter(): FixFilter {
  let previousFix: Fix | null = null;
  let rejectionCount = 0;

  return fix => {
    const isStale =
      previousFix !== null && fix.timestampMs <= previousFix.timestampMs;
    if (isStale || isOrigin(fix) || (fix.accuracyM ?? 0) > MAX_ACCURACY_M) {
      return 'rejected';
    }
    const startsSegment = rejectionCount === MAX_REJECTION_COUNT;
    if (!startsSegment && previousFix && isImplausibleStep(previousFix, fix)) {
      rejectionCount++;
      return 'rejected';
    }
    previousFix = fix;
    rejectionCount = 0;
    return startsSegment ? 'newSegment' : 'accepted';
  };
}

export function hasPosition(point: TrackPoint): point is TrackPoint & LatLon {
  return point.lat !== null && point.lon !== null;
}

/** Receivers report 0,0 before they have a position. */
export function isOrigin({lat, lon}: LatLon): boolean {
  return lat === 0 && lon === 0;
}

/** A comparison with NaN is false, so a missing altitude or speed rejects nothing. */
function isImplausibleStep(from: Fix, to: Fix): boolean {
  const elapsedS = (to.timestampMs - from.timestampMs) / 1000;
  const speedMs =
    from.speedMs === null && to.speedMs === null
      ? MAX_PLAUSIBLE_SPEED_MS
      : Math.max(from.speedMs ?? 0, to.speedMs ?? 0);
  const {eastM, northM} = calculateOffsetM(from, to);
  return (
    Math.hypot(eastM, northM) >
      (speedMs + SPEED_MARGIN_MS) * elapsedS + POSITION_MARGIN_M ||
    Math.abs((to.altM ?? NaN) - (from.altM ?? NaN)) >
      ALTITUDE_MARGIN_M + MAX_VERTICAL_SPEED_MS * elapsedS ||
    Math.abs((to.speedMs ?? NaN) - (from.speedMs ?? NaN)) >
      MAX_SPEED_CHANGE_MS2 * elapsedS
  );
}
