import type {LatLon} from '../../platform/map';
import {calculateOffsetM} from '../../utils/geo';

/** Closer vertices add nothing to the drawing. */
const MIN_STEP = 1.5;
/** A route is turned by a quarter only if that draws it this many times larger. */
const MIN_ROTATION_GAIN = 1.5;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

function fitPoints(
  lines: Point[][],
  size: Size,
  margin: number,
): {scale: number; lines: Point[][]} {
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const {x, y} of lines.flat()) {
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  const scale = Math.min(
    (size.width - 2 * margin) / Math.max(right - left, 1),
    (size.height - 2 * margin) / Math.max(bottom - top, 1),
  );
  return {
    scale,
    lines: lines.map(line =>
      line.map(({x, y}) => ({
        x: size.width / 2 + (x - (left + right) / 2) * scale,
        y: size.height / 2 + (y - (top + bottom) / 2) * scale,
      })),
    ),
  };
}

/** Centres `lines` in `size`, undistorted. North is up, or right if that fits far better. */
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
  const northUp = fitPoints(
    offsets.map(line =>
      line.map(({eastM, northM}) => ({x: eastM, y: -northM})),
    ),
    size,
    margin,
  );
  const northRight = fitPoints(
    offsets.map(line => line.map(({eastM, northM}) => ({x: northM, y: eastM}))),
    size,
    margin,
  );
  return northRight.scale > northUp.scale * MIN_ROTATION_GAIN
    ? northRight.lines
    : northUp.lines;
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
