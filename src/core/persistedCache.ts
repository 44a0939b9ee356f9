import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {QueryClient} from '@tanstack/react-query';
import {
  persistQueryClient,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import type {KeyValueStorage} from '../platform/storage';
import type {Unsubscribe} from '../platform/types';

const STORAGE_KEY = 'queryCache';
/** Increment when a cached response changes shape incompatibly. */
const CACHE_VERSION = 1;
/** Android's SQLite cursor cannot read a row larger than 2 MB. */
export const MAX_CACHE_LENGTH = 1_500_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

export interface PersistedCache {
  /** Restores the queries of `userId`, discards any other user's, and saves each change. */
  open(userId: string): Promise<void>;
  /** Stops saving and removes all server data from memory and storage. */
  clear(): Promise<void>;
}

/** Orders queries with `meta.isEssential` first, then the most recently fetched. */
function compareByPriority(first: PersistedQuery, second: PersistedQuery) {
  return (
    Number(second.meta?.isEssential === true) -
      Number(first.meta?.isEssential === true) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function serializeWithinLimit(client: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  let totalLength = 0;
  for (const query of [...client.clientState.queries].sort(compareByPriority)) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength <= MAX_CACHE_LENGTH) {
      // An ApiError does not survive JSON, and the data is still valid without it.
      queries.push({
        ...query,
        state: {...query.state, status: 'success', error: null},
      });
      totalLength += queryLength;
    }
  }
  return JSON.stringify({...client, clientState: {mutations: [], queries}});
}

export function createPersistedCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): PersistedCache {
  const persister = createAsyncStoragePersister({
    storage,
    key: STORAGE_KEY,
    serialize: serializeWithinLimit,
  });
  let stopSaving: Unsubscribe | undefined;

  return {
    async open(userId) {
      stopSaving?.();
      // A request of the previous user can have completed after `clear`.
      queryClient.removeQueries();
      const [unsubscribe, restoration] = persistQueryClient({
        queryClient,
        persister,
        buster: `${CACHE_VERSION}:${userId}`,
        maxAge: Infinity,
        dehydrateOptions: {
          shouldDehydrateQuery: query => query.state.data !== undefined,
        },
      });
      stopSaving = unsubscribe;
      // The library discards an unreadable cache; the queries then refetch.
      await restoration.catch(() => undefined);
    },
    async clear() {
      stopSaving?.();
      queryClient.clear();
      await persister.removeClient();
    },
  };
}
