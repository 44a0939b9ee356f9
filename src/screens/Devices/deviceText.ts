import type {IconName, Tone} from '../../components';
import type {LinkStatus} from '../../devices/link';
import type {HistoryKind} from '../../devices/ring/readHistory';
import type {SensorProfile} from '../../devices/sensors/measurements';
import type {SensorReadings} from '../../recording/sensorSource';
import {formatNumber, formatQuantity} from '../../utils/format';
import type {UnitSystem} from '../../utils/units';

export const LINK_DESCRIPTIONS: Record<
  LinkStatus,
  {label: string; tone: Tone}
> = {
  connecting: {label: 'Connecting…', tone: 'primary'},
  connected: {label: 'Connected', tone: 'success'},
  outOfRange: {label: 'Out of range', tone: 'neutral'},
  bluetoothOff: {label: 'Bluetooth off', tone: 'warning'},
  permissionDenied: {label: 'Not allowed', tone: 'warning'},
};

export const HISTORY_NAMES: Record<HistoryKind, string> = {
  sleep: 'sleep',
  hr: 'heart rate',
  hrv: 'HRV',
  spo2: 'blood oxygen',
  temp: 'temperature',
};

const PROFILE_DESCRIPTIONS: Record<
  SensorProfile,
  {icon: IconName; label: string}
> = {
  power: {icon: 'lightning-bolt-outline', label: 'Power meter'},
  speedCadence: {icon: 'speedometer', label: 'Speed or cadence'},
  heartRate: {icon: 'heart-pulse', label: 'Heart rate'},
};

/** A sensor with several profiles is named after the first. */
export function describeSensor([profile = 'heartRate']: SensorProfile[]): {
  icon: IconName;
  label: string;
} {
  return PROFILE_DESCRIPTIONS[profile];
}

/** "137 bpm · 183 W", or an empty string without readings. */
export function formatReadings(
  {hr, powerW, cadence, wheelSpeedMs}: SensorReadings,
  units: UnitSystem,
): string {
  return [
    hr !== null && `${hr} bpm`,
    powerW !== null && `${formatNumber(powerW)} W`,
    cadence !== null && `${cadence} rpm`,
    wheelSpeedMs !== null && formatQuantity(wheelSpeedMs, 'speed', units),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "sleep", "sleep and HRV" or "sleep, HRV and temperature". */
export function formatHistoryNames(
  kinds: HistoryKind[],
  conjunction: 'and' | 'or' = 'and',
): string {
  return kinds
    .map(kind => HISTORY_NAMES[kind])
    .join(', ')
    .replace(/, ([^,]*)$/, ` ${conjunction} $1`);
}
