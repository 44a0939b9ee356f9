import fc from 'fast-check';
import {replayExchange} from './__tests__/replay';
import type {Exchange} from './channel';
import {BATTERY_EXCHANGE} from './commands';
import {
  BULK_MAGIC,
  encodeBulkFrame,
  encodeCommand,
  RingProtocolError,
} from './frames';
import {
  createHeartRateExchange,
  createHrvExchange,
  createTemperatureExchange,
  SPO2_EXCHANGE,
} from './histories';
import {SLEEP_EXCHANGE} from './sleepHistory';

beforeEach(() => void jest.useFakeTimers());

describe('any notifications', () => {
  // Small values make plausible indexes, counts and lengths likely.
  const byte = fc.oneof(fc.nat(5), fc.nat(255));

  it.each<[string, Exchange<unknown>]>([
    ['heart-rate', createHeartRateExchange(0)],
    ['HRV', createHrvExchange(0)],
    ['SpO2', SPO2_EXCHANGE],
    ['temperature', createTemperatureExchange(6)],
    ['sleep', SLEEP_EXCHANGE],
    ['battery', BATTERY_EXCHANGE],
  ])(
    'end a %s request with a result or a protocol error',
    async (_, exchange) => {
      const [opcode, dataType] = exchange.request;
      const validFrame =
        opcode === BULK_MAGIC
          ? fc
              .array(byte, {maxLength: 120, size: 'max'})
              .map(payload => encodeBulkFrame(dataType!, payload))
          : fc
              .array(byte, {maxLength: 14})
              .map(payload => encodeCommand(opcode!, ...payload));
      const notifications = fc.array(
        fc.oneof(validFrame, fc.uint8Array({maxLength: 30})),
      );

      await fc.assert(
        fc.asyncProperty(notifications, async values => {
          await replayExchange(exchange, values).catch(error =>
            expect(error).toBeInstanceOf(RingProtocolError),
          );
        }),
        {seed: 1, numRuns: 150},
      );
    },
  );
});
