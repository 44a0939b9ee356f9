import {Platform} from 'react-native';
import Geolocation, {
  PositionError,
  type GeoError,
  type GeoPosition,
} from 'react-native-geolocation-service';
import type {LocationError, LocationFix, LocationProvider} from '../location';
import type {Unsubscribe} from '../types';
import {shareSubscription} from './shareSubscription';

const FIX_INTERVAL_MS = 1000;
const RESTART_DELAY_MS = 5000;
const CURRENT_POSITION_TIMEOUT_MS = 10_000;
const CURRENT_POSITION_MAX_AGE_MS = 60_000;
/** iOS reports this with the same code as a temporary loss of signal. */
const IOS_SERVICES_DISABLED_MESSAGE = 'Location service is turned off';

const ACCURACY_OPTIONS = {
  accuracy: {android: 'high', ios: 'best'},
  distanceFilter: 0,
  // Android's LocationManager works without Google Play services.
  forceLocationManager: true,
} as const;

type OptionalFields = Pick<LocationFix, 'altM' | 'speedMs' | 'headingDeg'>;

/** Core Location marks an invalid value with a negative number. */
function getIosFields({coords}: GeoPosition): OptionalFields {
  const isValid = (value?: number | null) => (value ?? -1) >= 0;
  return {
    altM: isValid(coords.altitudeAccuracy) ? coords.altitude : null,
    speedMs: isValid(coords.speed) ? coords.speed : null,
    headingDeg: isValid(coords.heading) ? coords.heading : null,
  };
}

/** Android reports a missing value as 0, and the network provider measures no speed. */
function getAndroidFields({coords, provider}: GeoPosition): OptionalFields {
  return {
    altM: coords.altitude === 0 ? null : coords.altitude,
    speedMs: provider === 'network' ? null : coords.speed,
    headingDeg: coords.heading === 0 ? null : coords.heading,
  };
}

function convertPosition(position: GeoPosition): LocationFix | null {
  const {latitude, longitude, accuracy} = position.coords;
  if (accuracy < 0) {
    return null;
  }
  return {
    timestampMs: Math.round(position.timestamp),
    lat: latitude,
    lon: longitude,
    accuracyM: accuracy,
    ...(Platform.OS === 'ios'
      ? getIosFields(position)
      : getAndroidFields(position)),
  };
}

function convertError({code, message}: GeoError): LocationError {
  if (code === PositionError.PERMISSION_DENIED) {
    return 'permissionDenied';
  }
  const isDisabled =
    Platform.OS === 'ios'
      ? message === IOS_SERVICES_DISABLED_MESSAGE
      : code === PositionError.POSITION_UNAVAILABLE;
  return isDisabled ? 'servicesDisabled' : 'unavailable';
}

function watchPosition(
  onFix: (fix: LocationFix) => void,
  onError: (error: LocationError) => void,
): Unsubscribe {
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let watchId = startWatch();

  function startWatch(): number {
    return Geolocation.watchPosition(handlePosition, handleError, {
      ...ACCURACY_OPTIONS,
      interval: FIX_INTERVAL_MS,
      fastestInterval: FIX_INTERVAL_MS,
      showsBackgroundLocationIndicator: true,
    });
  }

  function handlePosition(position: GeoPosition): void {
    const fix = convertPosition(position);
    if (fix !== null) {
      onFix(fix);
    }
  }

  function handleError(error: GeoError): void {
    // On Android a watch that starts without permission or with location off never delivers.
    if (Platform.OS === 'android') {
      clearTimeout(restartTimer);
      restartTimer = setTimeout(() => {
        Geolocation.clearWatch(watchId);
        watchId = startWatch();
      }, RESTART_DELAY_MS);
    }
    onError(convertError(error));
  }

  return () => {
    clearTimeout(restartTimer);
    Geolocation.clearWatch(watchId);
  };
}

export const location: LocationProvider = {
  watchPosition: shareSubscription(watchPosition),
  getCurrentPosition: () =>
    new Promise(resolve =>
      Geolocation.getCurrentPosition(
        position => resolve(convertPosition(position)),
        () => resolve(null),
        {
          ...ACCURACY_OPTIONS,
          timeout: CURRENT_POSITION_TIMEOUT_MS,
          maximumAge: CURRENT_POSITION_MAX_AGE_MS,
        },
      ),
    ),
};
