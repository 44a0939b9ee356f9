import {useMemo} from 'react';
import type {LatLon} from '../../platform/map';
import type {Ride} from '../../services/rides.api';
import {decodePolyline} from '../../utils/geo';

export function useRouteSegments({
  polylines,
}: Pick<Ride, 'polylines'>): LatLon[][] {
  return useMemo(() => polylines.map(decodePolyline), [polylines]);
}
