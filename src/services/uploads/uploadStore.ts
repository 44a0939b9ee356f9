import type {UnknownAction} from '@reduxjs/toolkit';
import type {KeyValueStorage} from '../../platform/storage';
import {createTaskQueue} from '../../utils/taskQueue';
import type {UploadItem} from './types';
import {uploadsLoaded, uploadsReducer, type UploadsState} from './uploadsSlice';

const STORAGE_KEY = 'uploads';
const FORMAT_VERSION = 1;

interface StoredUploads {
  version: number;
  items: UploadItem[];
}

export interface UploadsReduxStore {
  getState(): {uploads: UploadsState};
  dispatch(action: UnknownAction): unknown;
}

export interface UploadStore {
  load(): Promise<void>;
  /**
   * Writes the result of an action to storage and then dispatches it. Resolves with the items that
   * the action removed. If the write fails, rejects and leaves the state unchanged.
   */
  commit(
    createAction: (items: UploadItem[]) => UnknownAction,
  ): Promise<UploadItem[]>;
}

async function readItems(storage: KeyValueStorage): Promise<UploadItem[]> {
  const text = await storage.getItem(STORAGE_KEY);
  if (text === null) {
    return [];
  }
  const {version, items}: StoredUploads = JSON.parse(text);
  if (version !== FORMAT_VERSION) {
    throw new Error(
      `Upload queue version must be ${FORMAT_VERSION}, got ${version}`,
    );
  }
  return items;
}

/**
 * Persists the uploads slice. redux-persist is unsuitable here: its `flush` resolves after a failed
 * write, and after a failed read it overwrites the stored state with the initial one.
 */
export function createUploadStore(
  store: UploadsReduxStore,
  storage: KeyValueStorage,
): UploadStore {
  const enqueueTask = createTaskQueue();

  async function ensureLoaded(): Promise<void> {
    if (!store.getState().uploads.isLoaded) {
      store.dispatch(uploadsLoaded(await readItems(storage)));
    }
  }

  return {
    load: () => enqueueTask(ensureLoaded),
    commit: createAction =>
      enqueueTask(async () => {
        await ensureLoaded();
        const previousState = store.getState().uploads;
        const action = createAction(previousState.items);
        const {items} = uploadsReducer(previousState, action);
        const stored: StoredUploads = {version: FORMAT_VERSION, items};
        await storage.setItem(STORAGE_KEY, JSON.stringify(stored));
        store.dispatch(action);
        const remainingIds = new Set(items.map(item => item.id));
        return previousState.items.filter(item => !remainingIds.has(item.id));
      }),
  };
}
