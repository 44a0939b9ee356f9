import type {
  LocationError,
  LocationFix,
  LocationProvider,
} from '../../src/platform/location';
import {createEmitter} from '../../src/utils/emitter';

export interface FakeLocationProvider extends LocationProvider {
  emitFix(fix: LocationFix): void;
  emitError(error: LocationError): void;
  hasWatchers(): boolean;
}

export function createFakeLocation(): FakeLocationProvider {
  const fixes = createEmitter<LocationFix>();
  const errors = createEmitter<LocationError>();
  let latestFix: LocationFix | null = null;

  return {
    watchPosition(onFix, onError) {
      const unsubscribeFixes = fixes.subscribe(onFix);
      const unsubscribeErrors = errors.subscribe(onError);
      return () => {
        unsubscribeFixes();
        unsubscribeErrors();
      };
    },
    getCurrentPosition: async () => latestFix,
    emitFix(fix) {
      latestFix = fix;
      fixes.emit(fix);
    },
    emitError(error) {
      latestFix = null;
      errors.emit(error);
    },
    hasWatchers: fixes.hasListeners,
  };
}
