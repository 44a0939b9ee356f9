import {createGuidance} from '../recording/guidance/guidance';
import type {Guidance} from '../recording/guidance/guidanceTypes';
import type {GuidanceState} from '../recording/guidance/guidanceSlice';
import type {Recorder} from '../recording/recorder';
import type {PlatformServices} from '../platform/services';
import {getData} from '../services/apiClient';
import {downloadFile} from '../services/fileTransfer';
import {createRouteFiles, type RouteFiles} from '../services/routeFiles';
import {fetchRoute} from '../services/routes.api';
import {createTilePacks, type TilePacks} from '../services/tilePacks';
import {getCachedUser} from '../services/users.api';
import type {UnitSystem} from '../utils/units';
import type {AccountServices} from './createAccountServices';
import type {PreferencesState} from './preferencesSlice';

export interface RoutingServices {
  guidance: Guidance;
  routeFiles: RouteFiles;
  tilePacks: TilePacks;
}

interface RoutingDependencies extends AccountServices {
  apiBaseUrl: string;
  platform: PlatformServices;
  recorder: Recorder;
  store: {getState(): {guidance: GuidanceState; preferences: PreferencesState}};
}

export function createRoutingServices(
  dependencies: RoutingDependencies,
): RoutingServices {
  const {api, platform, queryClient, session, store} = dependencies;
  // A token that expires during a ride clears the cached user, and must not change the units.
  let units: UnitSystem = 'metric';
  return {
    guidance: createGuidance({
      ...dependencies,
      getUnits() {
        const user = getCachedUser(queryClient);
        const unsynced =
          user && store.getState().preferences.unsyncedByUserId[user.id];
        units = unsynced?.units ?? user?.units ?? units;
        return units;
      },
      requestRoute: body => getData(api.POST('/routes', {body})),
    }),
    routeFiles: createRouteFiles({
      files: platform.files,
      session,
      fetchRoute: id => fetchRoute(api, id),
    }),
    tilePacks: createTilePacks({
      files: platform.files,
      network: platform.network,
      downloadRange: ({id, version}, start, end, path) =>
        downloadFile(dependencies, `/regions/${id}/tiles/${version}`, {
          path,
          headers: {Range: `bytes=${start}-${end}`},
        }),
    }),
  };
}
