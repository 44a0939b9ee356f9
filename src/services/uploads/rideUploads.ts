import type {QueryClient} from '@tanstack/react-query';
import type {FileSystem} from '../../platform/files';
import type {FinishedRide} from '../../recording/finishedRide';
import {deleteRideLog, readFinalPoints} from '../../recording/pointLog';
import {type ApiClient, getData, type Schemas} from '../apiClient';
import {ApiError} from '../apiError';
import {
  insertCachedRide,
  keepPhoneFigures,
  removeCachedRide,
  type Ride,
  rideKeys,
  updateCachedRide,
} from '../rideCache';
import {convertFinishedRide, type RidePayloads} from './rideItems';
import type {UploadContext, UploadHandler} from './types';

/** About 70 kB, which a weak connection can send within the request timeout. */
export const BATCH_POINT_COUNT = 500;

interface RideUploadDependencies {
  api: ApiClient;
  files: FileSystem;
  queryClient: QueryClient;
}

function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

function replaceTimestamp<Sample extends {timestampMs: number}>({
  timestampMs,
  ...fields
}: Sample) {
  return {...fields, ts: new Date(timestampMs).toISOString()};
}

/** The server keeps the first point of each timestamp, and `pointCount` must agree with it. */
async function readDistinctPoints(
  files: FileSystem,
  rideId: string,
): Promise<Schemas['TrackPoint'][]> {
  return (await readFinalPoints(files, rideId))
    .map(replaceTimestamp)
    .filter((point, index, points) => point.ts !== points[index - 1]?.ts);
}

/** Resumes after the points that the server already has. Resolves with the saved ride. */
async function sendRide(
  {api, files}: RideUploadDependencies,
  ride: FinishedRide,
  context: UploadContext,
): Promise<Ride> {
  const params = {path: {id: ride.id}};

  function putRide(
    fields: Pick<Schemas['RideUpload'], 'state' | 'pointCount'>,
  ): Promise<Ride> {
    context.throwIfCancelled();
    const body = {
      title: ride.title,
      start: new Date(ride.startMs).toISOString(),
      workoutId: ride.workoutId,
      events: ride.events.map(replaceTimestamp),
      powerSource: ride.powerSource,
      altitudeSource: ride.altitudeSource,
      ...fields,
    };
    return getData(api.PUT('/rides/{id}', {params, body}));
  }

  const serverRide = await putRide({state: 'recording'});
  if (serverRide.state === 'saved') {
    return serverRide;
  }
  const points = await readDistinctPoints(files, ride.id);

  async function sendPointsAndSave(startIndex: number): Promise<Ride> {
    for (
      let index = startIndex;
      index < points.length;
      index += BATCH_POINT_COUNT
    ) {
      context.throwIfCancelled();
      const body = {points: points.slice(index, index + BATCH_POINT_COUNT)};
      await api.POST('/rides/{id}/points', {params, body});
    }
    return putRide({state: 'saved', pointCount: points.length});
  }

  return sendPointsAndSave(serverRide.pointCount).catch(error => {
    if (hasStatus(error, 409)) {
      return sendPointsAndSave(0);
    }
    throw error;
  });
}

/** Resolves with null when the ride was deleted, possibly on another device. */
function catchDeletion(
  request: Promise<Ride>,
  status: 404 | 410,
): Promise<Ride | null> {
  return request.catch(error => {
    if (hasStatus(error, status)) {
      return null;
    }
    throw error;
  });
}

export function createRideUploadHandlers(
  dependencies: RideUploadDependencies,
): UploadHandler[] {
  const {api, files, queryClient} = dependencies;

  /** The cache shows a change before its item leaves the queue, so the screen never reverts. */
  async function updateCache(
    context: UploadContext,
    applyChange: () => void,
  ): Promise<void> {
    // A response that is under way predates the change.
    await queryClient.cancelQueries({queryKey: rideKeys.all});
    try {
      context.throwIfCancelled();
      applyChange();
    } finally {
      void queryClient.invalidateQueries({queryKey: rideKeys.all});
    }
  }

  const rideHandler: UploadHandler<RidePayloads['ride']> = {
    kind: 'ride',
    async upload(ride, context) {
      const savedRide = await catchDeletion(
        sendRide(dependencies, ride, context),
        410,
      );
      await updateCache(context, () =>
        savedRide
          ? insertCachedRide(
              queryClient,
              keepPhoneFigures(savedRide, convertFinishedRide(ride)),
            )
          : removeCachedRide(queryClient, ride.id),
      );
    },
    removeSource: ride => deleteRideLog(files, ride.id),
  };

  const updateHandler: UploadHandler<RidePayloads['rideUpdate']> = {
    kind: 'rideUpdate',
    async upload({rideId, changes}, context) {
      const ride = await catchDeletion(
        getData(
          api.PATCH('/rides/{id}', {
            params: {path: {id: rideId}},
            body: changes,
          }),
        ),
        404,
      );
      await updateCache(context, () =>
        ride
          ? updateCachedRide(queryClient, ride)
          : removeCachedRide(queryClient, rideId),
      );
    },
  };

  const deleteHandler: UploadHandler<RidePayloads['rideDelete']> = {
    kind: 'rideDelete',
    async upload({rideId}, context) {
      await api.DELETE('/rides/{id}', {params: {path: {id: rideId}}});
      await updateCache(context, () => removeCachedRide(queryClient, rideId));
    },
  };

  return [rideHandler, updateHandler, deleteHandler];
}
