import type {LatLon} from '../../platform/map';
import type {HiddenZone} from '../../services/sharing.api';
import {
  calculateDistanceM,
  calculateOffsetM,
  offsetPosition,
} from '../../utils/geo';

/** A simplified line can cross a circle between two vertices, so it is tested at this spacing. */
const MAX_STEP_M = 20;

export type PositionFilter = (position: LatLon) => boolean;

/**
 * Accepts the positions outside the circles of the route's first and last position.
 * contracts/hidden-zone.json pins the server to the same rule.
 */
export function createVisibilityFilter(
  segments: LatLon[][],
  zone: HiddenZone,
): PositionFilter {
  const positions = segments.flat();
  const ends = [...positions.slice(0, 1), ...positions.slice(-1)];
  return position =>
    ends.every(end => {
      const {eastM, northM} = calculateOffsetM(end, position);
      return (
        Math.hypot(eastM - zone.eastM, northM - zone.northM) >= zone.radiusM
      );
    });
}

/** Returns each run of two or more visible positions. */
export function splitVisibleRuns<Position extends LatLon>(
  positions: Position[],
  isVisible: PositionFilter,
): Position[][] {
  let run: Position[] = [];
  const runs = [run];
  for (const position of positions) {
    if (isVisible(position)) {
      run.push(position);
    } else if (run.length > 0) {
      run = [];
      runs.push(run);
    }
  }
  return runs.filter(({length}) => length > 1);
}

function subdivideLine(line: LatLon[]): LatLon[] {
  return line.flatMap((from, index) => {
    const to = line[index + 1] ?? from;
    const {eastM, northM} = calculateOffsetM(from, to);
    const length = Math.ceil(calculateDistanceM(from, to) / MAX_STEP_M) || 1;
    return Array.from({length}, (_, step) =>
      offsetPosition(from, (eastM * step) / length, (northM * step) / length),
    );
  });
}

export function clipSegments(
  segments: LatLon[][],
  isVisible: PositionFilter,
): LatLon[][] {
  return segments.flatMap(segment =>
    splitVisibleRuns(subdivideLine(segment), isVisible),
  );
}
