import {
  createErrorResponse,
  type FakeApi,
  type FakeRequest,
} from '../../../../dev/testing/fakeApi';
import type {Ride} from '../../rideCache';
import {createUnanalysedRide} from './rideFixtures';

interface StoredRide {
  ride: Ride;
  userId: string;
  timestamps: Set<string>;
}

/** The queue harness issues tokens of the form `userId/n`. */
function getUserId({headers}: FakeRequest): string {
  return headers.get('Authorization')!.replace('Bearer ', '').split('/')[0];
}

/** Adds the ride endpoints as docs/api.md describes them. Rides are never analysed. */
export function addRideServer(api: FakeApi): Map<string, StoredRide> {
  const storedRides = new Map<string, StoredRide>();
  const deletedIds = new Set<string>();

  api.on('GET', '/rides', () => ({
    items: [...storedRides.values()]
      .map(({ride}) => ride)
      .filter(ride => ride.state === 'saved'),
    nextCursor: null,
  }));
  api.on(
    'GET',
    '/rides/{id}',
    ({params}) =>
      storedRides.get(params.id)?.ride ??
      createErrorResponse(404, {code: 'not_found'}),
  );
  api.on('PUT', '/rides/{id}', request => {
    const {id} = request.params;
    const {title, start, state, pointCount = 0} = request.body;
    if (deletedIds.has(id)) {
      return createErrorResponse(410, {code: 'ride_deleted'});
    }
    const stored = storedRides.get(id) ?? {
      ride: createUnanalysedRide({id, title, start, state: 'recording'}),
      userId: getUserId(request),
      timestamps: new Set(),
    };
    storedRides.set(id, stored);
    if (stored.timestamps.size < pointCount) {
      return createErrorResponse(409, {code: 'points_missing'});
    }
    if (stored.ride.state !== 'saved') {
      Object.assign(stored.ride, {state, pointCount: stored.timestamps.size});
    }
    return stored.ride;
  });
  api.on('POST', '/rides/{id}/points', request => {
    const stored = storedRides.get(request.params.id);
    if (stored?.userId !== getUserId(request)) {
      return createErrorResponse(404, {code: 'not_found'});
    }
    request.body.points.forEach(point => stored.timestamps.add(point.ts));
    return undefined;
  });
  api.on('PATCH', '/rides/{id}', ({params, body}) => {
    const stored = storedRides.get(params.id);
    return stored
      ? Object.assign(stored.ride, body)
      : createErrorResponse(404, {code: 'not_found'});
  });
  api.on('DELETE', '/rides/{id}', ({params}) => {
    storedRides.delete(params.id);
    deletedIds.add(params.id);
    return undefined;
  });
  return storedRides;
}
