import {
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {EmptyState, QueryView, ScreenLayout} from '../../components';
import type {RootStackParams} from '../../navigation/types';
import {type Ride, type SyncState, useRide} from '../../services/rides.api';
import {DetailsCard} from './DetailsCard';
import {LapsCard} from './LapsCard';
import {RideMenu} from './RideMenu';
import {RouteHeader} from './RouteHeader';
import {TotalsCard} from './TotalsCard';
import {HeartRateZonesCard, PowerZonesCard} from './ZonesCard';

function RideCards({ride}: {ride: Ride & SyncState}): ReactElement {
  return (
    <>
      <RouteHeader ride={ride} />
      <TotalsCard ride={ride} />
      <PowerZonesCard ride={ride} />
      <HeartRateZonesCard ride={ride} />
      <DetailsCard ride={ride} />
      <LapsCard laps={ride.laps} />
    </>
  );
}

export function RideSummaryScreen(): ReactElement {
  const navigation = useNavigation();
  const {rideId} = useRoute<RouteProp<RootStackParams, 'RideSummary'>>().params;
  const query = useRide(rideId);
  const ride = query.data;
  return (
    <ScreenLayout
      title={ride?.title ?? 'Ride'}
      hasGradient={!ride?.polylines.length}
      onRefresh={query.refetch}
      actions={ride && <RideMenu ride={ride} />}>
      <QueryView query={query}>
        {data =>
          data ? (
            <RideCards ride={data} />
          ) : (
            <EmptyState
              icon="delete-outline"
              tone="neutral"
              title="This ride was deleted"
              message="It no longer counts towards your records or fitness."
              action={{label: 'Go back', onPress: navigation.goBack}}
            />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
