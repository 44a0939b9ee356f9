import {BATTERY_LEVEL, expandUuid} from '../../../src/devices/gatt';
import {FLARE_MODE_ADDRESS} from '../../../src/devices/lights/flare';
import type {SimulatedPeripheral} from '../../fakes/peripheral';

const MODE_BYTES = [0x00, 0x01, 0x05, 0x07, 0x08, 0x3f];

export interface FlareSimulator extends SimulatedPeripheral {
  state: {modeByte: number; batteryPercent: number};
}

/** A Bontrager Flare RT, switched off. */
export function createFlareSimulator(bleId = 'flare-1'): FlareSimulator {
  const state = {modeByte: 0x00, batteryPercent: 75};
  return {
    state,
    advertisement: {
      bleId,
      name: 'Flare RT',
      rssi: -58,
      serviceUuids: [
        expandUuid('180a'),
        expandUuid('180f'),
        '71262000-3692-ae93-e711-472ba41689c9',
      ],
      manufacturerData: null,
    },
    characteristics: [FLARE_MODE_ADDRESS, BATTERY_LEVEL],
    acceptConnection: () => ({
      onRead: ({serviceUuid}) =>
        Uint8Array.of(
          serviceUuid === BATTERY_LEVEL.serviceUuid
            ? state.batteryPercent
            : state.modeByte,
        ),
      onWrite(_, [byte]) {
        state.modeByte =
          MODE_BYTES.find(modeByte => modeByte === byte) ?? state.modeByte;
      },
    }),
  };
}
