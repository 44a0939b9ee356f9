import {useMemo} from 'react';
import type {LatLon} from '../../platform/map';
import type {Ride} from '../../services/rides.api';
import {useHiddenZone} from '../../services/sharing.api';
import {useRouteSegments} from '../RideSummary/useRouteSegments';
import {
  clipSegments,
  createVisibilityFilter,
  type PositionFilter,
} from './hiddenZone';

export interface VisibleRoute {
  lines: LatLon[][];
  isVisible: PositionFilter;
}

export function isOutdoorRide(ride: Ride): boolean {
  return !ride.isVirtual && ride.polylines.length > 0;
}

/** While the rider's hidden zone is unknown, hiding the ends hides the whole route. */
export function useVisibleRoute(
  ride: Ride,
  areEndsHidden: boolean,
): VisibleRoute {
  const segments = useRouteSegments(ride);
  const zone = useHiddenZone().data;
  const isOutdoor = isOutdoorRide(ride);
  return useMemo(() => {
    if (isOutdoor && !areEndsHidden) {
      return {lines: segments, isVisible: () => true};
    }
    if (isOutdoor && zone) {
      const isVisible = createVisibilityFilter(segments, zone);
      return {lines: clipSegments(segments, isVisible), isVisible};
    }
    return {lines: [], isVisible: () => false};
  }, [segments, zone, isOutdoor, areEndsHidden]);
}
