import type {LocationFix} from '../../../src/platform/location';
import {offsetPosition} from '../../../src/utils/geo';
import type {FakeLocationProvider} from '../../fakes/location';
import {
  createRandom,
  createRider,
  createTrack,
  type RiderSample,
  TRACKS,
} from '../../rider';
import type {SimulatorSettings} from './settings';

const WEAK_SIGNAL_ACCURACY_M = 65;
const WEAK_SIGNAL_NOISE_M = 25;

export interface Gps {
  /** Advances the rider, or the replay, by one second and delivers its fixes. */
  step(timestampMs: number): void;
  /** Puts the rider on the track and at the distance that the settings name. */
  resetRider(): void;
  getRiderDistanceM(): number;
  /** The rider's latest second; null before the first. */
  getRiderSample(): RiderSample | null;
  /** Replaces the rider until `fixes` end. Their intervals are kept; `[]` cancels. */
  replay(fixes: LocationFix[]): void;
  getRemainingFixCount(): number;
}

function createRiderFromSettings({track, riderDistanceM}: SimulatorSettings) {
  return createRider({
    track: typeof track === 'string' ? TRACKS[track] : createTrack(track),
    startDistanceM: riderDistanceM,
  });
}

export function createGps(
  location: FakeLocationProvider,
  getSettings: () => SimulatorSettings,
): Gps {
  const random = createRandom(1);
  let rider = createRiderFromSettings(getSettings());
  let riderDistanceM = getSettings().riderDistanceM;
  let riderSample: RiderSample | null = null;
  let replayFixes: LocationFix[] = [];
  let replayOffsetMs: number | null = null;

  function stepRider(timestampMs: number): LocationFix {
    const {isRiderMoving, riderPowerW} = getSettings();
    riderSample = rider.step(timestampMs, isRiderMoving ? riderPowerW : 0);
    riderDistanceM = riderSample.distanceM;
    return riderSample.fix;
  }

  function stepReplay(timestampMs: number, nextFix: LocationFix) {
    const offsetMs = (replayOffsetMs ??= timestampMs - nextFix.timestampMs);
    const futureIndex = replayFixes.findIndex(
      fix => fix.timestampMs + offsetMs > timestampMs,
    );
    return replayFixes
      .splice(0, futureIndex === -1 ? replayFixes.length : futureIndex)
      .map(fix => ({...fix, timestampMs: fix.timestampMs + offsetMs}));
  }

  function degradeFix(fix: LocationFix): LocationFix {
    const eastM = WEAK_SIGNAL_NOISE_M * random.getGaussian();
    const northM = WEAK_SIGNAL_NOISE_M * random.getGaussian();
    return {
      ...fix,
      ...offsetPosition(fix, eastM, northM),
      accuracyM: WEAK_SIGNAL_ACCURACY_M,
      speedMs: null,
    };
  }

  function deliverFix(fix: LocationFix): void {
    const {gpsSignal, permissions} = getSettings();
    if (permissions.location !== 'granted') {
      location.emitError('permissionDenied');
    } else if (gpsSignal === 'disabled') {
      location.emitError('servicesDisabled');
    } else if (gpsSignal !== 'none') {
      location.emitFix(gpsSignal === 'weak' ? degradeFix(fix) : fix);
    }
  }

  return {
    step(timestampMs) {
      const [nextFix] = replayFixes;
      const fixes = nextFix
        ? stepReplay(timestampMs, nextFix)
        : [stepRider(timestampMs)];
      fixes.forEach(deliverFix);
    },
    resetRider() {
      rider = createRiderFromSettings(getSettings());
      riderDistanceM = getSettings().riderDistanceM;
    },
    getRiderDistanceM: () => riderDistanceM,
    getRiderSample: () => riderSample,
    replay(fixes) {
      replayFixes = [...fixes];
      replayOffsetMs = null;
    },
    getRemainingFixCount: () => replayFixes.length,
  };
}
