import type {BleConnection} from '../../platform/bluetooth';
import type {Clock} from '../../platform/clock';
import type {PairedRing} from '../devicesSlice';
import {openRingChannel, type RingChannel} from './channel';
import {
  BATTERY_EXCHANGE,
  createSetTimeExchange,
  parseBatteryEvent,
  type RingCapabilities,
} from './commands';
import {convertToRingTime} from './ringClock';
import {readFirmware} from './setup';

/** One connection to the ring, ready for requests. */
export interface RingSession {
  channel: RingChannel;
  capabilities: RingCapabilities;
}

/** Sets the ring's clock, and reports its details and later battery events to `updateRing`. */
export async function startRingSession(
  connection: BleConnection,
  ring: PairedRing,
  clock: Clock,
  updateRing: (changes: Partial<PairedRing>) => void,
): Promise<RingSession> {
  const channel = openRingChannel(connection);
  channel.onFrame(frame => {
    const battery = parseBatteryEvent(frame);
    if (battery !== null) {
      updateRing({battery});
    }
  });
  // This read also lets both subscriptions complete before the first write.
  const firmware = await readFirmware(connection);
  const capabilities = await channel.request(
    createSetTimeExchange(convertToRingTime(clock.getTimeMs(), ring.clock)),
  );
  const battery = await channel.request(BATTERY_EXCHANGE).catch(() => null);
  updateRing({firmware, capabilities, battery});
  return {channel, capabilities};
}
