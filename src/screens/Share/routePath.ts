import type {LatLon} from '../../platform/map';
import {calculateOffsetM} from '../../utils/geo';

/** Closer vertices add nothing to the drawing. */
const MIN_STEP = 1.5;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Centres `lines` in `size`, undistorted and with north up. */
export function fitLines(
  lines: LatLon[][],
  size: Size,
  margin: number,
): Point[][] {
  const origin = lines[0]?.[0];
  if (origin === undefined) {
    return [];
  }
  const offsets = lines.map(line =>
    line.map(position => calculateOffsetM(origin, position)),
  );
  let [west, east, south, north] = [0, 0, 0, 0];
  for (const {eastM, northM} of offsets.flat()) {
    [west, east] = [Math.min(west, eastM), Math.max(east, eastM)];
    [south, north] = [Math.min(south, northM), Math.max(north, northM)];
  }
  const scale = Math.min(
    (size.width - 2 * margin) / Math.max(east - west, 1),
    (size.height - 2 * margin) / Math.max(north - south, 1),
  );
  return offsets.map(line =>
    line.map(({eastM, northM}) => ({
      x: size.width / 2 + (eastM - (west + east) / 2) * scale,
      y: size.height / 2 - (northM - (south + north) / 2) * scale,
    })),
  );
}

/** Returns SVG path data. */
export function formatPath(points: Point[]): string {
  let path = '';
  let last: Point = {x: Infinity, y: Infinity};
  for (const point of points) {
    if (Math.hypot(point.x - last.x, point.y - last.y) >= MIN_STEP) {
      path += `${path ? 'L' : 'M'}${point.x.toFixed(1)} ${point.y.toFixed(1)}`;
      last = point;
    }
  }
  return path;
}
