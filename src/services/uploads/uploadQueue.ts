import type {NetworkStatus} from '../../platform/network';
import type {KeyValueStorage} from '../../platform/storage';
import type {Unsubscribe} from '../../platform/types';
import {ApiError, getErrorText, isRetryableError} from '../apiError';
import {getDelayText} from './delayText';
import type {NewUpload, UploadHandler, UploadItem} from './types';
import {calculateRetryDelayMs, selectSendableItems} from './uploadSchedule';
import {
  uploadDelayed,
  uploadEnqueued,
  uploadsRemoved,
  uploadStatusChanged,
} from './uploadsSlice';
import {createUploadStore, type UploadsReduxStore} from './uploadStore';

export interface UploadQueueDependencies {
  store: UploadsReduxStore;
  storage: KeyValueStorage;
  network: NetworkStatus;
  session: {
    getState(): {userId: string | null; token: string | null};
    subscribe(listener: () => void): Unsubscribe;
  };
  handlers: UploadHandler[];
}

export interface UploadQueue {
  /** Reads the stored items and sends them until the returned function is called. */
  start(): Unsubscribe;
  /**
   * Resolves once the item is on disk, and rejects if it could not be written. `replacesGroup`
   * discards the group's earlier items in the same write.
   */
  enqueue(upload: NewUpload, options?: {replacesGroup: boolean}): Promise<void>;
  /** Sends a group's failed or waiting item now. */
  retryGroup(groupId: string): void;
  /** Sends every item that is waiting out a backoff delay now. */
  retryPending(): void;
  /** Removes the matching items, and their files, without sending them. */
  discard(isMatch: (item: UploadItem) => boolean): Promise<void>;
}

interface Backoff {
  attemptCount: number;
  retryAtMs: number;
}

export function createUploadQueue({
  store,
  storage,
  network,
  session,
  handlers,
}: UploadQueueDependencies): UploadQueue {
  const uploadStore = createUploadStore(store, storage);
  const handlerByKind = new Map(
    handlers.map(handler => [handler.kind, handler]),
  );
  const backoffByItemId = new Map<string, Backoff>();
  let isStarted = false;
  let isOnline = false;
  let isSending = false;
  let rejectedToken: string | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function getItems(): UploadItem[] {
    return store.getState().uploads.items;
  }

  function getRetryAtMs(item: UploadItem): number {
    return backoffByItemId.get(item.id)?.retryAtMs ?? 0;
  }

  /** Starts the oldest item that is due, or sets a timer for the next one. */
  function sendNextItem(): void {
    clearTimeout(retryTimer);
    const {userId, token} = session.getState();
    const isAuthorized = userId !== null && token !== rejectedToken;
    if (!isStarted || !isOnline || isSending || !isAuthorized) {
      return;
    }
    const nowMs = Date.now();
    const items = selectSendableItems(getItems(), userId);
    const dueItem = items.find(item => getRetryAtMs(item) <= nowMs);
    if (dueItem) {
      isSending = true;
      void sendItem(dueItem, token).finally(() => {
        isSending = false;
        sendNextItem();
      });
    } else if (items.length > 0) {
      const delayMs = Math.min(...items.map(getRetryAtMs)) - nowMs;
      retryTimer = setTimeout(sendNextItem, delayMs);
    }
  }

  async function sendItem(
    item: UploadItem,
    token: string | null,
  ): Promise<void> {
    const {id} = item;
    const isCancelled = (): boolean =>
      !isStarted ||
      session.getState().token !== token ||
      !getItems().some(candidate => candidate.id === id);
    store.dispatch(uploadStatusChanged({id, status: 'uploading'}));
    try {
      await runHandler(item, isCancelled);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) {
        rejectedToken = token;
        store.dispatch(uploadStatusChanged({id, status: 'pending'}));
      } else if (isCancelled()) {
        store.dispatch(uploadStatusChanged({id, status: 'pending'}));
      } else if (isRetryableError(error)) {
        scheduleRetry(id, error);
      } else {
        await markFailed(id, error);
      }
      return;
    }
    await discard(candidate => candidate.id === id).catch(error =>
      scheduleRetry(id, error),
    );
  }

  async function runHandler(
    item: UploadItem,
    isCancelled: () => boolean,
  ): Promise<void> {
    const handler = handlerByKind.get(item.kind);
    if (!handler) {
      throw new Error(`No upload handler for kind "${item.kind}"`);
    }
    await handler.upload(item.payload, {
      throwIfCancelled() {
        if (isCancelled()) {
          throw new Error(`Upload ${item.id} was cancelled`);
        }
      },
    });
  }

  function scheduleRetry(id: string, error: unknown): void {
    const attemptCount = (backoffByItemId.get(id)?.attemptCount ?? 0) + 1;
    const retryAtMs = Date.now() + calculateRetryDelayMs(attemptCount, error);
    backoffByItemId.set(id, {attemptCount, retryAtMs});
    // Being offline explains itself, and the text would outlast it.
    const delayText = isOnline ? getDelayText(error) : undefined;
    store.dispatch(uploadDelayed({id, delayText}));
  }

  async function markFailed(id: string, error: unknown): Promise<void> {
    const errorText = getErrorText(error);
    const action = uploadStatusChanged({id, status: 'failed', errorText});
    // If the write fails, the item is still stored as pending and is sent again after a restart.
    await uploadStore.commit(() => action).catch(() => store.dispatch(action));
  }

  async function releaseItems(removedItems: UploadItem[]): Promise<void> {
    // A file that cannot be deleted only takes up space, so it does not fail the operation.
    await Promise.allSettled(
      removedItems.map(item => {
        backoffByItemId.delete(item.id);
        return handlerByKind.get(item.kind)?.removeSource?.(item.payload);
      }),
    );
    sendNextItem();
  }

  async function discard(
    isMatch: (item: UploadItem) => boolean,
  ): Promise<void> {
    const removedItems = await uploadStore.commit(items =>
      uploadsRemoved(items.filter(isMatch).map(item => item.id)),
    );
    await releaseItems(removedItems);
  }

  function retryPending(): void {
    backoffByItemId.clear();
    sendNextItem();
  }

  return {
    start() {
      isStarted = true;
      const unsubscribeSession = session.subscribe(retryPending);
      const unsubscribeNetwork = network.subscribe(isConnected => {
        isOnline = isConnected;
        retryPending();
      });
      // After a failed read, the next write reads again and reports the error to its caller.
      void uploadStore.load().then(sendNextItem, sendNextItem);
      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
        unsubscribeSession();
        unsubscribeNetwork();
      };
    },
    async enqueue(upload, options) {
      const isReplaced = (item: UploadItem): boolean =>
        options?.replacesGroup === true &&
        item.userId === upload.userId &&
        item.groupId === upload.groupId;
      const replacedItems = await uploadStore.commit(items =>
        uploadEnqueued({
          upload,
          replacedIds: items.filter(isReplaced).map(item => item.id),
        }),
      );
      await releaseItems(replacedItems);
    },
    retryGroup(groupId) {
      for (const {id, status} of getItems().filter(
        item => item.groupId === groupId,
      )) {
        backoffByItemId.delete(id);
        if (status === 'failed') {
          store.dispatch(uploadStatusChanged({id, status: 'pending'}));
        }
      }
      sendNextItem();
    },
    retryPending,
    discard,
  };
}
