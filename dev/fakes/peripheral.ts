import type {
  Advertisement,
  CharacteristicAddress,
} from '../../src/platform/bluetooth';

/** The peripheral's end of one connection. */
export interface PeripheralLink {
  /** Delivers `bytes` to the subscribers of `address`. */
  notify(address: CharacteristicAddress, bytes: Uint8Array): void;
  disconnect(): void;
}

/** A peripheral's handlers for one connection. A handler that throws rejects the app's call. */
export interface PeripheralSession {
  onRead?(address: CharacteristicAddress): Uint8Array;
  onWrite?(address: CharacteristicAddress, bytes: Uint8Array): void;
  onDisconnect?(): void;
}

/** A simulated device. It exchanges only bytes with the app's drivers. */
export interface SimulatedPeripheral {
  advertisement: Advertisement;
  characteristics: CharacteristicAddress[];
  acceptConnection(link: PeripheralLink): PeripheralSession;
}
