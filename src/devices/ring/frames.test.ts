import {parseHex} from '../__tests__/hex';
import {JULY_2} from './__tests__/replay';
import {
  BATTERY_EXCHANGE,
  createEnableExchange,
  createSetTimeExchange,
} from './commands';
import {calculateCrc} from './frames';
import {
  createHeartRateExchange,
  createHrvExchange,
  createTemperatureExchange,
  SPO2_EXCHANGE,
} from './histories';
import {SLEEP_EXCHANGE} from './sleepHistory';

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
