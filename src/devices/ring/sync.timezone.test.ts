import type {SimulatedNight} from '../../../dev/simulators/nights';
import {createHarness, HOUR_MS} from '../__tests__/devicesHarness';
import {createNight, getSleepTimes, LAST_NIGHT} from './__tests__/nights';

const ZURICH_SUMMER = {name: 'Europe/Zurich', utcOffsetMs: 2 * HOUR_MS};
const LOS_ANGELES = {name: 'America/Los_Angeles', utcOffsetMs: -8 * HOUR_MS};
const TOKYO = {name: 'Asia/Tokyo', utcOffsetMs: 9 * HOUR_MS};

async function syncAfterChange(
  night: SimulatedNight,
  time: string,
  timezone: typeof TOKYO,
) {
  const harness = createHarness({
    now: new Date(night.startMs - HOUR_MS).toISOString(),
  });
  await harness.pairRing();
  harness.ring.record([night]);
  await harness.reopenAppAt(time, timezone);
  return harness;
}

const daylightSavingNight = createNight('2026-03-28T23:00:00+01:00');
const morning = '2026-03-29T09:00:00+02:00';

it('keeps the eight hours of a daylight-saving night', async () => {
  const {getLastUpload} = await syncAfterChange(
    daylightSavingNight,
    morning,
    ZURICH_SUMMER,
  );

  expect(getSleepTimes(getLastUpload())).toEqual([
    ['2026-03-28T22:00:00.000Z', '2026-03-29T06:00:00.000Z', 'Europe/Zurich'],
  ]);
});

it('moves the clock of the ring', async () => {
  const {ring} = await syncAfterChange(
    daylightSavingNight,
    morning,
    ZURICH_SUMMER,
  );

  expect(ring.getClockOffsetMs()).toBe(2 * HOUR_MS);
});

it('does not upload earlier samples again under the new offset', async () => {
  const {getLastUpload, reopenAppAt} = await syncAfterChange(
    daylightSavingNight,
    morning,
    ZURICH_SUMMER,
  );

  await reopenAppAt('2026-03-29T12:00:00+02:00');

  expect(getLastUpload()).toEqual({readings: [], sleepSessions: []});
});

it('leaves a night before a flight in the timezone of departure', async () => {
  const {getLastUpload} = await syncAfterChange(
    LAST_NIGHT,
    '2026-01-15T15:00:00-08:00',
    LOS_ANGELES,
  );

  expect(getSleepTimes(getLastUpload())).toEqual([
    ['2026-01-14T22:00:00.000Z', '2026-01-15T06:00:00.000Z', 'Europe/Zurich'],
  ]);
});

it('puts a night after a flight in the timezone of arrival', async () => {
  const night = createNight('2026-01-15T23:00:00+09:00');

  const {getLastUpload} = await syncAfterChange(
    night,
    '2026-01-16T08:00:00+09:00',
    TOKYO,
  );

  expect(getSleepTimes(getLastUpload())).toEqual([
    ['2026-01-15T14:00:00.000Z', '2026-01-15T22:00:00.000Z', 'Asia/Tokyo'],
  ]);
});
