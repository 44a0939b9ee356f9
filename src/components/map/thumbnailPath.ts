import type {LatLon} from '../../platform/map';
import {
  calculateBounds,
  calculateOffsetM,
  getBoundsCenter,
} from '../../utils/geo';

const MIN_STEP = 0.75;

/** Returns SVG path data that centres `segments`, undistorted, in a square of side `size`. */
export function createThumbnailPath(
  segments: LatLon[][],
  size: number,
  margin: number,
): string {
  const bounds = calculateBounds(segments.flat());
  if (bounds === null) {
    return '';
  }
  const [, , east, north] = bounds;
  const center = getBoundsCenter(bounds);
  const corner = calculateOffsetM(center, {lat: north, lon: east});
  const scale = (size / 2 - margin) / Math.max(corner.eastM, corner.northM, 1);
  let path = '';
  for (const segment of segments) {
    let [lastX, lastY] = [Infinity, Infinity];
    segment.forEach((position, index) => {
      const {eastM, northM} = calculateOffsetM(center, position);
      const [x, y] = [size / 2 + eastM * scale, size / 2 - northM * scale];
      if (Math.hypot(x - lastX, y - lastY) >= MIN_STEP) {
        path += `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
        [lastX, lastY] = [x, y];
      }
    });
  }
  return path;
}
