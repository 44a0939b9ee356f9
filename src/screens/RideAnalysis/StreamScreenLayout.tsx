import {type RouteProp, useRoute} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {QueryView, ScreenLayout} from '../../components';
import type {RootStackParams} from '../../navigation/types';
import {
  type Ride,
  type RideStreams,
  useRide,
  useRideStreams,
} from '../../services/rides.api';
import {DeletedRideState} from '../RideSummary/DeletedRideState';

interface StreamScreenLayoutProps {
  title: string;
  children: (ride: Ride, streams: RideStreams) => ReactElement;
}

/** Loads the ride of the current route with its streams, and gives `children` the whole page. */
export function StreamScreenLayout({
  title,
  children,
}: StreamScreenLayoutProps): ReactElement {
  const {rideId} =
    useRoute<RouteProp<RootStackParams, 'RideAnalysis' | 'RideTrim'>>().params;
  const rideQuery = useRide(rideId);
  const ride = rideQuery.data;
  const streamsQuery = useRideStreams(ride);
  if (ride && streamsQuery.data) {
    return (
      <ScreenLayout title={title} hasGradient={false} isScrollable={false}>
        {children(ride, streamsQuery.data)}
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout title={title}>
      <QueryView<unknown> query={ride ? streamsQuery : rideQuery}>
        {() => <DeletedRideState />}
      </QueryView>
    </ScreenLayout>
  );
}
