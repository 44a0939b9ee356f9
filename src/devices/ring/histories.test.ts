import captures from './__tests__/captures.json';
import {JULY_2, replayExchange} from './__tests__/replay';
import {encodeBulkFrame, encodeCommand} from './frames';
import {
  createHeartRateExchange,
  createHrvExchange,
  createTemperatureExchange,
  type Sample,
  SPO2_EXCHANGE,
} from './histories';

beforeEach(() => void jest.useFakeTimers());

function getValues(samples: Sample[]) {
  return samples.map(({value}) => value);
}

function sum(values: number[]) {
  return values.reduce((total, value) => total + value, 0);
}

it('decodes a heart-rate day', async () => {
  const samples = await replayExchange(
    createHeartRateExchange(JULY_2),
    captures.heartRateToday,
  );

  expect([
    samples.length,
    sum(getValues(samples)),
    samples[0],
    samples.at(-1),
  ]).toEqual([172, 10_552, {minute: 0, value: 63}, {minute: 855, value: 71}]);
});

it('counts heart-rate slots from midnight when the timestamp is later', async () => {
  // The timestamp is 2 July, 00:03:12.
  const samples = await replayExchange(createHeartRateExchange(JULY_2), [
    encodeCommand(0x15, 0, 2, 5),
    encodeCommand(0x15, 1, 0xc0, 0xaa, 0x45, 0x6a, 0, 0, 72),
  ]);

  expect(samples).toEqual([{minute: 10, value: 72}]);
});

it('takes the heart-rate slot length from the header', async () => {
  const samples = await replayExchange(createHeartRateExchange(JULY_2), [
    encodeCommand(0x15, 0, 2, 30),
    encodeCommand(0x15, 1, 0x00, 0xaa, 0x45, 0x6a, 0, 61),
  ]);

  expect(samples).toEqual([{minute: 30, value: 61}]);
});

it('refuses a heart-rate day that lacks a frame', async () => {
  const frames = captures.heartRateToday.filter((_, index) => index !== 5);

  await expect(
    replayExchange(createHeartRateExchange(JULY_2), frames),
  ).rejects.toThrow('lacks a frame');
});

it('refuses a heart-rate response for another day', async () => {
  const response = replayExchange(
    createHeartRateExchange(JULY_2 - 1),
    captures.heartRateToday,
  );

  await expect(response).rejects.toThrow('is not on day');
});

it('decodes the values of an HRV day', async () => {
  const [day] = await replayExchange(createHrvExchange(0), captures.hrvToday);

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
  ['temperature', createTemperatureExchange(6), [[0, 30, 0, 36.7, 870, 36.6]]],
] as const)('decodes %s', async (name, exchange, expectedDays) => {
  const days = await replayExchange(exchange, captures[name]);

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

it('decodes one temperature frame for each day', async () => {
  const createDay = (daysAgo: number, value: number) =>
    encodeBulkFrame(0x25, [daysAgo, 30, value, ...Array(47).fill(0)]);

  const days = await replayExchange(createTemperatureExchange(6), [
    createDay(1, 159),
    createDay(0, 166),
  ]);

  expect(days).toEqual([
    {daysAgo: 1, samples: [{minute: 0, value: 35.9}]},
    {daysAgo: 0, samples: [{minute: 0, value: 36.6}]},
  ]);
});

it('decodes several temperature blocks in one payload, the last one short', async () => {
  const payload = [1, 30, ...Array(47).fill(0), 165, 0, 30, 0, 170];

  const days = await replayExchange(createTemperatureExchange(6), [
    encodeBulkFrame(0x25, payload),
  ]);

  expect(days).toEqual([
    {daysAgo: 1, samples: [{minute: 1410, value: 36.5}]},
    {daysAgo: 0, samples: [{minute: 30, value: 37}]},
  ]);
});
