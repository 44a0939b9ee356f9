import type {
  Advertisement,
  BleConnection,
  CharacteristicAddress,
} from '../../platform/bluetooth';
import {connectFlareLight, FLARE_MODE_ADDRESS} from './flare';
import {REQUEST_ADDRESS} from './igpsport/channel';
import {connectIgpsportLight} from './igpsport/driver';
import type {
  DriverOptions,
  Light,
  LightDriver,
  LightModel,
  LightSetting,
} from './lightTypes';

export const LOW_BATTERY_PERCENT = 20;

export type DayPeriod = 'day' | 'night';

interface ModelDescription {
  productName: string;
  defaultName: string;
  /** A device without it is not this model. */
  controlAddress: CharacteristicAddress;
  /** What Ride Mode uses until the rider chooses a preset. */
  defaultSettings: Record<DayPeriod, LightSetting>;
  connect(
    connection: BleConnection,
    options: DriverOptions,
  ): Promise<LightDriver>;
}

export const LIGHT_MODELS: Record<LightModel, ModelDescription> = {
  modelA: {
    productName: 'iGPSPORT VS1200S',
    defaultName: 'Front light',
    controlAddress: REQUEST_ADDRESS,
    defaultSettings: {
      day: {mode: 'dayFlash', brightnessPct: null},
      night: {mode: 'medium', brightnessPct: null},
    },
    connect: connectIgpsportLight,
  },
  modelB: {
    productName: 'Bontrager Flare RT',
    defaultName: 'Rear light',
    controlAddress: FLARE_MODE_ADDRESS,
    defaultSettings: {
      day: {mode: 'flash', brightnessPct: 100},
      night: {mode: 'steady', brightnessPct: 50},
    },
    connect: connectFlareLight,
  },
};

export function identifyLight({
  name,
}: Pick<Advertisement, 'name'>): LightModel | null {
  // The VS1200S also advertises as "VS1200S_U", which is not its control endpoint.
  if (name?.startsWith('VS1200S') && !name.endsWith('_U')) {
    return 'modelA';
  }
  return name?.toLowerCase().includes('flare rt') ? 'modelB' : null;
}

export function getLightName({name, model}: Light): string {
  return name ?? LIGHT_MODELS[model].defaultName;
}

export function getPeriodSetting(
  light: Light,
  period: DayPeriod,
): LightSetting {
  const presetName = light[`${period}Preset`];
  return (
    light.presets.find(({name}) => name === presetName) ??
    LIGHT_MODELS[light.model].defaultSettings[period]
  );
}

export function isBatteryLow(
  batteryPercent: number | null | undefined,
): boolean {
  return (batteryPercent ?? 100) <= LOW_BATTERY_PERCENT;
}
