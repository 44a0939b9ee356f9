import {createGuidance} from '../recording/guidance/guidance';
import type {Guidance} from '../recording/guidance/guidanceTypes';
import type {GuidanceState} from '../recording/guidance/guidanceSlice';
import type {Recorder} from '../recording/recorder';
import type {PlatformServices} from '../platform/services';
import {getData} from '../services/apiClient';
import {downloadFile} from '../services/fileTransfer';
import {createTilePacks, type TilePacks} from '../services/tilePacks';
import {getCachedUser} from '../services/users.api';
import type {AccountServices} from './createAccountServices';
import type {PreferencesState} from './preferencesSlice';

export interface RoutingServices {
  guidance: Guidance;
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
  const {api, platform, queryClient, store} = dependencies;
  return {
    guidance: createGuidance({
      ...dependencies,
      getUnits() {
        const user = getCachedUser(queryClient);
        const unsynced =
          user && store.getState().preferences.unsyncedByUserId[user.id];
        return unsynced?.units ?? user?.units ?? 'metric';
      },
      requestRoute: body => getData(api.POST('/routes', {body})),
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
