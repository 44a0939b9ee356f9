import type {BluetoothState} from '../../../src/platform/bluetooth';
import type {LatLon} from '../../../src/platform/map';
import type {PermissionStatus} from '../../../src/platform/permissions';
import type {CoachMode} from '../../fakes/coach';
import type {PermissionStatuses} from '../../fakes/permissions';
import type {TRACKS} from '../../rider';
import {DEFAULT_DEVICE_SETTINGS, type DeviceSettings} from './deviceSettings';
import {DEFAULT_LIGHT_SETTINGS, type LightSettings} from './lightSettings';

export const SETTINGS_STORAGE_KEY = 'simulator';

export type TrackName = keyof typeof TRACKS;

/** `none` is a tunnel; `disabled` is location services switched off. */
export type GpsSignal = 'good' | 'weak' | 'none' | 'disabled';

/** The state of the phone and its surroundings, which outlives the app's process. */
export interface SimulatorSettings extends DeviceSettings, LightSettings {
  bluetoothState: BluetoothState;
  /** Simulated time minus real time. */
  clockOffsetMs: number;
  coachMode: CoachMode;
  gpsSignal: GpsSignal;
  isBatteryRestricted: boolean;
  isInBackground: boolean;
  isOnline: boolean;
  isRiderMoving: boolean;
  isStorageFull: boolean;
  permissions: PermissionStatuses;
  /** The status that a system permission prompt results in. */
  promptResult: PermissionStatus;
  riderDistanceM: number;
  riderPowerW: number;
  /** The system text size, from the next start of the app. */
  textScale: number;
  timeMultiplier: number;
  track: TrackName | LatLon[];
}

const DEFAULT_SETTINGS: SimulatorSettings = {
  ...DEFAULT_DEVICE_SETTINGS,
  ...DEFAULT_LIGHT_SETTINGS,
  bluetoothState: 'on',
  clockOffsetMs: 0,
  coachMode: 'server',
  gpsSignal: 'good',
  isBatteryRestricted: false,
  isInBackground: false,
  isOnline: true,
  isRiderMoving: true,
  isStorageFull: false,
  permissions: {
    location: 'requestable',
    backgroundLocation: 'requestable',
    notifications: 'requestable',
    bluetooth: 'requestable',
    camera: 'requestable',
  },
  promptResult: 'granted',
  riderDistanceM: 0,
  riderPowerW: 190,
  textScale: 1,
  timeMultiplier: 1,
  track: 'hills',
};

export function loadSettings(): SimulatorSettings {
  const json = localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}';
  return {...DEFAULT_SETTINGS, ...JSON.parse(json), isInBackground: false};
}

export function saveSettings(settings: SimulatorSettings): void {
  localStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
}
