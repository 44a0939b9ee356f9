import {
  type QueryClient,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useAppServices} from '../core/AppServicesContext';
import {type ApiClient, getData, type Schemas} from './apiClient';
import {ApiError} from './apiError';
import {
  findListedRide,
  getCachedRide,
  keepPhoneFigures,
  type Ride,
  type RideFilter,
  rideKeys,
  type RideListItem,
} from './rideCache';
import {
  applyQueuedChanges,
  isRideDeleted,
  mergeRideList,
  selectQueuedRides,
  type SyncState,
} from './uploads/rideItems';
import {useUploads} from './uploads/useUploads';

export type {Ride, RideFilter, RideListItem, SyncState};
export type RideStreams = Schemas['RideStreams'];

export const MAX_TITLE_LENGTH = 200;
const FILTERED_LIST_GC_TIME_MS = 60_000;
const ANALYSIS_POLL_INTERVAL_MS = 5_000;
const NO_FILTER: RideFilter = {};

interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

interface RideListState extends QueryState<(RideListItem & SyncState)[]> {
  hasNextPage: boolean;
  fetchNextPage(): void;
}

async function fetchRidePage(
  api: ApiClient,
  queryClient: QueryClient,
  query: RideFilter & {cursor?: string},
): Promise<Schemas['RidePage']> {
  const page = await getData(api.GET('/rides', {params: {query}}));
  return {
    ...page,
    items: page.items.map(item =>
      keepPhoneFigures(item, getCachedRide(queryClient, item.id)),
    ),
  };
}

export function isFilterActive(filter: RideFilter): boolean {
  return Object.values(filter).some(value => value !== undefined);
}

/** The server's rides with the queued changes applied. Unsynced rides join the unfiltered list. */
export function useRideList(filter: RideFilter = NO_FILTER): RideListState {
  const {api} = useAppServices();
  const queryClient = useQueryClient();
  const items = useUploads();
  const isFiltered = isFilterActive(filter);
  const query = useInfiniteQuery({
    queryKey: rideKeys.list(filter),
    queryFn: ({pageParam}) =>
      fetchRidePage(api, queryClient, {...filter, cursor: pageParam}),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    gcTime: isFiltered ? FILTERED_LIST_GC_TIME_MS : Infinity,
    meta: {isEssential: !isFiltered},
  });
  const pages = query.data?.pages;
  const data = useMemo(() => {
    const queuedRides = isFiltered ? [] : selectQueuedRides(items);
    const serverRides = pages?.flatMap(page => page.items) ?? [];
    return pages || queuedRides.length > 0
      ? mergeRideList([...serverRides, ...queuedRides], items)
      : undefined;
  }, [pages, items, isFiltered]);
  return {
    data,
    error: query.error,
    refetch: query.refetch,
    hasNextPage: query.hasNextPage,
    fetchNextPage: () => void query.fetchNextPage({cancelRefetch: false}),
  };
}

/** One ride, from the queue, the server or the cached list. `data` is null for a deleted ride. */
export function useRide(rideId: string): QueryState<(Ride & SyncState) | null> {
  const {api} = useAppServices();
  const queryClient = useQueryClient();
  const items = useUploads();
  const queuedRide = useMemo(
    () => selectQueuedRides(items).find(ride => ride.id === rideId),
    [items, rideId],
  );
  const query = useQuery({
    queryKey: rideKeys.detail(rideId),
    queryFn: async () =>
      keepPhoneFigures(
        await getData(api.GET('/rides/{id}', {params: {path: {id: rideId}}})),
        getCachedRide(queryClient, rideId),
      ),
    enabled: queuedRide === undefined,
    // Some networks block the WebSocket that announces the result.
    refetchInterval: ({state}) =>
      state.data?.analysisState === 'pending' && ANALYSIS_POLL_INTERVAL_MS,
  });
  const isMissing =
    query.error instanceof ApiError && query.error.status === 404;
  const data = useMemo(() => {
    if (isRideDeleted(items, rideId) || (isMissing && !queuedRide)) {
      return null;
    }
    const ride =
      queuedRide ?? query.data ?? findListedRide(queryClient, rideId);
    return ride && applyQueuedChanges(ride, items);
  }, [queuedRide, query.data, isMissing, items, queryClient, rideId]);
  return {data, error: query.error, refetch: query.refetch};
}

/** The number of the signed-in user's rides that exist only on this phone. */
export function useUnsyncedRideCount(): number {
  return useUploads().filter(item => item.kind === 'ride').length;
}

/** The chart samples, which exist once the server has analysed the ride. */
export function useRideStreams(
  ride: Ride | null | undefined,
): UseQueryResult<RideStreams> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: rideKeys.streams(ride),
    queryFn:
      ride?.analysisState === 'complete'
        ? () =>
            getData(
              api.GET('/rides/{id}/streams', {params: {path: {id: ride.id}}}),
            )
        : skipToken,
  });
}
