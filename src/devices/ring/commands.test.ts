import {parseHex} from '../__tests__/hex';
import {JULY_2, replayExchange} from './__tests__/replay';
import type {Exchange} from './channel';
import {
  BATTERY_EXCHANGE,
  createEnableExchange,
  createReadSettingExchange,
  createSetTimeExchange,
  parseBatteryEvent,
} from './commands';
import {encodeCommand} from './frames';
import {
  createHeartRateExchange,
  createHrvExchange,
  createTemperatureExchange,
  SPO2_EXCHANGE,
} from './histories';
import {SLEEP_EXCHANGE} from './sleepHistory';

beforeEach(() => void jest.useFakeTimers());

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
    '16 01 02 0a 05 00 00 00 00 00 00 00 00 00 00 28',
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
  expect(await replayExchange(exchange, [hex])).toEqual(expected);
});

it('ignores unsolicited frames before a response', async () => {
  const battery = await replayExchange(BATTERY_EXCHANGE, [
    '2f f4 00 00 00 00 00 00 00 00 00 00 00 00 00 23',
    '73 27 a6 00 00 00 00 00 00 00 00 00 00 00 00 40',
    encodeCommand(0x6a, 1),
    '03 40 00 00 00 00 00 00 00 00 00 00 00 00 00 43',
  ]);

  expect(battery?.percent).toBe(64);
});

it('decodes a battery event', () => {
  const frame = parseHex('73 0c 2b 01 00 00 00 00 00 00 00 00 00 00 00 ab');

  expect(parseBatteryEvent(frame)).toEqual({percent: 43, isCharging: true});
});
