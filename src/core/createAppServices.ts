import {focusManager} from '@tanstack/react-query';
import type {Persistor} from 'redux-persist';
import {createDevices, type Devices} from '../devices/createDevices';
import type {LightManager} from '../devices/lights/lightManager';
import {readPhoneTimezone} from '../devices/ring/ringClock';
import type {PlatformServices} from '../platform/services';
import {createRecorder, type Recorder} from '../recording/recorder';
import {startWorkoutCues} from '../recording/workout/workoutCues';
import type {ApiClient} from '../services/apiClient';
import {type CoachClient, createCoachClient} from '../services/coachClient';
import {
  createImportUploader,
  type ImportUploader,
} from '../services/importUploader';
import {startLiveUpdates} from '../services/socket';
import {createMealUploadHandlers} from '../services/uploads/mealUploads';
import {createMediaUploadHandler} from '../services/uploads/mediaUploads';
import {saveFinishedRide} from '../services/uploads/rideItems';
import {createRideUploadHandlers} from '../services/uploads/rideUploads';
import {createSessionUploadHandler} from '../services/uploads/sessionUploads';
import {
  createRingUploadHandlers,
  createRingUploads,
} from '../services/uploads/ringUploads';
import {
  createUploadQueue,
  type UploadQueue,
} from '../services/uploads/uploadQueue';
import {
  type AccountServices,
  createAccountServices,
} from './createAccountServices';
import {createLightServices} from './createLightServices';
import {
  createRoutingServices,
  type RoutingServices,
} from './createRoutingServices';
import {type AppStore, createStore} from './store';

/** The objects that outlive every screen. */
export interface AppServices extends AccountServices, RoutingServices {
  apiBaseUrl: string;
  coach: CoachClient;
  importUploader: ImportUploader;
  devices: Devices;
  lights: LightManager;
  persistor: Persistor;
  platform: PlatformServices;
  recorder: Recorder;
  store: AppStore;
  uploadQueue: UploadQueue;
  /** Ends the background work that `createAppServices` started. */
  stop(): void;
}

interface AppDependencies {
  platform: PlatformServices;
  apiBaseUrl: string;
  createCoach?(api: ApiClient): CoachClient;
}

export function createAppServices({
  platform,
  apiBaseUrl,
  createCoach = createCoachClient,
}: AppDependencies): AppServices {
  const {files, network, storage} = platform;
  const {store, persistor} = createStore(storage);
  const account = createAccountServices({platform, apiBaseUrl});
  const {api, queryClient, session} = account;
  const uploadQueue = createUploadQueue({
    store,
    storage,
    network,
    session,
    handlers: [
      ...createMealUploadHandlers({api, queryClient}),
      createMediaUploadHandler({apiBaseUrl, platform, session}),
      ...createRideUploadHandlers({api, files, queryClient}),
      ...createRingUploadHandlers({api, files, queryClient}),
      createSessionUploadHandler({api, queryClient}),
    ],
  });
  const importUploader = createImportUploader({
    apiBaseUrl,
    platform,
    queryClient,
    session,
  });
  const devices = createDevices({
    platform,
    session,
    store,
    appFocus: focusManager,
    getTimezone: readPhoneTimezone,
    uploads: createRingUploads(uploadQueue, files),
  });
  const recorder = createRecorder({
    platform,
    session,
    store,
    sensors: devices.rideSensors,
    onRideFinished: ride => saveFinishedRide(uploadQueue, ride),
  });
  const routing = createRoutingServices({
    ...account,
    apiBaseUrl,
    platform,
    recorder,
    store,
  });
  const lights = createLightServices({...account, platform, recorder, store});
  const stopFunctions = [
    lights.stop,
    importUploader.stop,
    routing.guidance.dispose,
    routing.routeFiles.dispose,
    routing.tilePacks.dispose,
    startWorkoutCues(recorder, platform),
    recorder.dispose,
    devices.stop,
    uploadQueue.start(),
    startLiveUpdates({apiBaseUrl, queryClient, session}),
  ];

  return {
    ...account,
    ...routing,
    apiBaseUrl,
    coach: createCoach(api),
    devices,
    importUploader,
    lights,
    persistor,
    platform,
    recorder,
    store,
    uploadQueue,
    stop: () => stopFunctions.forEach(stop => stop()),
  };
}
