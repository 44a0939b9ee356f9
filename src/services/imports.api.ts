import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {useAppServices} from '../core/AppServicesContext';
import {getData, type Schemas} from './apiClient';
import {IMPORTS_QUERY_KEY, type ImportUpload} from './importUploader';

export type ImportDetail = Schemas['Import'];
export type ImportListItem = Schemas['ImportListItem'];
export type ImportResult = Schemas['ImportResult'];

const POLL_INTERVAL_MS = 2000;

const importKeys = {
  list: [IMPORTS_QUERY_KEY, 'list'],
  detail: (importId: string) => [IMPORTS_QUERY_KEY, 'detail', importId],
};

function isPending({state}: Pick<ImportListItem, 'state'>): boolean {
  return state === 'pending';
}

/** The files that have not reached the server yet. */
export function useImportUploads(): readonly ImportUpload[] {
  const {importUploader} = useAppServices();
  return useSyncExternalStore(
    importUploader.subscribe,
    importUploader.getUploads,
  );
}

/** The rider's imports, newest first. Polls while one is running. */
export function useImportList(): UseInfiniteQueryResult<ImportListItem[]> {
  const {api} = useAppServices();
  return useInfiniteQuery({
    queryKey: importKeys.list,
    queryFn: ({pageParam}) =>
      getData(
        api.GET('/rides/imports', {params: {query: {cursor: pageParam}}}),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({pages}) => pages.flatMap(page => page.items),
    staleTime: 0,
    refetchInterval: ({state}) =>
      state.data?.pages.some(page => page.items.some(isPending))
        ? POLL_INTERVAL_MS
        : false,
  });
}

/** One import with the result of each file. Polls while it is running. */
export function useImport(importId: string): UseQueryResult<ImportDetail> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: importKeys.detail(importId),
    queryFn: () =>
      getData(api.GET('/rides/imports/{id}', {params: {path: {id: importId}}})),
    // An archive's results would crowd rides out of the offline cache.
    gcTime: 0,
    refetchInterval: ({state}) =>
      state.data && isPending(state.data) ? POLL_INTERVAL_MS : false,
  });
}
