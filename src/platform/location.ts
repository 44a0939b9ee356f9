import type {Unsubscribe} from './types';

export interface LocationFix {
  /** Unix time of the measurement, which can precede its delivery. */
  timestampMs: number;
  lat: number;
  lon: number;
  accuracyM: number;
  altM: number | null;
  speedMs: number | null;
  headingDeg: number | null;
}

export type LocationError =
  'permissionDenied' | 'servicesDisabled' | 'unavailable';

export interface LocationProvider {
  /** Delivers about one fix a second, also in the background. Supports several watchers. */
  watchPosition(
    onFix: (fix: LocationFix) => void,
    onError: (error: LocationError) => void,
  ): Unsubscribe;
  /** Resolves to null when no fix is available. */
  getCurrentPosition(): Promise<LocationFix | null>;
}
