import fc from 'fast-check';
import {parseHex} from '../__tests__/hex';
import {parseBatteryLevel} from '../gatt';
import {
  parseMeasurement,
  SENSOR_PROFILES,
  type SensorProfile,
} from './measurements';
import {createProfileDecoder} from './profileDecoder';

const CRANK = {count: 25_419, eventTime: 32_662};
const WHEEL_FIRST = '03 a2 5e 01 00 6d 0e 4b 63 96 7f';
const WHEEL_SECOND = '03 a4 5e 01 00 d7 12 4b 63 96 7f';
const POWER_FIRST = '30 00 88 00 a2 5e 01 00 af 1d 4b 63 96 7f';
const POWER_SECOND = '30 00 8c 00 a4 5e 01 00 83 26 4b 63 96 7f';
const BEFORE_ROLLOVER = '02 ff ff 00 fe';
const AFTER_ROLLOVER = '02 01 00 55 03';

/** Delivers one value a second, and returns the readings `delayMs` after the last. */
function decode(profile: SensorProfile, values: string[], delayMs = 0) {
  const decoder = createProfileDecoder(profile, () => 2.105);
  values.forEach((hex, index) =>
    decoder.addNotification(parseHex(hex), index * 1000),
  );
  return decoder.getReadings((values.length - 1) * 1000 + delayMs);
}

it.each<[SensorProfile, string, object | null]>([
  ['heartRate', '00 2a', {bpm: 42}],
  ['heartRate', '01 01 01', {bpm: 257}],
  ['heartRate', '10 3e b1 03 de', {bpm: 62}],
  ['heartRate', '1e 96 2c 01 9a 01 95 01', {bpm: 150}],
  ['heartRate', '04 48', {bpm: null}],
  ['heartRate', '01 48', null],
  [
    'speedCadence',
    WHEEL_FIRST,
    {wheel: {count: 89_762, eventTime: 3693}, crank: CRANK},
  ],
  [
    'speedCadence',
    WHEEL_SECOND,
    {wheel: {count: 89_764, eventTime: 4823}, crank: CRANK},
  ],
  [
    'speedCadence',
    BEFORE_ROLLOVER,
    {crank: {count: 65_535, eventTime: 65_024}},
  ],
  ['speedCadence', AFTER_ROLLOVER, {crank: {count: 1, eventTime: 853}}],
  [
    'power',
    POWER_FIRST,
    {powerW: 136, wheel: {count: 89_762, eventTime: 7599}, crank: CRANK},
  ],
  [
    'power',
    POWER_SECOND,
    {powerW: 140, wheel: {count: 89_764, eventTime: 9859}, crank: CRANK},
  ],
  [
    'power',
    '2c 00 00 00 9f 00 0c 00 e5 42',
    {powerW: 0, crank: {count: 12, eventTime: 17_125}},
  ],
  [
    'power',
    '23 00 fa 00 64 10 00 00 08',
    {powerW: 250, crank: {count: 16, eventTime: 2048}},
  ],
  ['power', '00 00 fb ff', {powerW: -5}],
  ['power', '00 08 fa 00 01', null],
])('decodes the %s value %s', (profile, hex, expected) => {
  expect(parseMeasurement(profile, parseHex(hex))).toEqual(expected);
});

it.each([
  ['4b', 75],
  ['65', null],
])('decodes the battery level %s', (hex, expected) => {
  expect(parseBatteryLevel(parseHex(hex))).toBe(expected);
});

it.each<[SensorProfile, string[]]>([
  ['speedCadence', [WHEEL_FIRST, WHEEL_SECOND]],
  ['power', [POWER_FIRST, POWER_SECOND]],
])('calculates wheel speed at the resolution of %s', (profile, values) => {
  expect(decode(profile, values).wheelSpeedMs).toBeCloseTo(3.815, 3);
});

it.each<[string, string[], number | null]>([
  ['is unknown after the first notification', [BEFORE_ROLLOVER], null],
  [
    'survives a rollover of both counters',
    [BEFORE_ROLLOVER, AFTER_ROLLOVER],
    90,
  ],
  [
    'is kept between revolutions',
    [BEFORE_ROLLOVER, ...Array(3).fill(AFTER_ROLLOVER)],
    90,
  ],
  [
    'is 0 after 3 s of coasting',
    [BEFORE_ROLLOVER, ...Array(4).fill(AFTER_ROLLOVER)],
    0,
  ],
  [
    'ignores a new event time without a revolution',
    [BEFORE_ROLLOVER, '02 ff ff 00 ff', AFTER_ROLLOVER],
    90,
  ],
  [
    'is unknown after a counter reset',
    ['02 10 27 00 00', '02 00 00 00 04'],
    null,
  ],
  [
    'is unknown for revolutions in no time',
    ['02 01 00 00 04', '02 02 00 00 04'],
    null,
  ],
  [
    'is unknown after a stop of over 30 s',
    [...Array(31).fill(BEFORE_ROLLOVER), AFTER_ROLLOVER],
    null,
  ],
])('cadence %s', (_, values, expectedRpm) => {
  expect(decode('speedCadence', values).cadence).toBe(expectedRpm);
});

it('discards the speed of a wheel that turns backwards', () => {
  expect(
    decode('speedCadence', [WHEEL_SECOND, WHEEL_FIRST]).wheelSpeedMs,
  ).toBeNull();
});

it('reports no speed from a wheel that has never turned', () => {
  expect(
    decode('speedCadence', Array(5).fill(WHEEL_FIRST)).wheelSpeedMs,
  ).toBeNull();
});

it('reports negative power as 0', () => {
  expect(decode('power', ['00 00 fb ff']).powerW).toBe(0);
});

it('reports a value as unavailable after 5 s of silence', () => {
  expect(decode('power', [POWER_FIRST], 5000).powerW).toBeNull();
});

it.each(SENSOR_PROFILES)(
  'keeps %s readings in range for any notifications',
  profile => {
    fc.assert(
      fc.property(
        fc.array(fc.uint8Array({maxLength: 24, size: 'max'})),
        values => {
          const decoder = createProfileDecoder(profile, () => 2.105);
          values.forEach((bytes, index) =>
            decoder.addNotification(bytes, index * 1000),
          );
          const {hr, cadence, powerW, wheelSpeedMs} = decoder.getReadings(
            values.length * 1000,
          );
          const isInRange = (value: number | null, max: number) =>
            value === null || (value >= 0 && value <= max);
          return (
            isInRange(hr, 300) &&
            isInRange(cadence, 250) &&
            isInRange(powerW, 32_767) &&
            isInRange(wheelSpeedMs, 40)
          );
        },
      ),
      {seed: 1, numRuns: 1000},
    );
  },
);
