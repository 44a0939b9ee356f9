import {getDayPeriod} from './daylight';

const VADUZ = {lat: 47.14, lon: 9.52};
const TROMSO = {lat: 69.65, lon: 18.96};
const EQUATOR = {lat: 0, lon: 0};

it.each([
  ['2027-06-21T17:00Z', VADUZ, 'day'],
  ['2027-12-21T17:00Z', VADUZ, 'night'],
  ['2027-12-21T11:00Z', TROMSO, 'night'],
  ['2027-06-21T12:00Z', null, 'night'],
])('at %s and %j it is %s', (time, position, expected) => {
  expect(getDayPeriod(Date.parse(time), position, null)).toBe(expected);
});

it.each(['day', 'night'] as const)(
  'stays %s between the two thresholds',
  period => {
    // At the equinox the sun's centre sets here at 18:07.5, at 1° in 4 minutes; refraction adds 0.2°.
    const timeMs = Date.parse('2027-03-20T17:54:15Z');

    expect(getDayPeriod(timeMs, EQUATOR, period)).toBe(period);
  },
);
