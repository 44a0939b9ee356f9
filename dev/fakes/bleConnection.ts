import type {
  BleConnection,
  CharacteristicAddress,
} from '../../src/platform/bluetooth';
import {createEmitter} from '../../src/utils/emitter';
import type {SimulatedPeripheral} from './peripheral';

function formatAddress(address: CharacteristicAddress): string {
  return `${address.serviceUuid}/${address.characteristicUuid}`;
}

export function openConnection(peripheral: SimulatedPeripheral): BleConnection {
  const {bleId} = peripheral.advertisement;
  const addresses = new Set(peripheral.characteristics.map(formatAddress));
  const notifications = createEmitter<{address: string; bytes: Uint8Array}>();
  const disconnections = createEmitter();
  let isConnected = true;

  const session = peripheral.acceptConnection({
    notify(address, bytes) {
      // A radio never delivers a response before the write that caused it returns.
      void Promise.resolve().then(() => {
        if (isConnected) {
          notifications.emit({address: formatAddress(address), bytes});
        }
      });
    },
    disconnect,
  });

  function disconnect(): void {
    if (isConnected) {
      isConnected = false;
      session.onDisconnect?.();
      disconnections.emit();
    }
  }

  function assertAccessible(address: CharacteristicAddress): void {
    if (!isConnected) {
      throw new Error(`Peripheral ${bleId} is not connected`);
    }
    if (!addresses.has(formatAddress(address))) {
      throw new Error(
        `Peripheral ${bleId} has no characteristic ${formatAddress(address)}`,
      );
    }
  }

  return {
    hasCharacteristic: address => addresses.has(formatAddress(address)),
    async read(address) {
      assertAccessible(address);
      if (session.onRead === undefined) {
        throw new Error(`Peripheral ${bleId} does not support reads`);
      }
      return session.onRead(address);
    },
    async write(address, bytes) {
      assertAccessible(address);
      if (session.onWrite === undefined) {
        throw new Error(`Peripheral ${bleId} does not support writes`);
      }
      session.onWrite(address, bytes);
    },
    subscribe: (address, onValue) =>
      notifications.subscribe(notification => {
        if (notification.address === formatAddress(address)) {
          onValue(notification.bytes);
        }
      }),
    onDisconnect: disconnections.subscribe,
    disconnect: async () => disconnect(),
  };
}
