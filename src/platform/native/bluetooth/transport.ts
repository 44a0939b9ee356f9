import {toByteArray} from 'base64-js';
import {
  BleManager,
  fullUUID,
  ScanMode,
  State,
  type Device,
} from 'react-native-ble-plx';
import type {
  Advertisement,
  BleConnection,
  BleTransport,
  BluetoothState,
} from '../../bluetooth';
import type {Unsubscribe} from '../../types';
import {shareSubscription} from '../shareSubscription';
import {createConnection} from './connection';

/** Android's default of 23 bytes truncates longer values; iOS negotiates by itself. */
const MTU_BYTES = 247;

/** `Unknown` and `Resetting` are transient and are not reported. */
const BLUETOOTH_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

let manager: BleManager | undefined;

/** Creating the manager shows the Bluetooth prompt on iOS, so it waits for the first use. */
function getManager(): BleManager {
  manager ??= new BleManager();
  return manager;
}

function watchState(listener: (state: BluetoothState) => void): Unsubscribe {
  const subscription = getManager().onStateChange(nativeState => {
    const state = BLUETOOTH_STATES[nativeState];
    if (state !== undefined) {
      listener(state);
    }
  }, true);
  return () => subscription.remove();
}

/** iOS rejects every operation until a new manager has reported its state. */
function waitForState(): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = watchState(() => {
      unsubscribe();
      resolve();
    });
  });
}

function convertDevice(device: Device): Advertisement {
  return {
    bleId: device.id,
    // iOS caches `name`; `localName` is what the device advertises now.
    name: device.localName ?? device.name,
    rssi: device.rssi,
    serviceUuids: (device.serviceUUIDs ?? []).map(fullUUID),
    manufacturerData: device.manufacturerData
      ? toByteArray(device.manufacturerData)
      : null,
  };
}

/** Scans whenever Bluetooth is on. */
function scan(
  onAdvertisement: (advertisement: Advertisement) => void,
  onError: (error: Error) => void,
): Unsubscribe {
  const stopScan = () => {
    // The library rejects when Bluetooth is off, which has ended the scan already.
    getManager()
      .stopDeviceScan()
      .catch(() => {});
  };
  const unsubscribe = watchState(state => {
    stopScan();
    if (state !== 'on') {
      onError(new Error(`Cannot scan: Bluetooth state is ${state}`));
      return;
    }
    getManager()
      .startDeviceScan(
        null,
        // Without duplicates, a scan that joins later misses the devices seen so far.
        {allowDuplicates: true, scanMode: ScanMode.LowLatency},
        (error, device) => {
          if (error !== null) {
            onError(error);
          } else if (device !== null) {
            onAdvertisement(convertDevice(device));
          }
        },
      )
      .catch(onError);
  });
  return () => {
    unsubscribe();
    stopScan();
  };
}

async function connect(
  bleId: string,
  {timeoutMs}: {timeoutMs: number},
): Promise<BleConnection> {
  // The library's own timeout does not cover service discovery.
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new Error(`Connection timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  try {
    await Promise.race([waitForState(), timeout]);
    return await Promise.race([
      getManager()
        .connectToDevice(bleId, {requestMTU: MTU_BYTES})
        .then(createConnection),
      timeout,
    ]);
  } catch (error) {
    // The library rejects when there is no connection attempt left to cancel.
    getManager()
      .cancelDeviceConnection(bleId)
      .catch(() => {});
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

export const bluetooth: BleTransport = {
  watchState,
  scan: shareSubscription(scan),
  connect,
};
