import type {Advertisement, BleConnection} from '../../platform/bluetooth';
import {FIRMWARE_REVISION} from '../gatt';
import {UnsupportedDeviceError} from '../link';
import type {RingChannel} from './channel';
import {
  createEnableExchange,
  createReadSettingExchange,
  type Measurement,
} from './commands';
import {RING_ADDRESSES, RingProtocolError} from './frames';

/** The rings do not advertise their services. */
const RING_NAME_PATTERN = /^(COLMI|R\d\d[A-Z]?_)/i;

export function isRingAdvertisement({name}: Advertisement): boolean {
  return RING_NAME_PATTERN.test(name ?? '');
}

/** Rings with the same model numbers are also sold with unrelated protocols. */
export function requireRingServices(connection: BleConnection): void {
  for (const [role, address] of Object.entries(RING_ADDRESSES)) {
    if (!connection.hasCharacteristic(address)) {
      throw new UnsupportedDeviceError(`Ring has no ${role} characteristic`);
    }
  }
}

export async function readFirmware(
  connection: BleConnection,
): Promise<string | null> {
  if (!connection.hasCharacteristic(FIRMWARE_REVISION)) {
    return null;
  }
  const bytes = await connection.read(FIRMWARE_REVISION);
  return String.fromCharCode(...bytes.filter(byte => byte !== 0));
}

/** A new ring measures nothing, and some firmware resets a setting at midnight. */
export async function enableMeasurement(
  channel: RingChannel,
  measurement: Measurement,
): Promise<void> {
  const readExchange = createReadSettingExchange(measurement);
  if (await channel.request(readExchange)) {
    return;
  }
  await channel.request(createEnableExchange(measurement));
  if (!(await channel.request(readExchange))) {
    throw new RingProtocolError(`Ring did not enable ${measurement}`);
  }
}
