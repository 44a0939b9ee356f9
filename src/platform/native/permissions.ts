import {Platform} from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../permissions';

const ANDROID_10_API_LEVEL = 29;
const ANDROID_12_API_LEVEL = 31;
const ANDROID_13_API_LEVEL = 33;
/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'RideRecording';

function isAndroidBelow(apiLevel: number): boolean {
  return Platform.OS === 'android' && Platform.Version < apiLevel;
}

function getSystemPermissions(
  name: Exclude<PermissionName, 'notifications'>,
): Permission[] {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return {
      location: [IOS.LOCATION_WHEN_IN_USE],
      backgroundLocation: [IOS.LOCATION_ALWAYS],
      bluetooth: [IOS.BLUETOOTH],
      camera: [IOS.CAMERA],
    }[name];
  }
  // Android 12 ignores a request for fine location that omits coarse location.
  const location = [
    ANDROID.ACCESS_FINE_LOCATION,
    ANDROID.ACCESS_COARSE_LOCATION,
  ];
  return {
    location,
    backgroundLocation: isAndroidBelow(ANDROID_10_API_LEVEL)
      ? location
      : [ANDROID.ACCESS_BACKGROUND_LOCATION],
    bluetooth: isAndroidBelow(ANDROID_12_API_LEVEL)
      ? location
      : [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT],
    camera: [ANDROID.CAMERA],
  }[name];
}

function combineStatuses(statuses: SystemStatus[]): PermissionStatus {
  if (statuses.includes('blocked') || statuses.includes('unavailable')) {
    return 'blocked';
  }
  return statuses.includes('denied') ? 'requestable' : 'granted';
}

/** Approximate location is kilometres off, so it does not count as granted. */
async function isLocationApproximate(
  name: PermissionName,
  status: PermissionStatus,
): Promise<boolean> {
  return (
    Platform.OS === 'ios' &&
    name === 'location' &&
    status === 'granted' &&
    (await checkLocationAccuracy()) === 'reduced'
  );
}

/** Android reveals `blocked` only in the result of a request. */
async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  if (name === 'notifications') {
    const {status} = await checkNotifications();
    // Before Android 13 there is no prompt, only a switch in the system settings.
    return status === 'denied' && isAndroidBelow(ANDROID_13_API_LEVEL)
      ? 'blocked'
      : combineStatuses([status]);
  }
  const statuses = await checkMultiple(getSystemPermissions(name));
  const status = combineStatuses(Object.values(statuses));
  return (await isLocationApproximate(name, status)) ? 'requestable' : status;
}

async function request(name: PermissionName): Promise<PermissionStatus> {
  if (name === 'notifications') {
    const {status} = await requestNotifications(['alert', 'sound']);
    return combineStatuses([status]);
  }
  const statuses = await requestMultiple(getSystemPermissions(name));
  const status = combineStatuses(Object.values(statuses));
  if (await isLocationApproximate(name, status)) {
    const accuracy = await requestLocationAccuracy({
      purposeKey: PRECISE_LOCATION_PURPOSE_KEY,
    });
    return accuracy === 'full' ? 'granted' : 'blocked';
  }
  return status;
}

export const permissions: Permissions = {
  getStatus,
  request,
  openSettings: () => openSettings('application'),
};
