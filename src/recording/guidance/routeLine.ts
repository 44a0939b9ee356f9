import type {LatLon} from '../../platform/map';
import {
  calculateBearingDeg,
  calculateCumulativeDistancesM,
  calculateOffsetM,
  findSegmentIndex,
  interpolatePosition,
} from '../../utils/geo';

/** Below 1, because an offset on the tangent plane can exceed the distance on the globe. */
const SKIP_FRACTION = 0.8;

export interface RouteLine {
  positions: LatLon[];
  /** Along the line, at each position. */
  distancesM: number[];
  lengthM: number;
}

/** The point of one segment that is closest to a position. */
export interface Projection {
  /** Along the line. */
  distanceM: number;
  /** From the position to the point. */
  offsetM: number;
  bearingDeg: number;
}

export function createRouteLine(positions: LatLon[]): RouteLine {
  const distancesM = calculateCumulativeDistancesM(positions);
  return {positions, distancesM, lengthM: distancesM.at(-1) ?? 0};
}

export function getPointAt(
  line: RouteLine,
  distanceM: number,
): LatLon & {headingDeg: number} {
  const {from, to, fromM, lengthM} = getSegment(
    line,
    findSegmentIndex(line.distancesM, distanceM),
  );
  const fraction = clamp((distanceM - fromM) / (lengthM || 1), 0, 1);
  return {
    ...interpolatePosition(from, to, fraction),
    headingDeg: calculateBearingDeg(from, to),
  };
}

export function slicePositions(line: RouteLine, fromM: number): LatLon[] {
  const {lat, lon} = getPointAt(line, fromM);
  return [
    {lat, lon},
    ...line.positions.slice(findSegmentIndex(line.distancesM, fromM) + 1),
  ];
}

/** Projects `position` onto each segment between `fromM` and `toM` that is within `maxOffsetM`. */
export function projectPosition(
  line: RouteLine,
  position: LatLon,
  [fromM, toM]: [number, number],
  maxOffsetM = Infinity,
): Projection[] {
  const projections: Projection[] = [];
  const lastIndex = findSegmentIndex(line.distancesM, toM);
  let index = findSegmentIndex(line.distancesM, fromM);
  while (index <= lastIndex) {
    const projection = projectOntoSegment(
      getSegment(line, index),
      position,
      fromM,
      toM,
    );
    const excessM = projection.offsetM - maxOffsetM;
    if (excessM <= 0) {
      projections.push(projection);
      index++;
    } else {
      // The line needs at least `excessM` to come within `maxOffsetM` of `position`.
      const nextDistanceM = projection.distanceM + SKIP_FRACTION * excessM;
      index = Math.max(
        index + 1,
        findSegmentIndex(line.distancesM, nextDistanceM),
      );
    }
  }
  return projections;
}

export function findCheapest(
  projections: Projection[],
  getCost: (projection: Projection) => number,
): Projection | undefined {
  return projections.reduce<Projection | undefined>(
    (best, projection) =>
      best && getCost(best) <= getCost(projection) ? best : projection,
    undefined,
  );
}

interface Segment {
  from: LatLon;
  to: LatLon;
  fromM: number;
  lengthM: number;
}

function getSegment(
  {positions, distancesM}: RouteLine,
  index: number,
): Segment {
  const [from, to] = [positions[index], positions[index + 1]];
  if (from === undefined || to === undefined) {
    throw new RangeError(
      `No segment ${index} in ${positions.length} positions`,
    );
  }
  const fromM = distancesM[index] ?? 0;
  return {from, to, fromM, lengthM: (distancesM[index + 1] ?? 0) - fromM};
}

function projectOntoSegment(
  {from, to, fromM, lengthM}: Segment,
  position: LatLon,
  minDistanceM: number,
  maxDistanceM: number,
): Projection {
  const segment = calculateOffsetM(from, to);
  const point = calculateOffsetM(from, position);
  const divisorM = lengthM || 1;
  const alongM =
    (point.eastM * segment.eastM + point.northM * segment.northM) / divisorM;
  const distanceM = clamp(
    fromM + clamp(alongM, 0, lengthM),
    minDistanceM,
    maxDistanceM,
  );
  const fraction = (distanceM - fromM) / divisorM;
  return {
    distanceM,
    offsetM: Math.hypot(
      point.eastM - segment.eastM * fraction,
      point.northM - segment.northM * fraction,
    ),
    bearingDeg: calculateBearingDeg(from, to),
  };
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
