import {getCachedRide} from '../rideCache';
import {createPoints, createUnanalysedRide} from './__tests__/rideFixtures';
import {createRideHarness, REQUEST_DURATION_MS} from './__tests__/rideHarness';
import {deleteRide, updateRide} from './rideItems';

const RIDE = {id: 'ride-1', userId: 'anna', title: 'Morning ride'};

function getBatchSizes({server}: ReturnType<typeof createRideHarness>) {
  return server
    .getRequests('POST', '/rides/{id}/points')
    .map(({body}) => body.points.length);
}

function drainQueue() {
  return jest.advanceTimersByTimeAsync(10_000);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('sends the points in batches of 500 and then saves the ride', async () => {
  const test = createRideHarness();

  await test.finishRide({points: createPoints(1_200)});
  await drainQueue();

  expect(getBatchSizes(test)).toEqual([500, 500, 200]);
  expect(test.storedRides.get('ride-1')?.ride.state).toBe('saved');
});

it('resumes after the points that the server has', async () => {
  const test = createRideHarness(['none', 'none', 'lostResponse']);

  await test.finishRide({points: createPoints(1_200)});
  await drainQueue();

  expect(getBatchSizes(test)).toEqual([500, 500, 200]);
});

it('sends every point again after HTTP 409', async () => {
  const test = createRideHarness();
  test.storedRides.set('ride-1', {
    ride: createUnanalysedRide({state: 'recording'}),
    userId: 'anna',
    timestamps: new Set(['2025-06-04T10:00:02.000Z']),
  });

  await test.finishRide({points: createPoints(3)});
  await drainQueue();

  expect(getBatchSizes(test)).toEqual([2, 3]);
  expect(test.getItems()).toEqual([]);
});

it('counts a repeated timestamp once', async () => {
  const test = createRideHarness();
  const [first, second] = createPoints(2);

  await test.finishRide({points: [first, first, second]});
  await drainQueue();

  expect(test.storedRides.get('ride-1')?.ride).toMatchObject({
    state: 'saved',
    pointCount: 2,
  });
});

it('deletes the log only after the server confirms the saved ride', async () => {
  const test = createRideHarness(['none', 'none', 'lostResponse']);
  await test.finishRide();
  await jest.advanceTimersByTimeAsync(4 * REQUEST_DURATION_MS);
  expect(await test.listLogs()).toEqual(['ride-1.json']);

  await drainQueue();

  expect(await test.listLogs()).toEqual([]);
});

it("caches the phone's figures for a ride that is not analysed yet", async () => {
  const test = createRideHarness();

  await test.finishRide();
  await drainQueue();

  expect(getCachedRide(test.queryClient, 'ride-1')?.tss).toBe(64);
});

it('applies a rename that was queued before the upload', async () => {
  const test = createRideHarness();
  test.setOnline(false);
  await test.finishRide();
  await updateRide(test.getQueue(), RIDE, {title: 'Col du Test'});

  test.setOnline(true);
  await drainQueue();

  expect(test.storedRides.get('ride-1')?.ride.title).toBe('Col du Test');
});

it('drops the rename of a ride that another device deleted', async () => {
  const test = createRideHarness();

  await updateRide(test.getQueue(), RIDE, {title: 'Col du Test'});
  await drainQueue();

  expect(test.getItems()).toEqual([]);
});

it('stops an upload when its ride is deleted', async () => {
  const test = createRideHarness();
  await test.finishRide();

  await deleteRide(test.getQueue(), RIDE);
  await drainQueue();

  expect(getBatchSizes(test)).toEqual([]);
  expect(test.storedRides.size).toBe(0);
});

it('drops an upload whose id was deleted', async () => {
  const test = createRideHarness();
  await deleteRide(test.getQueue(), RIDE);

  await test.finishRide();
  await drainQueue();

  expect(test.getItems()).toEqual([]);
  expect(test.storedRides.size).toBe(0);
});
