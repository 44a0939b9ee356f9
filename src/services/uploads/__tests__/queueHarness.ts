import {configureStore} from '@reduxjs/toolkit';
import type {KeyValueStorage} from '../../../platform/storage';
import type {UploadHandler} from '../types';
import {createUploadQueue} from '../uploadQueue';
import {uploadsReducer} from '../uploadsSlice';

function createObservable<Value>(initialValue: Value) {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    getState: () => currentValue,
    setState(value: Value) {
      currentValue = value;
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      listener(currentValue);
      return () => void listeners.delete(listener);
    },
  };
}

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  };
}

/** A started queue that is online with the user "anna" signed in. Needs Jest's fake timers. */
export function createQueueHarness(handlers: UploadHandler[]) {
  const storage = createMemoryStorage();
  const network = createObservable(true);
  const session = createObservable<{
    userId: string | null;
    token: string | null;
  }>({userId: 'anna', token: 'anna/0'});
  let signInCount = 0;

  function launch() {
    const store = configureStore({
      reducer: {uploads: uploadsReducer},
      middleware: getDefault =>
        getDefault({immutableCheck: false, serializableCheck: false}),
      enhancers: getDefault => getDefault({autoBatch: false}),
    });
    const queue = createUploadQueue({
      store,
      storage,
      network,
      session,
      handlers,
    });
    return {store, queue, stop: queue.start()};
  }

  let app = launch();
  return {
    storage,
    session,
    getQueue: () => app.queue,
    getItems: () => app.store.getState().uploads.items,
    setOnline: network.setState,
    signIn: (userId: string) =>
      session.setState({userId, token: `${userId}/${++signInCount}`}),
    signOut: () => session.setState({userId: null, token: null}),
    stop: () => app.stop(),
    /** Keeps only what is in storage. */
    restart() {
      app.stop();
      app = launch();
    },
  };
}
