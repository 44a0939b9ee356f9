import type {InfiniteData, QueryClient} from '@tanstack/react-query';
import type {Schemas} from './apiClient';
import type {paths} from './schema';

export type Ride = Schemas['Ride'];
export type RideListItem = Schemas['RideListItem'];
export type RidePages = InfiniteData<Schemas['RidePage'], string | undefined>;
export type RideFilter = Omit<
  NonNullable<paths['/rides']['get']['parameters']['query']>,
  'cursor' | 'limit'
>;

/** The first element is the resource name of the server's `invalidate` event. */
export const rideKeys = {
  all: ['rides'],
  lists: ['rides', 'list'],
  list: (filter: RideFilter) => ['rides', 'list', filter] as const,
  detail: (rideId: string) => ['rides', 'detail', rideId] as const,
  /** Below `detail`, so that it is removed with the ride. A trim changes `durationS`. */
  streams: (ride?: Pick<Ride, 'id' | 'durationS'> | null) =>
    ['rides', 'detail', ride?.id, 'streams', ride?.durationS] as const,
} as const;

export function compareNewestFirst(
  first: RideListItem,
  second: RideListItem,
): number {
  return Date.parse(second.start) - Date.parse(first.start);
}

/**
 * A ride has no figures on the server until its first analysis completes, so the phone's figures
 * stay in place until then.
 */
export function keepPhoneFigures<Item extends RideListItem>(
  serverRide: Item,
  phoneRide: Item | undefined,
): Item {
  if (serverRide.durationS !== null || phoneRide === undefined) {
    return serverRide;
  }
  const {title, effort, analysisState} = serverRide;
  return {...phoneRide, title, effort, analysisState};
}

export function getCachedRide(
  queryClient: QueryClient,
  rideId: string,
): Ride | undefined {
  return queryClient.getQueryData(rideKeys.detail(rideId));
}

/** Builds a ride from its list entry, which has no laps and only a coarse route. */
export function findListedRide(
  queryClient: QueryClient,
  rideId: string,
): Ride | undefined {
  const item = queryClient
    .getQueriesData<RidePages>({queryKey: rideKeys.lists})
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(candidate => candidate.id === rideId);
  return item && {...item, laps: [], polylines: item.thumbnailPolylines};
}

function updateLists(
  queryClient: QueryClient,
  updateItems: (items: RideListItem[]) => RideListItem[],
): void {
  queryClient.setQueriesData<RidePages>(
    {queryKey: rideKeys.lists},
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          items: updateItems(page.items),
        })),
      },
  );
}

export function updateCachedRide(
  queryClient: QueryClient,
  serverRide: Ride,
): void {
  const ride = keepPhoneFigures(
    serverRide,
    getCachedRide(queryClient, serverRide.id),
  );
  queryClient.setQueryData(rideKeys.detail(ride.id), ride);
  updateLists(queryClient, items =>
    items.map(item => (item.id === ride.id ? ride : item)),
  );
}

export function removeCachedRide(
  queryClient: QueryClient,
  rideId: string,
): void {
  queryClient.removeQueries({queryKey: rideKeys.detail(rideId)});
  updateLists(queryClient, items => items.filter(item => item.id !== rideId));
}

/** Adds `ride` to the unfiltered list, which is created if it has never been fetched. */
export function insertCachedRide(queryClient: QueryClient, ride: Ride): void {
  updateCachedRide(queryClient, ride);
  queryClient.setQueryData<RidePages>(rideKeys.list({}), data => {
    if (data?.pages.some(page => page.items.some(({id}) => id === ride.id))) {
      return data;
    }
    const [firstPage, ...laterPages] = data?.pages ?? [];
    return {
      pageParams: data?.pageParams ?? [undefined],
      pages: [
        {
          items: [ride, ...(firstPage?.items ?? [])],
          nextCursor: firstPage?.nextCursor ?? null,
        },
        ...laterPages,
      ],
    };
  });
}
