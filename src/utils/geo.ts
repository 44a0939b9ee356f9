import {decode, encode} from '@mapbox/polyline';
import type {Bounds, LatLon} from '../platform/map';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Great-circle distance by the haversine formula. */
export function calculateDistanceM(from: LatLon, to: LatLon): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The distance along `positions` at each of them, starting with 0. */
export function calculateCumulativeDistancesM(
  positions: readonly LatLon[],
): number[] {
  let distanceM = 0;
  return positions.map((position, index) => {
    distanceM += calculateDistanceM(positions[index - 1] ?? position, position);
    return distanceM;
  });
}

/** The index of the segment that contains `distanceM`, given a line's cumulative `distancesM`. */
export function findSegmentIndex(
  distancesM: readonly number[],
  distanceM: number,
): number {
  let [low, high] = [0, distancesM.length - 2];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((distancesM[middle] ?? 0) <= distanceM) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** East and north displacement on the tangent plane at `origin`; accurate for a few kilometres. */
export function calculateOffsetM(
  origin: LatLon,
  position: LatLon,
): {eastM: number; northM: number} {
  const lonDeltaDeg = ((position.lon - origin.lon + 540) % 360) - 180;
  return {
    eastM: lonDeltaDeg * getMetersPerLonDegree(origin.lat),
    northM: (position.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

/** The inverse of `calculateOffsetM`. */
export function offsetPosition(
  origin: LatLon,
  eastM: number,
  northM: number,
): LatLon {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lon: origin.lon + eastM / getMetersPerLonDegree(origin.lat),
  };
}

/** Clockwise from north, in [0, 360). */
export function calculateBearingDeg(from: LatLon, to: LatLon): number {
  const {eastM, northM} = calculateOffsetM(from, to);
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

export function interpolatePosition(
  from: LatLon,
  to: LatLon,
  fraction: number,
): LatLon {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}

/** Returns null when `positions` is empty. */
export function calculateBounds(positions: readonly LatLon[]): Bounds | null {
  if (positions.length === 0) {
    return null;
  }
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const {lat, lon} of positions) {
    bounds[0] = Math.min(bounds[0], lon);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], lon);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
}

export function getBoundsCenter([west, south, east, north]: Bounds): LatLon {
  return {lat: (south + north) / 2, lon: (west + east) / 2};
}

export function isInBounds(
  {lat, lon}: LatLon,
  [west, south, east, north]: Bounds,
): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

/** Encoded polylines have five decimals throughout the app and the API. */
export function decodePolyline(polyline: string): LatLon[] {
  return decode(polyline).map(([lat, lon]) => ({lat, lon}));
}

export function encodePolyline(positions: readonly LatLon[]): string {
  return encode(positions.map(({lat, lon}) => [lat, lon]));
}

function getMetersPerLonDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}
