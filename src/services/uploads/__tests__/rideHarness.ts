import {QueryClient} from '@tanstack/react-query';
import {createFakeFileSystem} from '../../../../dev/fakes/files';
import {
  createErrorResponse,
  createFakeApi,
  FAKE_API_BASE_URL,
} from '../../../../dev/testing/fakeApi';
import {writeFinalPoints} from '../../../recording/pointLog';
import {createApiClient} from '../../apiClient';
import {saveFinishedRide} from '../rideItems';
import {createRideUploadHandlers} from '../rideUploads';
import {createQueueHarness} from './queueHarness';
import {createFinishedRide, createPoints} from './rideFixtures';
import {addRideServer} from './rideServer';

export type Fault =
  'none' | 'lostRequest' | 'lostResponse' | 401 | 422 | 429 | 503;

export const REQUEST_DURATION_MS = 100;

/** The real queue, handlers and API client against a fake server. Each request takes the next fault. */
export function createRideHarness(faults: Fault[] = []) {
  const server = createFakeApi();
  const storedRides = addRideServer(server);
  const files = createFakeFileSystem();
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  const remainingFaults = [...faults];

  globalThis.fetch = async request => {
    const fault = remainingFaults.shift() ?? 'none';
    const response =
      typeof fault === 'number'
        ? createErrorResponse(fault, {code: 'injected'})
        : fault !== 'lostRequest' && (await server.fetch(request as Request));
    await new Promise(resolve => setTimeout(resolve, REQUEST_DURATION_MS));
    if (!response || fault === 'lostResponse') {
      throw new TypeError('Network request failed');
    }
    return response;
  };
  const api = createApiClient({
    baseUrl: FAKE_API_BASE_URL,
    getToken: () => harness.session.getState().token,
    onUnauthorized: () => {},
  });
  const harness = createQueueHarness(
    createRideUploadHandlers({api, files, queryClient}),
  );

  return {
    ...harness,
    files,
    queryClient,
    server,
    storedRides,
    clearFaults: () => remainingFaults.splice(0),
    listLogs: () =>
      files.listDirectory(`${files.documentDirectory}/rides/finished`),
    async finishRide({
      id = 'ride-1',
      userId = 'anna',
      points = createPoints(3),
    } = {}) {
      await writeFinalPoints(files, id, points);
      await saveFinishedRide(
        harness.getQueue(),
        createFinishedRide({id, userId, pointCount: points.length}),
      );
    },
  };
}
