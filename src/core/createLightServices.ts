import {
  createLightManager,
  type LightManager,
} from '../devices/lights/lightManager';
import {startRideLights} from '../devices/lights/rideLights';
import {createPairings} from '../devices/pairings';
import type {PlatformServices} from '../platform/services';
import type {Recorder} from '../recording/recorder';
import {hasCachedRideMode} from '../services/entitlements.api';
import {getCachedLights} from '../services/lights.api';
import type {AccountServices} from './createAccountServices';
import type {AppStore} from './store';

interface LightDependencies extends AccountServices {
  platform: PlatformServices;
  recorder: Recorder;
  store: AppStore;
}

/** Creates the light manager, and makes the lights follow each ride until `stop`. */
export function createLightServices({
  platform,
  queryClient,
  recorder,
  session,
  store,
}: LightDependencies): LightManager {
  const manager = createLightManager({
    platform,
    store,
    pairings: createPairings(store, session),
  });
  const stopRideLights = startRideLights({
    platform,
    manager,
    recorder,
    getRideLights: () =>
      getCachedLights(queryClient)?.filter(
        light => light.rideMode && hasCachedRideMode(queryClient),
      ) ?? null,
  });
  return {
    ...manager,
    stop() {
      stopRideLights();
      manager.stop();
    },
  };
}
