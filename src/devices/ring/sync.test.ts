import type {SimulatedNight} from '../../../dev/simulators/nights';
import {RING_VARIANTS} from '../../../dev/simulators/ring/variants';
import {createHarness, HOUR_MS} from '../__tests__/devicesHarness';
import {UnsupportedDeviceError} from '../link';
import {BULK_TYPES, OPCODES} from './frames';
import type {RingData} from './ringData';

const ZURICH_SUMMER = {name: 'Europe/Zurich', utcOffsetMs: 2 * HOUR_MS};
const LOS_ANGELES = {name: 'America/Los_Angeles', utcOffsetMs: -8 * HOUR_MS};
const TOKYO = {name: 'Asia/Tokyo', utcOffsetMs: 9 * HOUR_MS};
const ALL_KINDS = ['hr', 'hrv', 'spo2', 'temp'];

/** Light sleep, with one reading of each kind three hours after its start. */
function createNight(start: string, hourCount = 8): SimulatedNight {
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

const LAST_NIGHT = createNight('2026-01-14T23:00:00+01:00');
const OLDEST_NIGHT = createNight('2026-01-08T23:00:00+01:00');

function getKinds({readings}: RingData) {
  return readings.map(({kind}) => kind);
}

function getSleepTimes({sleepSessions}: RingData) {
  return sleepSessions.map(({start, end, timezone}) => [start, end, timezone]);
}

async function syncLastNight(options?: Parameters<typeof createHarness>[0]) {
  const harness = createHarness(options);
  harness.ring.record([LAST_NIGHT]);
  await harness.pairRing();
  return harness;
}

it('converts the histories to instants', async () => {
  const {getLastUpload} = await syncLastNight();

  const ts = '2026-01-15T01:00:00.000Z';
  expect(getLastUpload()).toEqual({
    readings: LAST_NIGHT.readings.map(({kind, value}) => ({ts, kind, value})),
    sleepSessions: [
      {
        start: '2026-01-14T22:00:00.000Z',
        end: '2026-01-15T06:00:00.000Z',
        timezone: 'Europe/Zurich',
        segments: LAST_NIGHT.segments,
      },
    ],
  });
});

it.each([
  ['R09', 8],
  ['R10', 8],
  ['multiDay', 8],
  ['R02', 4],
] as const)(
  'reads a week from the %s variant',
  async (name, expectedReadingCount) => {
    const {devices, ring, pairRing, getLastUpload} = createHarness({
      variant: RING_VARIANTS[name],
    });
    ring.record([OLDEST_NIGHT, LAST_NIGHT]);

    await pairRing();

    expect(getLastUpload().readings).toHaveLength(expectedReadingCount);
    expect(getLastUpload().sleepSessions).toHaveLength(2);
    expect(devices.ring.getState().failedKinds).toEqual([]);
  },
);

it('stores the battery level and the firmware', async () => {
  const {getPairedRing} = await syncLastNight();

  expect(getPairedRing()).toMatchObject({
    battery: {percent: 76},
    firmware: 'RT09CR2_3.00.03',
  });
});

it('enables the measurements of a new ring', async () => {
  const {ring, pairRing, reopenAppAt, getLastUpload} = createHarness({
    isFactoryNew: true,
  });
  await pairRing();

  ring.record([createNight('2026-01-15T23:00:00+01:00')]);
  await reopenAppAt('2026-01-16T08:00:00+01:00');

  expect(getKinds(getLastUpload())).toEqual(ALL_KINDS);
});

it('refuses a ring without the bulk service', async () => {
  const {devices, platform, ring} = createHarness();
  platform.bluetooth.addPeripheral({
    ...ring,
    characteristics: ring.characteristics.slice(0, 2),
  });

  await expect(devices.ring.pair(ring.advertisement)).rejects.toThrow(
    UnsupportedDeviceError,
  );
});

it('gives the same data in a repeated sync', async () => {
  const {devices, uploads, runSync} = await syncLastNight();

  await Promise.all([devices.ring.sync(), runSync()]);

  const [first, second] = uploads.enqueueData.mock.calls;
  expect(second).toEqual(first);
});

it('reads only the recent days when the app returns to the foreground', async () => {
  const {ring, pairRing, reopenAppAt, getLastUpload} = createHarness();
  ring.record([OLDEST_NIGHT, LAST_NIGHT]);
  await pairRing();

  await reopenAppAt('2026-01-15T12:00:00+01:00');

  expect(getKinds(getLastUpload())).toEqual(ALL_KINDS);
});

it('completes a partial night under the same start', async () => {
  const {ring, pairRing, reopenAppAt, getLastUpload} = createHarness({
    now: '2026-01-15T03:05:00+01:00',
  });
  ring.record([createNight('2026-01-14T23:00:00+01:00', 4)]);
  await pairRing();

  ring.record([LAST_NIGHT]);
  await reopenAppAt('2026-01-15T08:00:00+01:00');

  expect(getSleepTimes(getLastUpload())).toEqual([
    ['2026-01-14T22:00:00.000Z', '2026-01-15T06:00:00.000Z', 'Europe/Zurich'],
  ]);
});

it('drops values from the future', async () => {
  const {getLastUpload} = await syncLastNight({
    now: '2026-01-15T01:00:00+01:00',
  });

  expect(getLastUpload()).toEqual({readings: [], sleepSessions: []});
});

it('reads again when midnight passes during a sync', async () => {
  const {getLastUpload, ring, pairRing} = createHarness({
    now: '2026-01-15T23:59:59+01:00',
  });
  ring.record([LAST_NIGHT]);
  // The timeout carries the sleep request past midnight.
  ring.setFault({kind: 'noResponse', target: BULK_TYPES.sleep, count: 1});

  await pairRing();

  expect(getLastUpload().sleepSessions[0]?.start).toBe(
    '2026-01-14T22:00:00.000Z',
  );
});

describe('a change of the UTC offset', () => {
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
});

describe('a fault', () => {
  async function syncWithFault(
    fault: Parameters<ReturnType<typeof createHarness>['ring']['setFault']>[0],
  ) {
    const harness = createHarness({variant: RING_VARIANTS.multiDay});
    harness.ring.record([LAST_NIGHT]);
    harness.ring.setFault(fault);
    await harness.pairRing();
    return harness;
  }

  const targets = {
    hr: OPCODES.heartRateHistory,
    hrv: OPCODES.hrvHistory,
    ...BULK_TYPES,
  };
  const cases = Object.entries(targets).flatMap(([name, target]) =>
    (
      ['missingFrame', 'corruptFrame', 'noResponse', 'disconnection'] as const
    ).map(kind => ({name, target, kind})),
  );

  it.each(cases)(
    '$kind in the $name response loses nothing',
    async ({kind, target}) => {
      const {getLastUpload} = await syncWithFault({kind, target, count: 1});

      expect(getKinds(getLastUpload())).toEqual(ALL_KINDS);
      expect(getLastUpload().sleepSessions).toHaveLength(1);
    },
  );

  it('that persists for one history leaves the others', async () => {
    const {devices, getLastUpload} = await syncWithFault({
      kind: 'noResponse',
      target: targets.hrv,
      count: Infinity,
    });

    expect(getKinds(getLastUpload())).toEqual(['hr', 'spo2', 'temp']);
    expect(devices.ring.getState().failedKinds).toEqual(['hrv']);
  });

  it('that drops the link saves what was read before it', async () => {
    const {uploads} = await syncWithFault({
      kind: 'disconnection',
      target: targets.spo2,
      count: 1,
    });

    expect(getKinds(uploads.enqueueData.mock.calls[0]![1])).toEqual([
      'hr',
      'hrv',
    ]);
  });

  it('of the storage does not count as a sync', async () => {
    const {devices, uploads, pairRing, getPairedRing} = createHarness();
    uploads.enqueueData.mockRejectedValue(new Error('ENOSPC'));

    await pairRing();

    expect(devices.ring.getState().hasSaveFailed).toBe(true);
    expect(getPairedRing()?.lastSyncMs).toBeNull();
  });
});

it('schedules a reminder for 48 hours after the last sync', async () => {
  const {platform, reopenAppAt, getPairedRing} = await syncLastNight();

  await reopenAppAt('2026-01-16T08:00:00+01:00');

  expect(platform.notifications.getScheduled()).toMatchObject([
    {timestampMs: getPairedRing()!.lastSyncMs! + 48 * HOUR_MS},
  ]);
});

it('cancels the reminder on unpairing', async () => {
  const {devices, platform} = await syncLastNight();

  await devices.ring.unpair({deletesData: false});

  expect(platform.notifications.getScheduled()).toEqual([]);
});

it('disconnects in the background', async () => {
  const {phone, platform, ring, runSync} = await syncLastNight();

  phone.update({isFocused: false});
  await runSync();

  expect(platform.bluetooth.isConnected(ring.advertisement.bleId)).toBe(false);
});

it('does not sync the ring into the account of another user', async () => {
  const {session, uploads, reopenAppAt} = await syncLastNight();

  session.update({userId: 'sam'});
  await reopenAppAt('2026-01-15T12:00:00+01:00');

  expect(uploads.enqueueData.mock.calls.map(([userId]) => userId)).toEqual([
    'alex',
  ]);
});
