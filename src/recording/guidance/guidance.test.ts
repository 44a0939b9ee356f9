import {createFakePlatform} from '../../../dev/testing';
import {createEmitter} from '../../utils/emitter';
import {calculateDistanceM, encodePolyline} from '../../utils/geo';
import {
  CORNER_POSITIONS,
  CORNER_ROUTE,
  createFix,
  createPositions,
  ridePositions,
} from './__tests__/testRoutes';
import {createGuidance} from './guidance';

const MISSED_TURN = createPositions([0, 0], [0, 1120]);

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

function createHarness({
  platform = createFakePlatform(),
  isMuted = false,
} = {}) {
  const changes = createEmitter();
  let recorderSnapshot = {ride: null, gps: {lastFix: null}};
  const requestRoute = jest.fn(async ({waypoints}) => ({
    polyline: encodePolyline(waypoints),
    turns: [{distanceM: 0, maneuver: 'depart', instruction: 'Head southeast'}],
  }));
  const guidance = createGuidance({
    platform,
    recorder: {
      getSnapshot: () => recorderSnapshot,
      subscribe: changes.subscribe,
    },
    session: {subscribe: () => () => {}},
    store: {getState: () => ({guidance: {isMuted}})},
    getUnits: () => 'metric',
    requestRoute,
  });
  function updateRecorder(values) {
    recorderSnapshot = {...recorderSnapshot, ...values};
    changes.emit();
    return flushPromises();
  }
  return {
    guidance,
    platform,
    requestRoute,
    setFix: lastFix => updateRecorder({gps: {lastFix}}),
    setRide: ride => updateRecorder({ride}),
    getSpokenTexts: () => platform.eventLog.getTexts('speech'),
    ride(positions) {
      ridePositions(positions).forEach(({fix}) =>
        updateRecorder({gps: {lastFix: fix}}),
      );
      return flushPromises();
    },
  };
}

async function startRide(options) {
  const harness = createHarness(options);
  harness.guidance.setRoute(CORNER_ROUTE);
  await harness.setRide({id: 'ride-1', status: 'recording'});
  return harness;
}

it('ends with the arrival', async () => {
  const {ride, getSpokenTexts} = await startRide();

  await ride(CORNER_POSITIONS);

  expect(getSpokenTexts().at(-1)).toBe('You have arrived');
});

it('is silent when muted', async () => {
  const {ride, getSpokenTexts} = await startRide({isMuted: true});

  await ride(CORNER_POSITIONS);

  expect(getSpokenTexts()).toEqual([]);
});

it('alerts once and requests nothing when off the route and offline', async () => {
  const {platform, ride, getSpokenTexts, requestRoute} = await startRide();
  platform.network.setOnline(false);

  await ride(MISSED_TURN);

  expect(
    getSpokenTexts().filter(text => text === 'You are off the route'),
  ).toHaveLength(1);
  expect(requestRoute).not.toHaveBeenCalled();
});

it('reroutes to the route 150 m past the missed turn', async () => {
  const {guidance, ride} = await startRide();

  await ride(MISSED_TURN);

  const {line, turns} = guidance.getSnapshot().course;
  expect(
    calculateDistanceM(line.positions[1], createPositions([150, 1000])[0]),
  ).toBeLessThan(15);
  expect(turns.map(turn => turn.maneuver)).toEqual(['depart', 'arrive']);
  expect(turns[1].distanceM).toBeCloseTo(line.lengthM, -1);
});

it('keeps the route when the reroute fails', async () => {
  const {guidance, ride, requestRoute} = await startRide();
  requestRoute.mockRejectedValue(new Error('HTTP 503'));

  await ride(MISSED_TURN);

  expect(guidance.getSnapshot()).toMatchObject({
    course: {detour: null},
    progress: {status: 'offRoute'},
    isRerouting: false,
  });
});

it('reroutes only once for a rider who stands away from the road', async () => {
  const {setFix, requestRoute, getSpokenTexts} = await startRide();
  const polyline = encodePolyline(createPositions([-200, 0], [0, 0]));
  requestRoute.mockResolvedValue({polyline, turns: []});

  for (let second = 0; second < 60; second++) {
    await setFix(createFix(-200, 60, {timestampMs: second * 1000, speedMs: 0}));
  }

  expect(getSpokenTexts()).toEqual(['Guiding you to the start']);
});

it('does not alert while the ride is paused', async () => {
  const {ride, setRide, getSpokenTexts} = await startRide();
  await setRide({id: 'ride-1', status: 'paused'});

  await ride(MISSED_TURN);

  expect(getSpokenTexts()).toEqual([]);
});

it('restores the route and the progress of a killed ride', async () => {
  const {platform, ride} = await startRide();
  await ride(createPositions([0, 0], [0, 625]));

  const {guidance, setRide} = createHarness({platform});
  await setRide({id: 'ride-1', status: 'interrupted'});

  expect(guidance.getSnapshot().course.route).toEqual(CORNER_ROUTE);
  expect(guidance.getSnapshot().progress.distanceM).toBeCloseTo(600, -2);
});

it('does not guide the next ride', async () => {
  const {guidance, setRide} = await startRide();

  await setRide(null);
  await setRide({id: 'ride-2', status: 'recording'});

  expect(guidance.getSnapshot()).toBeNull();
});
