import {formatDecimalInput, parseDecimal} from './numberInput';

it.each([
  ['1,51', 1.51],
  ['1.51', 1.51],
  [' 72 ', 72],
  [',5', 0.5],
  ['', NaN],
  ['1,2,3', NaN],
  ['1e2', NaN],
  ['72 kg', NaN],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it('formats without trailing zeros', () => {
  expect(formatDecimalInput(233.00000001)).toBe('233');
});
