import type {CharacteristicAddress} from '../platform/bluetooth';

/** Expands a 16-bit UUID of the Bluetooth SIG, such as `180d`. */
export function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

export function createStandardAddress(
  shortServiceUuid: string,
  shortCharacteristicUuid: string,
): CharacteristicAddress {
  return {
    serviceUuid: expandUuid(shortServiceUuid),
    characteristicUuid: expandUuid(shortCharacteristicUuid),
  };
}

export const BATTERY_LEVEL = createStandardAddress('180f', '2a19');
export const FIRMWARE_REVISION = createStandardAddress('180a', '2a26');

/** Its getters throw a RangeError past the end of `bytes`. */
export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function parseBatteryLevel([percent]: Uint8Array): number | null {
  return percent !== undefined && percent <= 100 ? percent : null;
}
