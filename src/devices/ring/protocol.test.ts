import fc from 'fast-check';
import {createFakeBluetooth} from '../../../dev/fakes/bluetooth';
import {parseHex} from '../__tests__/hex';
import captures from './__tests__/captures.json';
import {type Exchange, openRingChannel} from './channel';
import {
  BATTERY_EXCHANGE,
  createEnableExchange,
  createReadSettingExchange,
  createSetTimeExchange,
  parseBatteryEvent,
} from './commands';
import {
  BULK_MAGIC,
  calculateCrc,
  encodeBulkFrame,
  encodeCommand,
  RING_ADDRESSES,
  RingProtocolError,
} from './frames';
import {
  createHeartRateExchange,
  createHrvExchange,
  createTemperatureExchange,
  type Sample,
  SPO2_EXCHANGE,
} from './histories';
import {parseLiveHeartRate} from './liveHeartRate';
import {SLEEP_EXCHANGE, type SleepRecord} from './sleepHistory';

const JULY_2 = Date.UTC(2026, 6, 2) / 86_400_000;
const OCTOBER_31 = Date.UTC(2024, 9, 31) / 86_400_000;

beforeEach(() => void jest.useFakeTimers());

/** Runs `exchange` on the real channel, against a ring that answers with `notifications`. */
async function replay<Result>(
  exchange: Exchange<Result>,
  notifications: (string | Uint8Array)[],
) {
  const {bulkResponse, commandResponse} = RING_ADDRESSES;
  const address =
    exchange.request[0] === BULK_MAGIC ? bulkResponse : commandResponse;
  const bluetooth = createFakeBluetooth();
  bluetooth.addPeripheral({
    advertisement: {
      bleId: 'ring',
      name: null,
      rssi: null,
      serviceUuids: [],
      manufacturerData: null,
    },
    characteristics: Object.values(RING_ADDRESSES),
    acceptConnection: link => ({
      onWrite: () =>
        notifications.forEach(value =>
          link.notify(
            address,
            typeof value === 'string' ? parseHex(value) : value,
          ),
        ),
    }),
  });
  const channel = openRingChannel(
    await bluetooth.connect('ring', {timeoutMs: 0}),
  );
  const [result] = await Promise.all([
    channel.request(exchange),
    jest.runAllTimersAsync(),
  ]);
  return result;
}

function getValues(samples: Sample[]) {
  return samples.map(({value}) => value);
}

function sum(values: number[]) {
  return values.reduce((total, value) => total + value, 0);
}

function summarizeSleep({
  daysAgo,
  startMinute,
  endMinute,
  segments,
}: SleepRecord) {
  const stageMinutes = ['light', 'deep', 'rem', 'awake'].map(stage =>
    sum(
      segments.filter(each => each.stage === stage).map(each => each.minutes),
    ),
  );
  return [daysAgo, startMinute, endMinute, segments.length, stageMinutes];
}

it('calculates the CRC-16/MODBUS check value', () => {
  expect(calculateCrc(new TextEncoder().encode('123456789'))).toBe(0x4b37);
});

it.each([
  [
    createSetTimeExchange(Date.parse('2026-07-02T14:16:30Z')),
    '01 26 07 02 14 16 30 01 00 00 00 00 00 00 00 8b',
  ],
  [BATTERY_EXCHANGE, '03 00 00 00 00 00 00 00 00 00 00 00 00 00 00 03'],
  [
    createEnableExchange('hr'),
    '16 02 01 05 00 00 00 00 00 00 00 00 00 00 00 1e',
  ],
  [
    createHeartRateExchange(JULY_2),
    '15 00 aa 45 6a 00 00 00 00 00 00 00 00 00 00 6e',
  ],
  [createHrvExchange(1), '39 01 00 00 00 00 00 00 00 00 00 00 00 00 00 3a'],
  [SPO2_EXCHANGE, 'bc 2a 01 00 ff 00 ff'],
  [createTemperatureExchange(6), 'bc 25 01 00 3f 42 06'],
  [SLEEP_EXCHANGE, 'bc 27 02 00 81 80 ff 01'],
])('encodes request %#', ({request}, expectedHex) => {
  expect(request).toEqual(parseHex(expectedHex));
});

it.each<[string, Exchange<unknown>, unknown]>([
  [
    '01 01 00 00 02 00 00 00 00 01 00 20 00 00 30 55',
    createSetTimeExchange(0),
    {hasHrv: true, hasSpo2: true, hasTemperature: true},
  ],
  [
    '01 00 01 00 22 00 00 00 00 01 00 30 01 00 10 66',
    createSetTimeExchange(0),
    {hasHrv: false, hasSpo2: true, hasTemperature: false},
  ],
  [
    '03 40 00 00 00 00 00 00 00 00 00 00 00 00 00 43',
    BATTERY_EXCHANGE,
    {percent: 64, isCharging: false},
  ],
  [
    '16 01 02 1e 05 00 00 00 00 00 00 00 00 00 00 3c',
    createReadSettingExchange('hr'),
    false,
  ],
  [
    '16 01 01 05 05 00 00 00 00 00 00 00 00 00 00 22',
    createReadSettingExchange('hr'),
    true,
  ],
  [
    '16 02 01 00 00 00 00 00 00 00 00 00 00 00 00 19',
    createEnableExchange('hr'),
    undefined,
  ],
  [
    '2c 01 01 1e 00 00 00 00 00 00 00 00 00 00 00 4c',
    createReadSettingExchange('spo2'),
    true,
  ],
  [
    '38 01 01 00 00 00 00 00 00 00 00 00 00 00 00 3a',
    createReadSettingExchange('hrv'),
    true,
  ],
  [
    '3a 03 01 01 00 00 00 00 00 00 00 00 00 00 00 3f',
    createReadSettingExchange('temp'),
    true,
  ],
  [
    '15 ff 00 00 00 00 00 00 00 00 00 00 00 00 00 14',
    createHeartRateExchange(JULY_2),
    [],
  ],
  ['39 ff 00 00 00 00 00 00 00 00 00 00 00 00 00 38', createHrvExchange(0), []],
  ['bc 2a 00 00 ff ff', SPO2_EXCHANGE, []],
  [
    'bc 25 02 00 81 b8 00 1e',
    createTemperatureExchange(0),
    [{daysAgo: 0, samples: []}],
  ],
  ['bc 27 01 00 bf 40 00', SLEEP_EXCHANGE, []],
])('decodes %s', async (hex, exchange, expected) => {
  expect(await replay(exchange, [hex])).toEqual(expected);
});

it('ignores unsolicited frames before a response', async () => {
  const battery = await replay(BATTERY_EXCHANGE, [
    '2f f4 00 00 00 00 00 00 00 00 00 00 00 00 00 23',
    '73 27 a6 00 00 00 00 00 00 00 00 00 00 00 00 40',
    '6a 01 00 00 00 00 00 00 00 00 00 00 00 00 00 6b',
    '03 40 00 00 00 00 00 00 00 00 00 00 00 00 00 43',
  ]);

  expect(battery?.percent).toBe(64);
});

it('decodes a battery event', () => {
  const frame = parseHex('73 0c 2b 01 00 00 00 00 00 00 00 00 00 00 00 ab');

  expect(parseBatteryEvent(frame)).toEqual({percent: 43, isCharging: true});
});

it.each([
  [
    'heartRateToday',
    JULY_2,
    [172, 10_552, {minute: 0, value: 63}, {minute: 855, value: 71}],
  ],
  [
    'heartRateSparse',
    OCTOBER_31,
    [62, 5682, {minute: 30, value: 104}, {minute: 1330, value: 111}],
  ],
] as const)('decodes %s', async (name, dayNumber, expected) => {
  const samples = await replay(
    createHeartRateExchange(dayNumber),
    captures[name],
  );

  expect([
    samples.length,
    sum(getValues(samples)),
    samples[0],
    samples.at(-1),
  ]).toEqual(expected);
});

it('takes the heart-rate slot length from the header', async () => {
  const samples = await replay(createHeartRateExchange(JULY_2), [
    encodeCommand(0x15, 0, 2, 30),
    encodeCommand(0x15, 1, 0x00, 0xaa, 0x45, 0x6a, 0, 61),
  ]);

  expect(samples).toEqual([{minute: 30, value: 61}]);
});

it('refuses a heart-rate day that lacks a frame', async () => {
  const frames = captures.heartRateToday.filter((_, index) => index !== 5);

  await expect(replay(createHeartRateExchange(JULY_2), frames)).rejects.toThrow(
    'lacks a frame',
  );
});

it('refuses a heart-rate response for another day', async () => {
  const response = replay(
    createHeartRateExchange(JULY_2 - 1),
    captures.heartRateToday,
  );

  await expect(response).rejects.toThrow('is not on day');
});

it('decodes the values of an HRV day', async () => {
  const [day] = await replay(createHrvExchange(0), captures.hrvToday);

  expect(getValues(day!.samples)).toEqual([
    30, 43, 49, 45, 42, 31, 50, 32, 36, 44, 36, 37, 38, 38, 39,
  ]);
});

// Each expected day is [daysAgo, sample count, first minute, first value, last minute, last value].
it.each([
  ['hrvYesterday', createHrvExchange(1), [[1, 24, 0, 49, 1380, 49]]],
  [
    'hrvMultiDay',
    createHrvExchange(0),
    [
      [0, 8, 0, 43, 420, 49],
      [1, 14, 600, 45, 1380, 37],
      [2, 14, 0, 37, 780, 49],
      [3, 8, 960, 31, 1380, 31],
    ],
  ],
  ['spo2OneDay', SPO2_EXCHANGE, [[0, 14, 0, 98, 780, 97]]],
  [
    'spo2Fragmented',
    SPO2_EXCHANGE,
    [
      [2, 13, 0, 99, 720, 99],
      [1, 14, 600, 99, 1380, 99],
      [0, 12, 0, 99, 660, 99],
    ],
  ],
  [
    'temperature',
    createTemperatureExchange(6),
    [
      [1, 6, 1050, 35.9, 1410, 36.6],
      [0, 18, 0, 36.6, 660, 36.5],
    ],
  ],
] as const)('decodes %s', async (name, exchange, expectedDays) => {
  const days = await replay(exchange, captures[name]);

  expect(
    days.map(({daysAgo, samples}) => [
      daysAgo,
      samples.length,
      ...[samples[0]!, samples.at(-1)!].flatMap(({minute, value}) => [
        minute,
        value,
      ]),
    ]),
  ).toEqual(expectedDays);
});

it('decodes several temperature blocks in one payload, the last one short', async () => {
  const payload = [1, 30, ...Array(47).fill(0), 165, 0, 30, 0, 170];

  const days = await replay(createTemperatureExchange(6), [
    encodeBulkFrame(0x25, payload),
  ]);

  expect(days).toEqual([
    {daysAgo: 1, samples: [{minute: 1410, value: 36.5}]},
    {daysAgo: 0, samples: [{minute: 30, value: 37}]},
  ]);
});

it.each([
  ['sleepAcrossMidnight', [[0, -97, 542, 22, [369, 177, 64, 29]]]],
  ['sleepAfterMidnight', [[1, 157, 714, 24, [369, 101, 81, 6]]]],
  [
    'sleepTwoRecords',
    [
      [1, -90, 390, 4, [250, 90, 110, 30]],
      [0, 30, 420, 3, [240, 90, 60, 0]],
    ],
  ],
] as const)('decodes %s', async (name, expectedRecords) => {
  const records = await replay(SLEEP_EXCHANGE, captures[name]);

  expect(records.map(summarizeSleep)).toEqual(expectedRecords);
});

it('keeps the time of a sleep segment without a stage', async () => {
  const payload = [1, 0, 10, 0, 0, 90, 0, 0, 30, 3, 0, 2, 60];

  const [record] = await replay(SLEEP_EXCHANGE, [
    encodeBulkFrame(0x27, payload),
  ]);

  expect(record?.segments).toEqual([
    {stage: 'unknown', minutes: 30},
    {stage: 'light', minutes: 60},
  ]);
});

it('decodes the workout stream, and discards its paused frame', () => {
  const values = captures.workout.map(hex => parseLiveHeartRate(parseHex(hex)));

  expect(values.filter(value => value !== null)).toEqual([0, 62, 62, 62, 58]);
});

it.each([
  ['69 01 00 4e 00 00 00 00 00 00 00 00 00 00 00 b8', 78],
  ['69 01 01 00 00 00 00 00 00 00 00 00 00 00 00 6b', 0],
])('decodes the single measurement %s', (hex, expectedBpm) => {
  expect(parseLiveHeartRate(parseHex(hex))).toBe(expectedBpm);
});

describe('any notifications', () => {
  // Small values make plausible indexes, counts and lengths likely.
  const byte = fc.oneof(fc.nat(5), fc.nat(255));

  it.each<[string, Exchange<unknown>]>([
    ['heart-rate', createHeartRateExchange(0)],
    ['HRV', createHrvExchange(0)],
    ['SpO2', SPO2_EXCHANGE],
    ['temperature', createTemperatureExchange(6)],
    ['sleep', SLEEP_EXCHANGE],
    ['battery', BATTERY_EXCHANGE],
  ])(
    'end a %s request with a result or a protocol error',
    async (_, exchange) => {
      const [opcode, dataType] = exchange.request;
      const validFrame =
        opcode === BULK_MAGIC
          ? fc
              .array(byte, {maxLength: 120, size: 'max'})
              .map(payload => encodeBulkFrame(dataType!, payload))
          : fc
              .array(byte, {maxLength: 14})
              .map(payload => encodeCommand(opcode!, ...payload));
      const notifications = fc.array(
        fc.oneof(validFrame, fc.uint8Array({maxLength: 30})),
      );

      await fc.assert(
        fc.asyncProperty(notifications, async values => {
          await replay(exchange, values).catch(error =>
            expect(error).toBeInstanceOf(RingProtocolError),
          );
        }),
        {seed: 1, numRuns: 150},
      );
    },
  );
});
