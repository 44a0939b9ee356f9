import {configureStore} from '@reduxjs/toolkit';
import {createFakePlatform} from '../../../dev/fakes/createFakePlatform';
import {createRingSimulator} from '../../../dev/simulators/ring/ringSimulator';
import {
  RING_VARIANTS,
  type RingVariant,
} from '../../../dev/simulators/ring/variants';
import type {SessionState} from '../../services/session';
import {createDevices} from '../createDevices';
import {devicesReducer, selectUserDevices} from '../devicesSlice';
import {createObservable} from '../observable';
import type {RingData} from '../ring/ringData';

export const HOUR_MS = 3_600_000;
export const ZURICH_WINTER = {name: 'Europe/Zurich', utcOffsetMs: HOUR_MS};

interface HarnessOptions {
  now?: string;
  variant?: RingVariant;
  isFactoryNew?: boolean;
}

/** The real drivers on a fake radio, with a simulated ring in range. Uses Jest's fake timers. */
export function createHarness({
  now = '2026-01-15T08:00:00+01:00',
  variant = RING_VARIANTS.R09,
  isFactoryNew,
}: HarnessOptions = {}) {
  jest.useFakeTimers({now: Date.parse(now)});
  const platform = createFakePlatform();
  platform.clock.setMultiplier(1);
  const store = configureStore({reducer: {devices: devicesReducer}});
  const session = createObservable<SessionState>({
    status: 'signedIn',
    userId: 'alex',
    token: 'token',
  });
  const phone = createObservable({isFocused: true, timezone: ZURICH_WINTER});
  const uploads = {
    enqueueData: jest.fn(async (_userId: string, _data: RingData) => {}),
    enqueuePairing: jest.fn(async () => {}),
  };
  const devices = createDevices({
    platform,
    session,
    store,
    uploads,
    appFocus: {
      isFocused: () => phone.getState().isFocused,
      subscribe: phone.subscribe,
    },
    getTimezone: () => phone.getState().timezone,
  });
  const ring = createRingSimulator({
    variant,
    isFactoryNew,
    clock: platform.clock,
    utcOffsetMs: ZURICH_WINTER.utcOffsetMs,
  });
  platform.bluetooth.addPeripheral(ring);

  /** Lets every connection attempt, timeout and retry of a sync run. */
  const runSync = () => jest.advanceTimersByTimeAsync(60_000);

  return {
    devices,
    phone,
    platform,
    ring,
    session,
    uploads,
    runSync,
    getPairedRing: () => selectUserDevices(store.getState(), 'alex').ring,
    getLastUpload: () => uploads.enqueueData.mock.lastCall![1],
    async pairRing() {
      await devices.ring.pair(ring.advertisement);
      await runSync();
    },
    /** Leaves the app in the background until `time`, and then opens it. */
    async reopenAppAt(time: string, timezone = phone.getState().timezone) {
      phone.update({isFocused: false});
      await jest.advanceTimersByTimeAsync(0);
      jest.setSystemTime(Date.parse(time));
      phone.update({isFocused: true, timezone});
      await runSync();
    },
  };
}
