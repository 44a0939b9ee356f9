import {
  keepPreviousData,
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
const PAGE_SIZE = 100;

const routeKeys = {
  list: ['routes', 'list'],
  detail: (id: string) => ['routes', 'detail', id],
  stored: (id: string) => ['storedRoutes', id],
  draft: (request: Schemas['RouteRequest']) => ['routeDrafts', request],
} as const;

export function fetchRoute(api: ApiClient, id: string): Promise<Route> {
  return getData(api.GET('/routes/{id}', {params: {path: {id}}}));
}

async function fetchSummaries(
  api: ApiClient,
  cursor?: string,
): Promise<RouteSummary[]> {
  const {items, nextCursor} = await getData(
    api.GET('/routes', {params: {query: {cursor, limit: PAGE_SIZE}}}),
  );
  return nextCursor === null
    ? items
    : [...items, ...(await fetchSummaries(api, nextCursor))];
}

/** Every saved route, newest first. Fetching the list also stores the routes for offline use. */
export function useRouteList(): UseQueryResult<RouteSummary[]> {
  const {api, routeFiles} = useAppServices();
  return useQuery({
    queryKey: routeKeys.list,
    async queryFn() {
      const summaries = await fetchSummaries(api);
      void routeFiles.sync(summaries);
      return summaries;
    },
    meta: {isEssential: true},
  });
}

/** Returns the stored copy until the server answers. */
export function useSavedRoute(
  id: string,
): Pick<UseQueryResult<Route>, 'data' | 'error' | 'refetch'> {
  const {api, routeFiles} = useAppServices();
  const {data: storedRoute} = useQuery({
    queryKey: routeKeys.stored(id),
    queryFn: () => routeFiles.read(id),
    gcTime: 0,
  });
  const {data, error, refetch} = useQuery({
    queryKey: routeKeys.detail(id),
    queryFn: () => fetchRoute(api, id),
  });
  return {data: data ?? storedRoute ?? undefined, error, refetch};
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
