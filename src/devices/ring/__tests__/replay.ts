import {createFakeBluetooth} from '../../../../dev/fakes/bluetooth';
import {parseHex} from '../../__tests__/hex';
import {type Exchange, openRingChannel} from '../channel';
import {BULK_MAGIC, RING_ADDRESSES} from '../frames';

/** The day number of the captured heart-rate history. */
export const JULY_2 = Date.UTC(2026, 6, 2) / 86_400_000;

/** Runs `exchange` on the real channel, against a ring that answers with `notifications`. Needs Jest's fake timers. */
export async function replayExchange<Result>(
  exchange: Exchange<Result>,
  notifications: (string | Uint8Array)[],
) {
  const {bulkResponse, commandResponse} = RING_ADDRESSES;
  const address =
    exchange.request[0] === BULK_MAGIC ? bulkResponse : commandResponse;
  const bluetooth = createFakeBluetooth();
  bluetooth.addPeripheral({
    advertisement: {
      bleId: 'ring',
      name: null,
      rssi: null,
      serviceUuids: [],
      manufacturerData: null,
    },
    characteristics: Object.values(RING_ADDRESSES),
    acceptConnection: link => ({
      onWrite: () =>
        notifications.forEach(value =>
          link.notify(
            address,
            typeof value === 'string' ? parseHex(value) : value,
          ),
        ),
    }),
  });
  const channel = openRingChannel(
    await bluetooth.connect('ring', {timeoutMs: 0}),
  );
  const [result] = await Promise.all([
    channel.request(exchange),
    jest.runAllTimersAsync(),
  ]);
  return result;
}
