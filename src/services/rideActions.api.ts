import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useAppServices} from '../core/AppServicesContext';
import {createTimeoutFetch, getData, type Schemas} from './apiClient';
import {type Ride, rideKeys, updateCachedRide} from './rideCache';
import type {Session} from './session';
import {trainingKeys} from './training.api';
import {
  deleteRide,
  type OwnedRide,
  type RideChanges,
  updateRide,
} from './uploads/rideItems';

const EXPORT_TIMEOUT_MS = 60_000;

function addOwner({id, title}: Ride, session: Session): OwnedRide {
  const {userId} = session.getState();
  if (userId === null) {
    throw new Error(`Changing ride ${id} requires a signed-in user`);
  }
  return {id, title, userId};
}

/** Works offline: it succeeds once the change is in the stored queue. */
export function useUpdateRide(
  ride: Ride,
): UseMutationResult<void, Error, RideChanges> {
  const {session, uploadQueue} = useAppServices();
  return useMutation({
    mutationFn: changes =>
      updateRide(uploadQueue, addOwner(ride, session), changes),
  });
}

/** Works offline: it succeeds once the deletion is in the stored queue. */
export function useDeleteRide(
  ride: Ride,
): UseMutationResult<void, Error, void> {
  const {session, uploadQueue} = useAppServices();
  return useMutation({
    mutationFn: () => deleteRide(uploadQueue, addOwner(ride, session)),
  });
}

/** Resolves with the recalculated ride. It needs a connection, because the points are on the server. */
export function useTrimRide(
  id: string,
): UseMutationResult<Ride, Error, Schemas['RideTrim']> {
  const {api, queryClient} = useAppServices();
  return useMutation({
    mutationFn: body =>
      getData(api.POST('/rides/{id}/trim', {params: {path: {id}}, body})),
    onSuccess(ride) {
      updateCachedRide(queryClient, ride);
      void queryClient.invalidateQueries({queryKey: trainingKeys.all});
    },
  });
}

/** Downloads the ride as GPX and opens the system share sheet. */
export function useExportGpx({
  id,
  localDate,
}: Ride): UseMutationResult<void, Error, void> {
  const {api, platform} = useAppServices();
  return useMutation({
    async mutationFn() {
      const text = await getData(
        api.GET('/rides/{id}/gpx', {
          params: {path: {id}},
          parseAs: 'text',
          fetch: createTimeoutFetch(EXPORT_TIMEOUT_MS),
        }),
      );
      const name = `ride-${localDate}.gpx`;
      const path = `${platform.files.cacheDirectory}/${name}`;
      await platform.files.writeText(path, text);
      await platform.sharing.shareFile({
        path,
        name,
        mimeType: 'application/gpx+xml',
      });
    },
  });
}

/** Saving a ride again restarts its failed analysis. */
export function useRetryAnalysis(): UseMutationResult<Ride, Error, Ride> {
  const {api, queryClient} = useAppServices();
  return useMutation({
    mutationFn: ({id, title, start}) =>
      getData(
        api.PUT('/rides/{id}', {
          params: {path: {id}},
          body: {title, start, state: 'saved'},
        }),
      ),
    onSuccess(ride) {
      updateCachedRide(queryClient, ride);
      void queryClient.invalidateQueries({queryKey: rideKeys.all});
    },
  });
}
