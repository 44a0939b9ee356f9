import type {Clock} from '../platform/clock';
import type {
  LocationError,
  LocationFix,
  LocationProvider,
} from '../platform/location';
import type {Unsubscribe} from '../platform/types';
import {createFixFilter} from './metrics';

const MAX_GOOD_ACCURACY_M = 20;
const SIGNAL_TIMEOUT_MS = 5000;
/** A watch can begin with a cached fix, which says nothing about the signal. */
const MAX_FIX_AGE_MS = 30_000;

export type GpsSignal =
  | 'searching'
  | 'good'
  | 'weak'
  | 'lost'
  | Exclude<LocationError, 'unavailable'>;

export interface GpsSnapshot {
  signal: GpsSignal;
  /** The last fix that passed the filter. */
  lastFix: LocationFix | null;
}

export interface GpsMonitor {
  getSnapshot(): GpsSnapshot;
  start(): void;
  stop(): void;
  /** Accepts the next fix however far it is from the last one. */
  resetFilter(): void;
}

interface GpsMonitorDependencies {
  location: LocationProvider;
  clock: Clock;
  /** `isJump` marks a fix that the filter accepted only after repeated rejections. */
  onAcceptedFix(fix: LocationFix, isJump: boolean): void;
  /** Called after every fix, accepted or not, and every error. */
  onUpdate(): void;
}

export function createGpsMonitor({
  location,
  clock,
  onAcceptedFix,
  onUpdate,
}: GpsMonitorDependencies): GpsMonitor {
  let stopWatching: Unsubscribe | null = null;
  let filterFix = createFixFilter();
  let lastFix: LocationFix | null = null;
  let lastDelivery: {timeMs: number; accuracyM: number} | null = null;
  let errorSignal: GpsSignal | null = null;

  function handleFix(fix: LocationFix) {
    errorSignal = null;
    const timeMs = clock.getTimeMs();
    if (timeMs - fix.timestampMs <= MAX_FIX_AGE_MS) {
      lastDelivery = {timeMs, accuracyM: fix.accuracyM};
    }
    const verdict = filterFix(fix);
    if (verdict !== 'rejected') {
      lastFix = fix;
      onAcceptedFix(fix, verdict === 'newSegment');
    }
    onUpdate();
  }

  function handleError(error: LocationError) {
    // `unavailable` is a temporary loss of signal, which the timeout reports.
    if (error !== 'unavailable') {
      errorSignal = error;
    }
    onUpdate();
  }

  function getSignal(): GpsSignal {
    if (errorSignal !== null) {
      return errorSignal;
    }
    if (lastDelivery === null) {
      return 'searching';
    }
    if (clock.getTimeMs() - lastDelivery.timeMs > SIGNAL_TIMEOUT_MS) {
      return 'lost';
    }
    return lastDelivery.accuracyM <= MAX_GOOD_ACCURACY_M ? 'good' : 'weak';
  }

  function resetFilter() {
    filterFix = createFixFilter();
  }

  return {
    getSnapshot: () => ({signal: getSignal(), lastFix}),
    resetFilter,
    start() {
      resetFilter();
      stopWatching = location.watchPosition(handleFix, handleError);
    },
    stop() {
      stopWatching?.();
      stopWatching = null;
      lastFix = null;
      lastDelivery = null;
      errorSignal = null;
    },
  };
}
