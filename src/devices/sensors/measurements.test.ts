import fc from 'fast-check';
import {parseHex} from '../__tests__/hex';
import {parseBatteryLevel} from '../gatt';
import {
  parseMeasurement,
  SENSOR_PROFILES,
  type SensorProfile,
} from './measurements';
import {createProfileDecoder} from './profileDecoder';

const CRANK = {count: 20_000, eventTime: 30_000};
const WHEEL_FIRST = '03 70 11 01 00 b8 0b 20 4e 30 75';
const WHEEL_SECOND = '03 72 11 01 00 b8 0f 20 4e 30 75';
const POWER_FIRST = '30 00 c8 00 70 11 01 00 70 17 20 4e 30 75';
const POWER_SECOND = '30 00 d2 00 72 11 01 00 70 1f 20 4e 30 75';
const BEFORE_ROLLOVER = '02 ff ff 00 fe';
const AFTER_ROLLOVER = '02 01 00 55 03';

/** Delivers one value a second, and returns the readings `delayMs` after the last. */
function decodeReadings(profile: SensorProfile, values: string[], delayMs = 0) {
  const decoder = createProfileDecoder(profile, () => 2.105);
  values.forEach((hex, index) =>
    decoder.addNotification(parseHex(hex), index * 1000),
  );
  return decoder.getReadings((values.length - 1) * 1000 + delayMs);
}

it.each<[SensorProfile, string, object | null]>([
  ['heartRate', '00 2a', {bpm: 42}],
  ['heartRate', '01 01 01', {bpm: 257}],
  ['heartRate', '10 3c 00 04 ff', {bpm: 60}],
  ['heartRate', '1e 96 2c 01 9a 01 95 01', {bpm: 150}],
  ['heartRate', '04 48', {bpm: null}],
  ['heartRate', '01 48', null],
  [
    'speedCadence',
    WHEEL_FIRST,
    {wheel: {count: 70_000, eventTime: 3000}, crank: CRANK},
  ],
  [
    'speedCadence',
    WHEEL_SECOND,
    {wheel: {count: 70_002, eventTime: 4024}, crank: CRANK},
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
    {powerW: 200, wheel: {count: 70_000, eventTime: 6000}, crank: CRANK},
  ],
  [
    'power',
    POWER_SECOND,
    {powerW: 210, wheel: {count: 70_002, eventTime: 8048}, crank: CRANK},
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
  // Two revolutions of 2.105 m in one second.
  expect(decodeReadings(profile, values).wheelSpeedMs).toBeCloseTo(4.21, 3);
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
  expect(decodeReadings('speedCadence', values).cadence).toBe(expectedRpm);
});

it('discards the speed of a wheel that turns backwards', () => {
  expect(
    decodeReadings('speedCadence', [WHEEL_SECOND, WHEEL_FIRST]).wheelSpeedMs,
  ).toBeNull();
});

it('reports no speed from a wheel that has never turned', () => {
  expect(
    decodeReadings('speedCadence', Array(5).fill(WHEEL_FIRST)).wheelSpeedMs,
  ).toBeNull();
});

it('reports negative power as 0', () => {
  expect(decodeReadings('power', ['00 00 fb ff']).powerW).toBe(0);
});

it('reports a value as unavailable after 5 s of silence', () => {
  expect(decodeReadings('power', [POWER_FIRST], 5000).powerW).toBeNull();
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
