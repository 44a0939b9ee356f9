import {type RouteProp, useRoute} from '@react-navigation/native';
import {type ReactElement, useDeferredValue} from 'react';
import {QueryView, ScreenLayout} from '../../components';
import type {RootStackParams} from '../../navigation/types';
import {type Ride, type SyncState, useRide} from '../../services/rides.api';
import {useSyncNow} from '../../services/uploads/useUploads';
import {DebriefButton} from '../Coach/DebriefButton';
import {IntervalReportCard} from '../Plan/report/IntervalReportCard';
import {AnalysisCard} from './AnalysisCard';
import {DeletedRideState} from './DeletedRideState';
import {DetailsCard} from './DetailsCard';
import {EffortCard} from './EffortCard';
import {LapsCard} from './LapsCard';
import {RecordsCard} from './RecordsCard';
import {RideMenu} from './RideMenu';
import {RouteHeader, RouteHeaderPlaceholder} from './RouteHeader';
import {TotalsCard} from './TotalsCard';
import {HeartRateZonesCard, PowerZonesCard} from './ZonesCard';

function SecondaryCards({ride}: {ride: Ride & SyncState}): ReactElement {
  return (
    <>
      <IntervalReportCard ride={ride} />
      <RecordsCard rideId={ride.id} />
      <EffortCard ride={ride} />
      <DebriefButton ride={ride} />
      <AnalysisCard ride={ride} />
      <PowerZonesCard ride={ride} />
      <HeartRateZonesCard ride={ride} />
      <DetailsCard ride={ride} />
      <LapsCard laps={ride.laps} />
    </>
  );
}

function RideCards({ride}: {ride: Ride & SyncState}): ReactElement {
  // The totals are committed alone, and the map and the other cards follow in a background render.
  const isComplete = useDeferredValue(true, false);
  return (
    <>
      {isComplete ? (
        <RouteHeader ride={ride} />
      ) : (
        <RouteHeaderPlaceholder ride={ride} />
      )}
      <TotalsCard ride={ride} />
      {isComplete && <SecondaryCards ride={ride} />}
    </>
  );
}

export function RideSummaryScreen(): ReactElement {
  const {rideId} = useRoute<RouteProp<RootStackParams, 'RideSummary'>>().params;
  const query = useRide(rideId);
  const ride = query.data;
  return (
    <ScreenLayout
      title={ride?.title ?? 'Ride'}
      hasGradient={!ride?.polylines.length}
      onRefresh={useSyncNow()}
      actions={ride && <RideMenu ride={ride} />}>
      <QueryView query={query}>
        {data => (data ? <RideCards ride={data} /> : <DeletedRideState />)}
      </QueryView>
    </ScreenLayout>
  );
}
