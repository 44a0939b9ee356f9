import type {LocationFix} from '../../platform/location';
import type {LatLon} from '../../platform/map';
import {calculateDistanceM} from '../../utils/geo';
import {
  findCheapest,
  getPointAt,
  type Projection,
  projectPosition,
  type RouteLine,
} from './routeLine';

const MIN_TOLERANCE_M = 35;
const OFF_ROUTE_DELAY_MS = 4000;
const ARRIVAL_DISTANCE_M = 20;
const LOOKBEHIND_M = 30;
const MIN_LOOKAHEAD_M = 50;
/** A road between two points is taken to be at most this many times the straight line. */
const MAX_DETOUR_FACTOR = 2;
/** Below this speed a GPS heading is noise. */
const MIN_HEADING_SPEED_MS = 1.5;
const MAX_HEADING_ERROR_DEG = 100;
const WRONG_HEADING_COST_M = 30;
const COST_PER_METER_AHEAD = 0.1;
/** The rider must follow a distant part of the route this far before guidance moves there. */
const REJOIN_CONFIRMATION_M = 200;
/** The way to the start of a loop often runs along its end, so that part cannot be joined first. */
const MAX_FIRST_JOIN_FRACTION = 0.8;

export interface Progress {
  /** `approaching` lasts until the rider first reaches the route. */
  status: 'approaching' | 'onRoute' | 'offRoute' | 'arrived';
  /** Along the route. */
  distanceM: number;
  /** The time of the first of the consecutive fixes that missed the route. */
  missedSinceMs: number | null;
  /** A distant part of the route that the rider has been following. */
  candidate: {startM: number; distanceM: number} | null;
}

export const INITIAL_PROGRESS: Progress = {
  status: 'approaching',
  distanceM: 0,
  missedSinceMs: null,
  candidate: null,
};

export function updateProgress(
  line: RouteLine,
  progress: Progress,
  fix: LocationFix,
): Progress {
  if (progress.status === 'arrived') {
    return progress;
  }
  const match = matchAhead(line, progress.distanceM, fix);
  // Riding the route backwards is not a return to it.
  if (match && (progress.status === 'onRoute' || !isOpposed(match, fix))) {
    return moveTo(line, Math.max(progress.distanceM, match.distanceM));
  }
  const candidate = followCandidate(line, progress, fix);
  if (
    candidate &&
    candidate.distanceM - candidate.startM >= REJOIN_CONFIRMATION_M
  ) {
    return moveTo(line, candidate.distanceM);
  }
  const missed = {
    ...progress,
    candidate,
    missedSinceMs: progress.missedSinceMs ?? fix.timestampMs,
  };
  return progress.status === 'onRoute' && hasLeftRoute(missed, fix)
    ? {...missed, status: 'offRoute'}
    : missed;
}

export function hasLeftRoute(
  {missedSinceMs}: Progress,
  fix: LocationFix,
): boolean {
  return (
    missedSinceMs !== null &&
    fix.timestampMs - missedSinceMs >= OFF_ROUTE_DELAY_MS
  );
}

/**
 * The stretch that the rider can have reached from `distanceM`. Matching only there keeps
 * crossings and out-and-back roads from skipping ahead; it widens across a gap in the fixes.
 */
export function getReachableRange(
  line: RouteLine,
  distanceM: number,
  position: LatLon,
): [fromM: number, toM: number] {
  const gapM = calculateDistanceM(getPointAt(line, distanceM), position);
  return [
    distanceM - LOOKBEHIND_M,
    distanceM + MIN_LOOKAHEAD_M + MAX_DETOUR_FACTOR * gapM,
  ];
}

export function getHeadingDeg({
  headingDeg,
  speedMs,
}: LocationFix): number | null {
  return (speedMs ?? 0) >= MIN_HEADING_SPEED_MS ? headingDeg : null;
}

function moveTo(line: RouteLine, distanceM: number): Progress {
  const status =
    line.lengthM - distanceM <= ARRIVAL_DISTANCE_M ? 'arrived' : 'onRoute';
  return {status, distanceM, missedSinceMs: null, candidate: null};
}

function matchAhead(
  line: RouteLine,
  distanceM: number,
  fix: LocationFix,
): Projection | undefined {
  const range = getReachableRange(line, distanceM, fix);
  return findCheapest(
    projectPosition(line, fix, range, getToleranceM(fix)),
    projection =>
      projection.offsetM +
      COST_PER_METER_AHEAD * Math.abs(projection.distanceM - distanceM) +
      (isOpposed(projection, fix) ? WRONG_HEADING_COST_M : 0),
  );
}

function followCandidate(
  line: RouteLine,
  {status, distanceM, candidate}: Progress,
  fix: LocationFix,
): Progress['candidate'] {
  const match = candidate && matchAhead(line, candidate.distanceM, fix);
  if (candidate && match && !isOpposed(match, fix)) {
    return {startM: candidate.startM, distanceM: match.distanceM};
  }
  const endM =
    line.lengthM * (status === 'approaching' ? MAX_FIRST_JOIN_FRACTION : 1);
  const nearest = findCheapest(
    projectPosition(line, fix, [0, endM], getToleranceM(fix)).filter(
      projection => !isOpposed(projection, fix),
    ),
    projection => Math.abs(projection.distanceM - distanceM),
  );
  return nearest
    ? {startM: nearest.distanceM, distanceM: nearest.distanceM}
    : null;
}

export function getToleranceM(fix: LocationFix): number {
  return Math.max(MIN_TOLERANCE_M, 1.5 * fix.accuracyM);
}

function isOpposed({bearingDeg}: Projection, fix: LocationFix): boolean {
  const headingDeg = getHeadingDeg(fix);
  return (
    headingDeg !== null &&
    Math.abs(((headingDeg - bearingDeg + 540) % 360) - 180) >
      MAX_HEADING_ERROR_DEG
  );
}
