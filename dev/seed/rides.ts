import {
  type ApiClient,
  getData,
  type Schemas,
} from '../../src/services/apiClient';
import {ApiError} from '../../src/services/apiError';
import type {Account} from '../stack/signIn';
import {waitUntil} from '../stack/waitUntil';
import {getSessionSeedId} from './plan';
import {simulatePoints} from './ridePoints';
import {type ScheduledRide, scheduleRides} from './rideSchedule';
import {createSeedId} from './seedId';

const MAX_PAGE_SIZE = 100;

async function listRecentRides(
  api: ApiClient,
): Promise<Schemas['RideListItem'][]> {
  const page = await getData(
    api.GET('/rides', {params: {query: {limit: MAX_PAGE_SIZE}}}),
  );
  return page.items;
}

async function uploadRide(
  api: ApiClient,
  id: string,
  ride: ScheduledRide,
  workoutId: string | null,
): Promise<void> {
  const params = {path: {id}};
  const body = {
    title: ride.title,
    start: ride.start.toISOString(),
    powerSource: 'measured',
    workoutId,
  } as const;
  await api.PUT('/rides/{id}', {params, body: {...body, state: 'recording'}});
  const points = simulatePoints(ride);
  await api.POST('/rides/{id}/points', {params, body: {points}});
  await api.PUT('/rides/{id}', {
    params,
    body: {...body, state: 'saved', pointCount: points.length},
  });
}

function ignoreDeletedRide(error: unknown): void {
  if (!(error instanceof ApiError && error.code === 'ride_deleted')) {
    throw error;
  }
}

/** Uploads the missing rides up to yesterday, and waits for their analysis. */
export async function seedRides({api, userId}: Account): Promise<void> {
  const existingIds = new Set(
    (await listRecentRides(api)).map(ride => ride.id),
  );
  for (const ride of scheduleRides(new Date())) {
    const id = createSeedId(userId, `ride:${ride.seed}`);
    if (!existingIds.has(id)) {
      const workoutId = ride.intervals ? getSessionSeedId(userId, ride) : null;
      await uploadRide(api, id, ride, workoutId).catch(ignoreDeletedRide);
    }
  }
  await waitUntil('the analysis of the seeded rides', async () =>
    (await listRecentRides(api)).every(
      ride => ride.analysisState !== 'pending',
    ),
  );
}
