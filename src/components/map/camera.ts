import type {Bounds, LatLon, MapCamera, MapPadding} from '../../platform/map';
import {calculateBounds, offsetPosition} from '../../utils/geo';

/** The area of the bundled region.pmtiles. */
export const BUNDLED_REGION_BOUNDS: Bounds = [9.471, 47.048, 9.636, 47.271];

const FIT_MARGIN = 28;
/** Keeps a very short track from filling the screen. */
const MIN_FIT_RADIUS_M = 150;

export function resolveInsets(insets: Partial<MapPadding> = {}): MapPadding {
  return {top: 0, right: 0, bottom: 0, left: 0, ...insets};
}

/** Shows all of `positions` inside `insets`, or the bundled region when there are none. */
export function createFitCamera(
  positions: readonly LatLon[],
  {top, right, bottom, left}: MapPadding,
): MapCamera {
  const corners = positions
    .slice(0, 1)
    .flatMap(start =>
      [-MIN_FIT_RADIUS_M, MIN_FIT_RADIUS_M].map(offsetM =>
        offsetPosition(start, offsetM, offsetM),
      ),
    );
  return {
    bounds:
      calculateBounds([...positions, ...corners]) ?? BUNDLED_REGION_BOUNDS,
    padding: {
      top: top + FIT_MARGIN,
      right: right + FIT_MARGIN,
      bottom: bottom + FIT_MARGIN,
      left: left + FIT_MARGIN,
    },
  };
}
