import type {PlatformServices} from '../../platform/services';
import type {Unsubscribe} from '../../platform/types';
import {inspectDevice, UnsupportedDeviceError} from '../link';
import {createObservable, type Observable} from '../observable';
import type {Pairings} from '../pairings';
import {LIGHT_MODELS} from './lightModels';
import {
  type LightSession,
  type LightStatus,
  openLightSession,
} from './lightSession';
import {
  type LightPairing,
  type LightsState,
  selectLightPairings,
  setLightPairings,
} from './lightsSlice';
import type {Light, LightSetting} from './lightTypes';

const SCREEN_REFRESH_INTERVAL_MS = 5000;
const INITIAL_STATUS: LightStatus = {
  linkStatus: 'connecting',
  setting: 'unknown',
  modes: [],
  batteryPercent: null,
  remainingMinutes: null,
};

/** By light id; a light that is not in use has no entry. */
export type LightStatuses = Record<string, LightStatus | undefined>;

export interface LightManager extends Observable<LightStatuses> {
  /** Checks the device, calls `saveLight`, and then attaches the light to this phone. */
  pair(
    light: Light,
    saveLight: (light: Light) => Promise<unknown>,
  ): Promise<void>;
  /** Removes the pairings of all other lights. */
  retainPairings(lightIds: string[]): void;
  apply(lightId: string, setting: LightSetting | 'off'): Promise<void>;
  /** Keeps every paired light connected and current, for a screen. */
  monitor(): Unsubscribe;
  /** Keeps these lights connected and at these settings, by light id. */
  setRideSettings(settings: Record<string, LightSetting>): void;
  refresh(): void;
  stop(): void;
}

interface ManagerDependencies {
  platform: Pick<PlatformServices, 'bluetooth' | 'permissions'>;
  pairings: Pick<Pairings, 'getUserId' | 'subscribe'>;
  store: {
    getState(): {lights: LightsState};
    dispatch(action: ReturnType<typeof setLightPairings>): unknown;
  };
}

function isSameSetting(first?: LightSetting, second?: LightSetting): boolean {
  return (
    first?.mode === second?.mode &&
    first?.brightnessPct === second?.brightnessPct
  );
}

export function createLightManager({
  platform,
  pairings,
  store,
}: ManagerDependencies): LightManager {
  const statuses = createObservable<LightStatuses>({});
  const sessions = new Map<string, {bleId: string; session: LightSession}>();
  let rideSettings: Record<string, LightSetting> = {};
  let monitorCount = 0;

  function getPairings(): LightPairing[] {
    return selectLightPairings(store.getState(), pairings.getUserId());
  }

  function savePairings(lightPairings: LightPairing[]): void {
    const userId = pairings.getUserId();
    if (userId !== null) {
      store.dispatch(setLightPairings({userId, pairings: lightPairings}));
    }
  }

  function openSession(pairing: LightPairing): void {
    const {lightId, bleId} = pairing;
    statuses.update({[lightId]: INITIAL_STATUS});
    const session = openLightSession({
      platform,
      pairing,
      rideSetting: rideSettings[lightId] ?? null,
      onPairingChange: changes =>
        savePairings(
          getPairings().map(other =>
            other.bleId === bleId ? {...other, ...changes} : other,
          ),
        ),
      onStatusChange(changes) {
        const status = statuses.getState()[lightId];
        if (status) {
          statuses.update({[lightId]: {...status, ...changes}});
        }
      },
    });
    sessions.set(lightId, {bleId, session});
  }

  function updateSessions(): void {
    const activePairings = getPairings().filter(
      ({lightId}) => monitorCount > 0 || lightId in rideSettings,
    );
    for (const [lightId, {bleId, session}] of sessions) {
      if (
        !activePairings.some(
          pairing => pairing.lightId === lightId && pairing.bleId === bleId,
        )
      ) {
        sessions.delete(lightId);
        statuses.update({[lightId]: undefined});
        void session.close();
      }
    }
    activePairings
      .filter(({lightId}) => !sessions.has(lightId))
      .forEach(openSession);
  }

  function refresh(): void {
    sessions.forEach(({session}) => session.refresh());
  }

  const unsubscribePairings = pairings.subscribe(updateSessions);

  return {
    getState: statuses.getState,
    subscribe: statuses.subscribe,
    async pair(light, saveLight) {
      const {id: lightId, bleId, model} = light;
      const isSupported = await inspectDevice(
        platform.bluetooth,
        bleId,
        connection =>
          connection.hasCharacteristic(LIGHT_MODELS[model].controlAddress),
      );
      if (!isSupported) {
        throw new UnsupportedDeviceError(
          `Device ${bleId} lacks the control characteristic of ${model}`,
        );
      }
      await saveLight(light);
      savePairings([
        ...getPairings().filter(
          other => other.lightId !== lightId && other.bleId !== bleId,
        ),
        {lightId, bleId, model, isOff: false, isSleepSuspended: false},
      ]);
    },
    retainPairings: lightIds =>
      savePairings(
        getPairings().filter(({lightId}) => lightIds.includes(lightId)),
      ),
    async apply(lightId, setting) {
      const entry = sessions.get(lightId);
      if (entry === undefined) {
        throw new Error(`Light ${lightId} is not in use`);
      }
      await entry.session.apply(setting);
    },
    monitor() {
      monitorCount++;
      updateSessions();
      const timer = setInterval(refresh, SCREEN_REFRESH_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        monitorCount--;
        updateSessions();
      };
    },
    setRideSettings(settings) {
      const previousSettings = rideSettings;
      rideSettings = settings;
      sessions.forEach(({session}, lightId) => {
        if (!isSameSetting(settings[lightId], previousSettings[lightId])) {
          session.setRideSetting(settings[lightId] ?? null);
        }
      });
      updateSessions();
    },
    refresh,
    stop() {
      unsubscribePairings();
      sessions.forEach(({session}) => void session.close());
      sessions.clear();
    },
  };
}
