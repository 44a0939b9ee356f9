import type {LocationFix} from '../../../src/platform/location';
import type {
  PermissionName,
  PermissionStatus,
} from '../../../src/platform/permissions';
import type {Unsubscribe} from '../../../src/platform/types';
import type {FakePlatform} from '../../fakes/createFakePlatform';
import {createEmitter} from '../../../src/utils/emitter';
import type {RiderSample} from '../../rider';
import {createGps} from './gps';
import {loadSettings, saveSettings, type SimulatorSettings} from './settings';

const STEP_MS = 1000;
const TIMER_INTERVAL_MS = 100;
/** Fast-forwarding yields to the event loop this often, so that the app renders and writes. */
const STEPS_PER_YIELD = 120;

export interface Simulator {
  getSettings(): SimulatorSettings;
  updateSettings(changes: Partial<SimulatorSettings>): void;
  /** Calls `listener` after every change of the settings and about once a simulated second. */
  subscribe(listener: () => void): Unsubscribe;
  /** Changes a permission as the system settings do: with the app in the background. */
  setPermission(name: PermissionName, status: PermissionStatus): void;
  /** Runs `durationS` simulated seconds as fast as the app consumes them. */
  fastForward(durationS: number): Promise<void>;
  /** Calls `listener` once every simulated second. Device simulators use it as their timer. */
  onStep(listener: (timestampMs: number) => void): Unsubscribe;
  getRiderSample(): RiderSample | null;
  replayFixes(fixes: LocationFix[]): void;
  getRemainingFixCount(): number;
}

/** react-native-web derives `AppState` from the document's visibility. */
function setVisibility(isInBackground: boolean): void {
  Object.defineProperty(document, 'visibilityState', {
    configurable: true,
    value: isInBackground ? 'hidden' : 'visible',
  });
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Drives the fakes from the stored settings and from simulated time. */
export function createSimulator(platform: FakePlatform): Simulator {
  const {clock, permissions} = platform;
  const changes = createEmitter();
  const steps = createEmitter<number>();
  let settings = loadSettings();
  let lastStepMs = 0;
  const gps = createGps(platform.location, () => settings);
  steps.subscribe(gps.step);

  function applyPermissions(): void {
    for (const name of Object.keys(settings.permissions) as PermissionName[]) {
      permissions.setStatus(name, settings.permissions[name]);
      permissions.setPromptResult(name, settings.promptResult);
    }
  }

  function applySettings(changed: Partial<SimulatorSettings>): void {
    applyPermissions();
    clock.setMultiplier(settings.timeMultiplier);
    platform.files.setStorageFull(settings.isStorageFull);
    platform.foregroundService.setBatteryRestricted(
      settings.isBatteryRestricted,
    );
    platform.network.setOnline(settings.isOnline);
    if ('bluetoothState' in changed) {
      platform.bluetooth.setState(settings.bluetoothState);
    }
    if ('clockOffsetMs' in changed) {
      clock.setTimeMs(Date.now() + settings.clockOffsetMs);
      lastStepMs = clock.getTimeMs() - STEP_MS;
    }
    if ('riderDistanceM' in changed) {
      gps.resetRider();
    }
    if ('isInBackground' in changed) {
      setVisibility(settings.isInBackground);
    }
  }

  /** Copies the state that the fakes change by themselves into the settings. */
  function publishState(): void {
    settings = {
      ...settings,
      clockOffsetMs: clock.getTimeMs() - Date.now(),
      permissions: permissions.getStatuses(),
      riderDistanceM: gps.getRiderDistanceM(),
    };
    saveSettings(settings);
    changes.emit();
  }

  function updateSettings(requested: Partial<SimulatorSettings>): void {
    const changed =
      'track' in requested ? {riderDistanceM: 0, ...requested} : requested;
    settings = {...settings, ...changed};
    applySettings(changed);
    publishState();
  }

  function runDueSteps(): void {
    while (lastStepMs + STEP_MS <= clock.getTimeMs()) {
      lastStepMs += STEP_MS;
      steps.emit(lastStepMs);
    }
  }

  async function fastForward(durationS: number): Promise<void> {
    for (let stepCount = 1; stepCount <= durationS; stepCount++) {
      clock.advance(STEP_MS);
      runDueSteps();
      // Bluetooth notifications arrive in microtasks, and must do so before the next step.
      await Promise.resolve();
      if (stepCount % STEPS_PER_YIELD === 0) {
        await new Promise(resolve => setTimeout(resolve));
      }
    }
    publishState();
  }

  applySettings(settings);
  platform.eventLog.subscribe(publishState);
  setInterval(() => {
    if (lastStepMs + STEP_MS <= clock.getTimeMs()) {
      runDueSteps();
      publishState();
    }
  }, TIMER_INTERVAL_MS);

  return {
    getSettings: () => settings,
    updateSettings,
    subscribe: changes.subscribe,
    setPermission(name, status) {
      const {isInBackground} = settings;
      updateSettings({
        isInBackground: true,
        permissions: {...settings.permissions, [name]: status},
      });
      updateSettings({isInBackground});
    },
    fastForward,
    onStep: steps.subscribe,
    getRiderSample: gps.getRiderSample,
    replayFixes(fixes) {
      gps.replay(fixes);
      publishState();
    },
    getRemainingFixCount: gps.getRemainingFixCount,
  };
}
