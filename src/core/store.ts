import {
  combineReducers,
  configureStore,
  type EnhancedStore,
} from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  type Persistor,
  persistReducer,
  persistStore,
} from 'redux-persist';
import {devicesReducer} from '../devices/devicesSlice';
import {lightsReducer} from '../devices/lights/lightsSlice';
import type {KeyValueStorage} from '../platform/storage';
import {guidanceReducer} from '../recording/guidance/guidanceSlice';
import {recordingReducer} from '../recording/recordingSlice';
import {coachReducer} from '../screens/Coach/coachSlice';
import {rideModeReducer} from '../screens/RideMode/rideModeSlice';
import {uploadsReducer} from '../services/uploads/uploadsSlice';
import {preferencesReducer} from './preferencesSlice';

/** Raise it, and add an entry to `MIGRATIONS`, when the shape of a persisted slice changes. */
const STATE_VERSION = 1;

/** The entry with key `n` converts the state of version `n - 1` to version `n`. */
const MIGRATIONS: MigrationManifest = {};

const rootReducer = combineReducers({
  coach: coachReducer,
  devices: devicesReducer,
  guidance: guidanceReducer,
  lights: lightsReducer,
  preferences: preferencesReducer,
  recording: recordingReducer,
  rideMode: rideModeReducer,
  uploads: uploadsReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = EnhancedStore<RootState>;

export function createStore(storage: KeyValueStorage): {
  store: AppStore;
  persistor: Persistor;
} {
  const reducer = persistReducer(
    {
      key: 'state',
      version: STATE_VERSION,
      migrate: createMigrate(MIGRATIONS),
      storage,
      // The upload queue writes its own slice, because redux-persist hides failed writes.
      blacklist: ['uploads'],
      // After a timeout, redux-persist would overwrite the stored state with the initial state.
      timeout: 0,
    },
    rootReducer,
  );
  const store = configureStore({
    reducer,
    // Immer freezes the state already, and redux-persist's actions carry functions.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({immutableCheck: false, serializableCheck: false}),
  });
  return {store, persistor: persistStore(store)};
}
