import {RING_VARIANTS} from '../../../dev/simulators/ring/variants';
import {createHarness} from '../__tests__/devicesHarness';
import {UnsupportedDeviceError} from '../link';
import {BULK_TYPES} from './frames';
import {
  ALL_KINDS,
  createNight,
  getKinds,
  getSleepTimes,
  LAST_NIGHT,
  syncLastNight,
} from './__tests__/nights';

const OLDEST_NIGHT = createNight('2026-01-08T23:00:00+01:00');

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
