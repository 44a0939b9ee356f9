import {createFakeForegroundService} from '../../../dev/fakes/background';
import {createFakeClock} from '../../../dev/fakes/clock';
import {createEventLog} from '../../../dev/fakes/eventLog';
import {createFakeFileSystem} from '../../../dev/fakes/files';
import {createFakeLocation} from '../../../dev/fakes/location';
import {createMemoryStorage} from '../../../dev/fakes/storage';
import type {LocationFix} from '../../platform/location';
import {createSession} from '../../services/session';
import {createEmitter} from '../../utils/emitter';
import {offsetPosition} from '../../utils/geo';
import type {FinishedRide} from '../finishedRide';
import {createRecorder} from '../recorder';
import {NO_READINGS, type SensorReadings} from '../sensorSource';

export const START_MS = new Date(2027, 0, 12, 7, 0).getTime();
export const PROFILE = {
  weightKg: 75,
  bikeKg: 9,
  cda: 0.32,
  crr: 0.005,
  ftpW: 250,
  maxHr: 185,
};
const ORIGIN = {lat: 47.14, lon: 9.52};

/** Lets pending promise callbacks run, such as the writes to the fake file system. */
export function flushPromises() {
  return new Promise<void>(resolve => setImmediate(resolve));
}

/** Returns controls that emit one exact fix a second, northwards on a flat road. */
export function createStraightRoad({
  clock,
  location,
}: {
  clock: ReturnType<typeof createFakeClock>;
  location: ReturnType<typeof createFakeLocation>;
}) {
  let northM = 0;
  return {
    ride(durationS: number, speedMs = 10, overrides?: Partial<LocationFix>) {
      for (let second = 0; second < durationS; second++) {
        clock.advance(1000);
        northM += speedMs;
        location.emitFix({
          timestampMs: clock.getTimeMs(),
          ...offsetPosition(ORIGIN, 0, northM),
          accuracyM: 5,
          altM: 450,
          speedMs,
          headingDeg: 0,
          ...overrides,
        });
      }
    },
    travelWithoutFixes(durationS: number, speedMs = 10) {
      clock.advance(durationS * 1000);
      northM += durationS * speedMs;
    },
  };
}

/** Passing an earlier harness's `files` simulates a restart of the app. */
export async function createRecorderHarness({
  files = createFakeFileSystem(),
  startMs = START_MS,
  userId = 'user-1',
  isAutoPauseEnabled = true,
  onRideFinished = async (_ride: FinishedRide) => {},
} = {}) {
  const platform = {
    clock: createFakeClock(startMs),
    files,
    foregroundService: createFakeForegroundService(createEventLog()),
    location: createFakeLocation(),
  };
  const session = createSession({
    secureStorage: createMemoryStorage(),
    cache: {open: async () => {}, clear: async () => {}},
    revokeToken: async () => {},
  });
  const finishedRides: FinishedRide[] = [];
  const sensorUpdates = createEmitter();
  let readings = NO_READINGS;
  const recorder = createRecorder({
    platform,
    session,
    store: {
      getState: () => ({
        recording: {isAutoPauseEnabled, hasSkippedChecklist: false},
      }),
    },
    sensors: {getReadings: () => readings, subscribe: sensorUpdates.subscribe},
    async onRideFinished(ride) {
      await onRideFinished(ride);
      finishedRides.push(ride);
    },
  });
  await session.signIn({userId, token: 'token'});
  await flushPromises();

  return {
    ...createStraightRoad(platform),
    recorder,
    platform,
    session,
    finishedRides,
    getRide: () => recorder.getSnapshot().ride!,
    /** Sets the clock to the time of `fix` and delivers it. */
    emitFix(fix: LocationFix) {
      platform.clock.setTimeMs(fix.timestampMs);
      platform.location.emitFix(fix);
    },
    emitReadings(values: Partial<SensorReadings>) {
      readings = {...NO_READINGS, ...values};
      sensorUpdates.emit();
    },
  };
}

type HarnessOptions = Parameters<typeof createRecorderHarness>[0];

export async function startRide(options?: HarnessOptions) {
  const harness = await createRecorderHarness(options);
  await harness.recorder.start(PROFILE);
  return harness;
}
