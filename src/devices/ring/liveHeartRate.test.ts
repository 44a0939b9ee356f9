import {parseHex} from '../__tests__/hex';
import captures from './__tests__/captures.json';
import {parseLiveHeartRate} from './liveHeartRate';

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
