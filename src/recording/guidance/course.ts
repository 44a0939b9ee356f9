import type {LocationFix} from '../../platform/location';
import type {Schemas} from '../../services/apiClient';
import {decodePolyline} from '../../utils/geo';
import {getHeadingDeg, getReachableRange, type Progress} from './progress';
import {
  createRouteLine,
  findCheapest,
  getPointAt,
  projectPosition,
  type RouteLine,
  slicePositions,
} from './routeLine';

/** How far past its nearest point the route is rejoined, so that a detour leads onwards. */
const REJOIN_LEAD_M = 150;
const START_LEAD_M = 10;

export type Turn = Schemas['Turn'];
export type GuidedRoute = Pick<
  Schemas['Route'],
  'name' | 'polyline' | 'turns' | 'preference'
>;

export interface Detour extends Pick<GuidedRoute, 'polyline' | 'turns'> {
  /** Where along the route the detour ends. */
  rejoinM: number;
}

/** What the rider follows: the route, or a detour and then the rest of the route. */
export interface Course {
  route: GuidedRoute;
  routeLine: RouteLine;
  detour: Detour | null;
  line: RouteLine;
  turns: Turn[];
}

export function createCourse(
  route: GuidedRoute,
  detour: Detour | null,
): Course {
  const routeLine = createRouteLine(decodePolyline(route.polyline));
  if (detour === null) {
    return {route, routeLine, detour, line: routeLine, turns: route.turns};
  }
  const line = createRouteLine([
    ...decodePolyline(detour.polyline),
    ...slicePositions(routeLine, detour.rejoinM),
  ]);
  const shiftM = line.lengthM - routeLine.lengthM;
  const routeTurns = route.turns
    .filter(
      turn => turn.distanceM >= detour.rejoinM || turn.maneuver === 'arrive',
    )
    .map(turn => ({...turn, distanceM: turn.distanceM + shiftM}));
  const detourTurns = detour.turns.filter(turn => turn.maneuver !== 'arrive');
  return {
    route,
    routeLine,
    detour,
    line,
    turns: [...detourTurns, ...routeTurns],
  };
}

/** Returns the request for a way from `fix` back to the route, and where that way ends. */
export function planDetour(
  course: Course,
  progress: Progress,
  fix: LocationFix,
): {request: Schemas['RouteRequest']; rejoinM: number} {
  const rejoinM =
    progress.status === 'approaching'
      ? START_LEAD_M
      : findRejoinM(course, progress, fix);
  const start = {
    lat: fix.lat,
    lon: fix.lon,
    headingDeg: getHeadingDeg(fix) ?? undefined,
  };
  return {
    request: {
      waypoints: [start, getPointAt(course.routeLine, rejoinM)],
      preference: course.route.preference,
    },
    rejoinM,
  };
}

function findRejoinM(
  {routeLine, line, detour}: Course,
  progress: Progress,
  fix: LocationFix,
): number {
  // The course and the route share their end, so the distance left is the same on both.
  const routeProgressM =
    routeLine.lengthM - (line.lengthM - progress.distanceM);
  if (
    detour &&
    routeProgressM < detour.rejoinM &&
    detour.rejoinM === START_LEAD_M
  ) {
    return START_LEAD_M;
  }
  const fromM = Math.max(
    0,
    routeProgressM,
    (detour?.rejoinM ?? 0) - REJOIN_LEAD_M,
  );
  const [, toM] = getReachableRange(routeLine, fromM, fix);
  const nearest = findCheapest(
    projectPosition(routeLine, fix, [fromM, toM]),
    ({offsetM}) => offsetM,
  );
  return Math.min(
    routeLine.lengthM,
    (nearest?.distanceM ?? fromM) + REJOIN_LEAD_M,
  );
}
