import {addDays} from 'date-fns';
import {changeDevices, type PairedRing} from '../../../devices/devicesSlice';
import {readPhoneTimezone} from '../../../devices/ring/ringClock';
import type {AppServices} from '../../../core/createAppServices';
import type {Readiness, Recovery} from '../../../services/recovery.api';
import {formatIsoDate} from '../../../utils/format';

const NIGHT_VALUES = {
  sleepScore: 34,
  asleepMinutes: 300,
  hrvMs: 36,
  rhr: 54,
  tempDeviationC: 0.5,
  spo2Pct: 97,
};

export const LOW_READINESS: Readiness = {
  ...NIGHT_VALUES,
  date: formatIsoDate(new Date()),
  state: 'scored',
  score: 30,
  band: 'low',
  inputsComplete: true,
  baselineNightCount: 30,
  requiredNightCount: 7,
  contributors: [
    {kind: 'hrv', score: 30, weight: 0.4},
    {kind: 'rhr', score: 27, weight: 0.3},
    {kind: 'sleep', score: 34, weight: 0.3},
  ],
  normalRanges: {
    hrvMs: {low: 40, mean: 45, high: 51},
    rhr: {low: 48, mean: 50, high: 52},
    tempDeviationC: {low: -0.3, mean: 0, high: 0.3},
  },
};

export const UNSCORED = {
  score: null,
  band: null,
  inputsComplete: false,
  contributors: [],
};

export const MISSING_NIGHT: Readiness = {
  ...LOW_READINESS,
  ...UNSCORED,
  state: 'night_missing',
  sleepScore: null,
  asleepMinutes: null,
  hrvMs: null,
  rhr: null,
  tempDeviationC: null,
  spo2Pct: null,
  normalRanges: {},
};

export const RECOVERY: Recovery = {
  readiness: LOW_READINESS,
  sleep: {
    id: 'night',
    date: LOW_READINESS.date,
    start: '2026-01-14T15:00:00+00:00',
    end: '2026-01-14T21:40:00+00:00',
    timezone: 'Asia/Tokyo',
    segments: [
      {stage: 'light', minutes: 300},
      {stage: 'awake', minutes: 100},
    ],
    stages: {awake: 100, light: 300, deep: 0, rem: 0},
    asleepMinutes: 300,
    efficiency: 0.75,
    score: 34,
    wakeWindowStart: '2026-01-14T21:30:00+00:00',
    wakeWindowEnd: '2026-01-14T22:00:00+00:00',
  },
  naps: [],
  heartRate: [],
  trend: Array.from({length: 42}, (_, index) => ({
    ...NIGHT_VALUES,
    date: formatIsoDate(addDays(new Date(), index - 41)),
    readinessScore: 30,
  })),
  settings: {needMinutes: 480, targetWakeMinute: 420},
};

/** Gives the signed-in user a ring that is out of range. */
export function addPairedRing(
  {session, store}: AppServices,
  changes: Partial<PairedRing> = {},
) {
  const ring: PairedRing = {
    bleId: 'absent',
    name: 'R09_9D07',
    pairedAtMs: 0,
    clock: {timezone: readPhoneTimezone(), changedAtMs: null},
    capabilities: null,
    firmware: null,
    battery: null,
    lastSyncMs: null,
    lastCompleteSyncMs: null,
    ...changes,
  };
  store.dispatch(
    changeDevices({userId: session.getState().userId!, changes: {ring}}),
  );
}
