import type {
  BleConnection,
  CharacteristicAddress,
} from '../../platform/bluetooth';
import {BATTERY_LEVEL, parseBatteryLevel} from '../gatt';
import type {
  DriverOptions,
  LightDriver,
  LightReadings,
  LightSetting,
} from './lightTypes';

export const FLARE_MODE_ADDRESS: CharacteristicAddress = {
  serviceUuid: '71261000-3692-ae93-e711-472ba41689c9',
  characteristicUuid: '71261001-3692-ae93-e711-472ba41689c9',
};
const OFF_BYTE = 0x00;

/** Each level stands for the percentages up to its `brightnessPct`. */
export const FLARE_LEVELS = [
  {
    byte: 0x05,
    mode: 'steady',
    brightnessPct: 50,
    name: 'Night steady',
    lumens: 5,
  },
  {
    byte: 0x01,
    mode: 'steady',
    brightnessPct: 100,
    name: 'Day steady',
    lumens: 25,
  },
  {
    byte: 0x3f,
    mode: 'flash',
    brightnessPct: 33,
    name: 'Night flash',
    lumens: 5,
  },
  {
    byte: 0x08,
    mode: 'flash',
    brightnessPct: 66,
    name: 'All-day flash',
    lumens: 45,
  },
  {
    byte: 0x07,
    mode: 'flash',
    brightnessPct: 100,
    name: 'Day flash',
    lumens: 90,
  },
] as const;

export function getFlareLevel({
  mode,
  brightnessPct,
}: LightSetting): (typeof FLARE_LEVELS)[number] {
  const level = FLARE_LEVELS.find(
    candidate =>
      candidate.mode === mode &&
      (brightnessPct ?? 100) <= candidate.brightnessPct,
  );
  if (level === undefined) {
    throw new Error(
      `The Flare RT has no level for mode ${mode} at ${brightnessPct} %`,
    );
  }
  return level;
}

function decodeSetting([modeByte]: Uint8Array): LightReadings['setting'] {
  const level = FLARE_LEVELS.find(({byte}) => byte === modeByte);
  if (level === undefined) {
    return modeByte === OFF_BYTE ? 'off' : 'unknown';
  }
  return {mode: level.mode, brightnessPct: level.brightnessPct};
}

/** The Bontrager Flare RT. It is polled, because not every unit notifies of a button press. */
export async function connectFlareLight(
  connection: BleConnection,
  {onChange}: DriverOptions,
): Promise<LightDriver> {
  async function refresh(): Promise<void> {
    onChange({
      setting: decodeSetting(await connection.read(FLARE_MODE_ADDRESS)),
      batteryPercent: parseBatteryLevel(await connection.read(BATTERY_LEVEL)),
    });
  }

  onChange({modes: ['steady', 'flash']});
  await refresh();
  return {
    refresh,
    async apply(setting) {
      const byte = setting === 'off' ? OFF_BYTE : getFlareLevel(setting).byte;
      await connection.write(FLARE_MODE_ADDRESS, Uint8Array.of(byte), {
        withResponse: true,
      });
      await refresh();
    },
  };
}
