import {
  keepPreviousData,
  type QueryClient,
  queryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useAppServices} from '../core/AppServicesContext';
import type {LocalFile} from '../platform/types';
import {type ApiClient, getData, type Schemas} from './apiClient';
import {downloadFile, uploadFile} from './fileTransfer';

export type Route = Schemas['Route'];
export type RouteDraft = Schemas['RouteDraft'];
export type RouteSummary = Schemas['RouteSummary'];
export type RoutePreference = Route['preference'];

export const MAX_ROUTE_NAME_LENGTH = 100;
export const MAX_WAYPOINT_COUNT = 50;
/** The routes of the first page are fetched ahead, so that they open offline. */
const PAGE_SIZE = 30;

export const routeKeys = {
  list: ['routes', 'list'],
  detail: (id: string) => ['routes', 'detail', id],
  draft: (request: Schemas['RouteRequest']) => ['routeDrafts', request],
} as const;

function getRouteOptions(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: routeKeys.detail(id),
    queryFn: () => getData(api.GET('/routes/{id}', {params: {path: {id}}})),
    meta: {isEssential: true},
  });
}

function prefetchChangedRoutes(
  api: ApiClient,
  queryClient: QueryClient,
  summaries: RouteSummary[],
): void {
  for (const {id, updatedAt} of summaries) {
    const options = getRouteOptions(api, id);
    if (queryClient.getQueryData(options.queryKey)?.updatedAt !== updatedAt) {
      void queryClient.prefetchQuery({...options, staleTime: 0});
    }
  }
}

export function useRouteList(): UseInfiniteQueryResult<RouteSummary[]> {
  const {api, queryClient} = useAppServices();
  return useInfiniteQuery({
    queryKey: routeKeys.list,
    async queryFn({pageParam: cursor}) {
      const page = await getData(
        api.GET('/routes', {params: {query: {cursor, limit: PAGE_SIZE}}}),
      );
      if (cursor === undefined) {
        prefetchChangedRoutes(api, queryClient, page.items);
      }
      return page;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
    meta: {isEssential: true},
  });
}

export function useSavedRoute(id: string): UseQueryResult<Route> {
  return useQuery(getRouteOptions(useAppServices().api, id));
}

/** Keeps the previous draft, with the request that produced it, while the next one loads. */
export function useRouteDraft(
  request: Schemas['RouteRequest'],
): UseQueryResult<{draft: RouteDraft; request: Schemas['RouteRequest']}> {
  const {api} = useAppServices();
  const isEnabled = request.waypoints.length >= 2;
  return useQuery({
    queryKey: routeKeys.draft(request),
    queryFn: async () => ({
      draft: await getData(api.POST('/routes', {body: request})),
      request,
    }),
    enabled: isEnabled,
    placeholderData: isEnabled ? keepPreviousData : undefined,
    gcTime: 0,
  });
}

export function usePlanLoop(): UseMutationResult<
  RouteDraft,
  Error,
  Schemas['LoopRequest']
> {
  const {api} = useAppServices();
  return useMutation({
    mutationFn: body => getData(api.POST('/routes/loops', {body})),
  });
}

function useRouteMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Route>,
): UseMutationResult<Route, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(route) {
      queryClient.setQueryData(routeKeys.detail(route.id), route);
      void queryClient.invalidateQueries({queryKey: routeKeys.list});
    },
  });
}

export function useSaveRoute(
  id: string,
): UseMutationResult<Route, Error, Schemas['RouteUpload']> {
  const {api} = useAppServices();
  return useRouteMutation(body =>
    getData(api.PUT('/routes/{id}', {params: {path: {id}}, body})),
  );
}

export function useRenameRoute(
  id: string,
): UseMutationResult<Route, Error, string> {
  const {api} = useAppServices();
  return useRouteMutation(name =>
    getData(api.PATCH('/routes/{id}', {params: {path: {id}}, body: {name}})),
  );
}

export function useImportRoute(): UseMutationResult<Route, Error, LocalFile> {
  const services = useAppServices();
  return useRouteMutation(file =>
    uploadFile<Route>(services, '/routes/imports', {file}).finally(() =>
      services.platform.files.remove(file.path),
    ),
  );
}

export function useDeleteRoute(
  id: string,
): UseMutationResult<unknown, Error, void> {
  const {api, queryClient} = useAppServices();
  return useMutation({
    mutationFn: () => api.DELETE('/routes/{id}', {params: {path: {id}}}),
    onSuccess() {
      queryClient.removeQueries({queryKey: routeKeys.detail(id)});
      void queryClient.invalidateQueries({queryKey: routeKeys.list});
    },
  });
}

/** Opens the share sheet with the route as a GPX file. */
export function useShareRoute({
  id,
  name,
}: Route): UseMutationResult<void, Error, void> {
  const services = useAppServices();
  const {files, sharing} = services.platform;
  return useMutation({
    async mutationFn() {
      const filename = `${name.replace(/[\\/:*?"<>|%#\s]+/g, '-').slice(0, 50)}.gpx`;
      const path = `${files.cacheDirectory}/routes/${filename}`;
      await downloadFile(services, `/routes/${id}/gpx`, {path});
      await sharing.shareFile({
        path,
        name: filename,
        mimeType: 'application/gpx+xml',
      });
    },
  });
}
