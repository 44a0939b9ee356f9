import {createIgpsportSimulator} from '../../../dev/simulators/lights/igpsportSimulator';
import {createTestApp, createTestUser} from '../../../dev/testing';
import {PROFILE} from '../../recording/__tests__/recorderHarness';
import {userKeys} from '../../services/users.api';
import {FRONT_LIGHT} from './__tests__/testLights';
import {FEATURE_ID, MODE_ID} from './igpsport/messages';

const NOON_MS = Date.parse('2027-03-20T11:30Z');
const EVENING_MS = Date.parse('2027-03-20T19:00Z');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a ride at noon in Vaduz, with a paired front light that is switched off. */
async function startRide({rideMode = true, entitlements = ['ride_mode']} = {}) {
  const {platform, services} = await createTestApp();
  const {lights, queryClient, recorder} = services;
  const light = createIgpsportSimulator();
  light.state.isBeamOn = false;
  platform.bluetooth.addPeripheral(light);
  queryClient.setQueryData(userKeys.profile, createTestUser({entitlements}));
  queryClient.setQueryData(['lights'], [{...FRONT_LIGHT, rideMode}]);
  await lights.pair(FRONT_LIGHT, async () => undefined);

  async function rideUntil(timestampMs: number) {
    platform.clock.setTimeMs(timestampMs);
    platform.location.emitFix({
      timestampMs,
      lat: 47.14,
      lon: 9.52,
      altM: 450,
      speedMs: 8,
      accuracyM: 5,
      headingDeg: null,
    });
    await jest.advanceTimersByTimeAsync(2000);
  }

  platform.clock.setTimeMs(NOON_MS);
  await recorder.start(PROFILE);
  await rideUntil(NOON_MS + 1000);
  return {light, platform, services, rideUntil};
}

it('switches the light on with its day setting', async () => {
  const {light} = await startRide();

  expect(light.state).toMatchObject({isBeamOn: true, modeId: MODE_ID.dayFlash});
});

it.each([{rideMode: false}, {entitlements: []}])(
  'leaves the light alone with %j',
  async options => {
    const {light} = await startRide(options);

    expect(light.state.isBeamOn).toBe(false);
  },
);

it('changes to the night preset after sunset', async () => {
  const {light, rideUntil} = await startRide();

  await rideUntil(EVENING_MS);

  expect(light.state.modeId).toBe(MODE_ID.high);
});

it('keeps the light on through a pause without movement', async () => {
  const {light, services} = await startRide();

  services.recorder.pause();
  await jest.advanceTimersByTimeAsync(2000);
  light.standStill();

  expect(light.state.isBeamOn).toBe(true);
});

it('restores the rider’s latest choice after a dropped link', async () => {
  const {light, platform, services} = await startRide();
  await services.lights.apply(FRONT_LIGHT.id, {
    mode: 'medium',
    brightnessPct: null,
  });

  platform.bluetooth.removePeripheral(FRONT_LIGHT.bleId);
  Object.assign(light.state, {isBeamOn: false, modeId: MODE_ID.custom});
  platform.bluetooth.addPeripheral(light);
  await jest.advanceTimersByTimeAsync(2000);

  expect(light.state).toMatchObject({isBeamOn: true, modeId: MODE_ID.medium});
});

it('warns once of a low battery', async () => {
  const {light, platform, rideUntil} = await startRide();
  light.state.batteryPercent = 20;

  await rideUntil(NOON_MS + 70_000);
  await rideUntil(NOON_MS + 140_000);

  expect(platform.eventLog.getTexts('speech')).toEqual([
    'Front light battery is low, 20 percent.',
  ]);
});

it('leaves the light on after the ride, with its sleep enabled again', async () => {
  const {light, services} = await startRide();

  await services.recorder.discard();
  await jest.advanceTimersByTimeAsync(2000);

  expect([
    light.state.isBeamOn,
    light.state.features.get(FEATURE_ID.sleep),
  ]).toEqual([true, true]);
});
