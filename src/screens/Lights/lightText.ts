import type {IconName} from '../../components';
import {getFlareLevel} from '../../devices/lights/flare';
import type {
  LightMode,
  LightModel,
  LightReadings,
  LightSetting,
} from '../../devices/lights/lightTypes';

export const MODEL_ICONS: Record<LightModel, IconName> = {
  modelA: 'car-light-high',
  modelB: 'alarm-light-outline',
};

const MODES: Record<
  LightMode,
  {label: string; icon: IconName; intensity: number}
> = {
  high: {label: 'High', icon: 'car-light-high', intensity: 1},
  medium: {label: 'Medium', icon: 'car-light-dimmed', intensity: 0.55},
  dayFlash: {label: 'Day flash', icon: 'white-balance-sunny', intensity: 1},
  nightFlash: {label: 'Night flash', icon: 'weather-night', intensity: 0.35},
  steady: {label: 'Steady', icon: 'tune-variant', intensity: 1},
  flash: {label: 'Flash', icon: 'flash-outline', intensity: 1},
};

export function describeMode(mode: LightMode): {label: string; icon: IconName} {
  const {label, icon} = MODES[mode];
  return {label, icon};
}

export function formatSetting(
  model: LightModel,
  setting: LightReadings['setting'],
): string {
  if (typeof setting === 'string') {
    return setting === 'off' ? 'Off' : 'Another mode';
  }
  if (model === 'modelB') {
    const {name, lumens} = getFlareLevel(setting);
    return `${name} · ${lumens} lm`;
  }
  const {label} = MODES[setting.mode];
  return setting.brightnessPct === null
    ? label
    : `${label} · ${setting.brightnessPct}%`;
}

/** How the drawing shows a setting. `intensity` is from 0 to 1, and is not a measurement. */
export function getBeam(setting: LightSetting): {
  intensity: number;
  isFlashing: boolean;
} {
  const {mode, brightnessPct} = setting;
  return {
    intensity: (MODES[mode].intensity * (brightnessPct ?? 100)) / 100,
    isFlashing:
      mode === 'flash' || mode === 'dayFlash' || mode === 'nightFlash',
  };
}
