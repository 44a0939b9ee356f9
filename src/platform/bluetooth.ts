import type {Unsubscribe} from './types';

export type BluetoothState = 'on' | 'off' | 'unauthorized' | 'unsupported';

/** UUIDs are 128-bit and lower case throughout. */
export interface Advertisement {
  /** A MAC address on Android and a per-phone UUID on iOS. */
  bleId: string;
  name: string | null;
  rssi: number | null;
  serviceUuids: string[];
  manufacturerData: Uint8Array | null;
}

export interface CharacteristicAddress {
  serviceUuid: string;
  characteristicUuid: string;
}

export interface BleConnection {
  hasCharacteristic(address: CharacteristicAddress): boolean;
  read(address: CharacteristicAddress): Promise<Uint8Array>;
  write(
    address: CharacteristicAddress,
    bytes: Uint8Array,
    options: {withResponse: boolean},
  ): Promise<void>;
  subscribe(
    address: CharacteristicAddress,
    onValue: (bytes: Uint8Array) => void,
  ): Unsubscribe;
  onDisconnect(listener: () => void): Unsubscribe;
  disconnect(): Promise<void>;
}

export interface BleTransport {
  /** Calls `listener` with the current state and after every change. */
  watchState(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Supports several concurrent scans. */
  scan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /** Connects and discovers services. Rejects after `timeoutMs`. */
  connect(bleId: string, options: {timeoutMs: number}): Promise<BleConnection>;
}
