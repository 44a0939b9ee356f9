import type {
  Advertisement,
  BleConnection,
  BleTransport,
  BluetoothState,
} from '../../src/platform/bluetooth';
import {openConnection} from './bleConnection';
import {createEmitter} from '../../src/utils/emitter';
import type {SimulatedPeripheral} from './peripheral';

export interface FakeBluetooth extends BleTransport {
  getState(): BluetoothState;
  /** Any state but `on` drops every connection. */
  setState(state: BluetoothState): void;
  /** Brings `peripheral` into range. */
  addPeripheral(peripheral: SimulatedPeripheral): void;
  /** Takes the peripheral out of range, which drops its connection. */
  removePeripheral(bleId: string): void;
  isConnected(bleId: string): boolean;
}

export function createFakeBluetooth(): FakeBluetooth {
  const peripherals = new Map<string, SimulatedPeripheral>();
  const connections = new Map<string, BleConnection>();
  const stateChanges = createEmitter<BluetoothState>();
  const advertisements = createEmitter<Advertisement>();
  let state: BluetoothState = 'on';

  function advertise({advertisement}: SimulatedPeripheral): void {
    if (state === 'on' && !connections.has(advertisement.bleId)) {
      advertisements.emit(advertisement);
    }
  }

  return {
    watchState(listener) {
      listener(state);
      return stateChanges.subscribe(listener);
    },
    scan(onAdvertisement, onError) {
      void Promise.resolve().then(() => {
        if (state === 'on') {
          peripherals.forEach(advertise);
        } else {
          onError(new Error(`Cannot scan: Bluetooth state is ${state}`));
        }
      });
      return advertisements.subscribe(onAdvertisement);
    },
    async connect(bleId) {
      const peripheral = peripherals.get(bleId);
      if (state !== 'on') {
        throw new Error(`Cannot connect: Bluetooth state is ${state}`);
      }
      if (peripheral === undefined) {
        throw new Error(`Connection to peripheral ${bleId} timed out`);
      }
      if (connections.has(bleId)) {
        throw new Error(`Peripheral ${bleId} is already connected`);
      }
      const connection = openConnection(peripheral);
      connections.set(bleId, connection);
      connection.onDisconnect(() => connections.delete(bleId));
      return connection;
    },
    getState: () => state,
    setState(nextState) {
      state = nextState;
      if (state !== 'on') {
        connections.forEach(connection => void connection.disconnect());
      }
      stateChanges.emit(state);
    },
    addPeripheral(peripheral) {
      peripherals.set(peripheral.advertisement.bleId, peripheral);
      advertise(peripheral);
    },
    removePeripheral(bleId) {
      peripherals.delete(bleId);
      void connections.get(bleId)?.disconnect();
    },
    isConnected: bleId => connections.has(bleId),
  };
}
