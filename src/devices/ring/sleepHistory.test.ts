import captures from './__tests__/captures.json';
import {replayExchange} from './__tests__/replay';
import {encodeBulkFrame} from './frames';
import {SLEEP_EXCHANGE, type SleepRecord} from './sleepHistory';

beforeEach(() => void jest.useFakeTimers());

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

it.each([
  [
    'sleepAcrossMidnight',
    [
      [2, -72, 422, 25, [252, 124, 101, 17]],
      [0, -163, 273, 20, [237, 95, 83, 21]],
    ],
  ],
  ['sleepAfterMidnight', [[1, 157, 714, 24, [369, 101, 81, 6]]]],
] as const)('decodes %s', async (name, expectedRecords) => {
  const records = await replayExchange(SLEEP_EXCHANGE, captures[name]);

  expect(records.map(summarizeSleep)).toEqual(expectedRecords);
});

it('skips an empty frame of another type before the sleep records', async () => {
  const records = await replayExchange(SLEEP_EXCHANGE, [
    encodeBulkFrame(0x3e, [0]),
    'bc 27 1b 00 64 07 02 01 0c 46 05 86 01 02 fa 03 5a 04 6e 05 1e 00 0a 1e 00 a4 01 02 f0 03 5a 04 3c',
  ]);

  expect(records.map(summarizeSleep)).toEqual([
    [1, -90, 390, 4, [250, 90, 110, 30]],
    [0, 30, 420, 3, [240, 90, 60, 0]],
  ]);
});

it('keeps the time of a sleep segment without a stage', async () => {
  const payload = [1, 0, 10, 0, 0, 90, 0, 0, 30, 3, 0, 2, 60];

  const [record] = await replayExchange(SLEEP_EXCHANGE, [
    encodeBulkFrame(0x27, payload),
  ]);

  expect(record?.segments).toEqual([
    {stage: 'unknown', minutes: 30},
    {stage: 'light', minutes: 60},
  ]);
});
