import {fromByteArray, toByteArray} from 'base64-js';
import {BleErrorCode, type Device} from 'react-native-ble-plx';
import type {BleConnection, CharacteristicAddress} from '../../bluetooth';

/** A subscription ends with one of these in normal use. */
const SUBSCRIPTION_END_CODES = [
  BleErrorCode.OperationCancelled,
  BleErrorCode.DeviceDisconnected,
];

function formatAddress(address: CharacteristicAddress): string {
  return `${address.serviceUuid}/${address.characteristicUuid}`;
}

async function discoverAddresses(device: Device): Promise<Set<string>> {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const characteristics = await Promise.all(
    services.map(service => service.characteristics()),
  );
  return new Set(
    characteristics
      .flat()
      .map(({serviceUUID, uuid}) =>
        formatAddress({serviceUuid: serviceUUID, characteristicUuid: uuid}),
      ),
  );
}

export async function createConnection(device: Device): Promise<BleConnection> {
  const addresses = await discoverAddresses(device);

  async function disconnect(): Promise<void> {
    // The library rejects when the device is already disconnected.
    await device.cancelConnection().catch(() => {});
  }

  return {
    hasCharacteristic: address => addresses.has(formatAddress(address)),
    async read({serviceUuid, characteristicUuid}) {
      const {value} = await device.readCharacteristicForService(
        serviceUuid,
        characteristicUuid,
      );
      return toByteArray(value ?? '');
    },
    async write({serviceUuid, characteristicUuid}, bytes, {withResponse}) {
      const method = withResponse
        ? 'writeCharacteristicWithResponseForService'
        : 'writeCharacteristicWithoutResponseForService';
      await device[method](
        serviceUuid,
        characteristicUuid,
        fromByteArray(bytes),
      );
    },
    subscribe({serviceUuid, characteristicUuid}, onValue) {
      const subscription = device.monitorCharacteristicForService(
        serviceUuid,
        characteristicUuid,
        (error, characteristic) => {
          if (characteristic?.value) {
            onValue(toByteArray(characteristic.value));
          } else if (
            error !== null &&
            !SUBSCRIPTION_END_CODES.includes(error.errorCode)
          ) {
            // No more values will arrive; disconnecting lets the driver reconnect.
            void disconnect();
          }
        },
      );
      return () => subscription.remove();
    },
    onDisconnect(listener) {
      const subscription = device.onDisconnected(() => listener());
      return () => subscription.remove();
    },
    disconnect,
  };
}
