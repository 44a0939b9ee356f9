import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useAppServices} from '../core/AppServicesContext';
import {getData, type Schemas} from './apiClient';
import {type Ride, rideKeys} from './rideCache';
import {planKeys} from './uploads/sessionUploads';

export type Workout = Schemas['Workout'];
export type Exercise = Schemas['Exercise'];
export type IntervalReport = Schemas['IntervalReport'];
export type IntervalResult = Schemas['IntervalResult'];

export function useWorkoutLibrary(): UseQueryResult<Schemas['Library']> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: planKeys.library,
    queryFn: () => getData(api.GET('/workouts')),
  });
}

export function useIntervalReport(ride: Ride): UseQueryResult<IntervalReport> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: [...rideKeys.detail(ride.id), 'intervals'],
    queryFn: () =>
      getData(
        api.GET('/rides/{id}/intervals', {params: {path: {id: ride.id}}}),
      ),
  });
}
