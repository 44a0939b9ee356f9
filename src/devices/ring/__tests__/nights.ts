import type {SimulatedNight} from '../../../../dev/simulators/nights';
import {createHarness, HOUR_MS} from '../../__tests__/devicesHarness';
import type {RingData} from '../ringData';

export const ALL_KINDS = ['hr', 'hrv', 'spo2', 'temp'];

/** Light sleep, with one reading of each kind three hours after its start. */
export function createNight(start: string, hourCount = 8): SimulatedNight {
  const startMs = Date.parse(start);
  const timeMs = startMs + 3 * HOUR_MS;
  return {
    startMs,
    endMs: startMs + hourCount * HOUR_MS,
    segments: Array(hourCount).fill({stage: 'light', minutes: 60}),
    readings: [
      {timeMs, kind: 'hr', value: 50},
      {timeMs, kind: 'hrv', value: 44},
      {timeMs, kind: 'spo2', value: 97},
      {timeMs, kind: 'temp', value: 36.6},
    ],
  };
}

export const LAST_NIGHT = createNight('2026-01-14T23:00:00+01:00');

export function getKinds({readings}: RingData) {
  return readings.map(({kind}) => kind);
}

export function getSleepTimes({sleepSessions}: RingData) {
  return sleepSessions.map(({start, end, timezone}) => [start, end, timezone]);
}

export async function syncLastNight(
  options?: Parameters<typeof createHarness>[0],
) {
  const harness = createHarness(options);
  harness.ring.record([LAST_NIGHT]);
  await harness.pairRing();
  return harness;
}
