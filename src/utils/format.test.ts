import {
  formatDay,
  formatDuration,
  formatNumber,
  formatQuantity,
  formatSigned,
  formatTimer,
} from './format';

describe('formatNumber', () => {
  it('groups thousands', () => {
    expect(formatNumber(1340)).toBe('1,340');
  });

  it('drops the sign of a value that rounds to zero', () => {
    expect(formatNumber(-0.2)).toBe('0');
  });

  it('shows a dash for a missing value', () => {
    expect(formatNumber(null)).toBe('–');
  });
});

it.each([
  [3, '+3'],
  [-9, '−9'],
  [0.2, '0'],
])('formatSigned formats %s as %s', (value, expected) => {
  expect(formatSigned(value)).toBe(expected);
});

it.each([
  [16093.44, 'distance', 'imperial', '10.0 mi'],
  [304.8, 'elevation', 'imperial', '1,000 ft'],
  [10, 'speed', 'metric', '36.0 km/h'],
] as const)(
  'formatQuantity converts %s (%s, %s)',
  (value, dimension, units, expected) => {
    expect(formatQuantity(value, dimension, units)).toBe(expected);
  },
);

it.each([
  [59.9, '0:59'],
  [3723, '1:02:03'],
])('formatTimer formats %s s as %s', (durationS, expected) => {
  expect(formatTimer(durationS)).toBe(expected);
});

it.each([
  [30, '30 s'],
  [3120, '52 min'],
  [7190, '2h'],
  [27720, '7h 42m'],
])('formatDuration formats %s s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

it.each([
  [new Date(2027, 0, 11, 23, 50), 'Yesterday'],
  [new Date(2027, 0, 5), 'Tue 5 Jan'],
  [new Date(2024, 0, 5), '5 Jan 2024'],
])('formatDay formats %s as %s', (date, expected) => {
  expect(formatDay(date, new Date(2027, 0, 12, 0, 10))).toBe(expected);
});
