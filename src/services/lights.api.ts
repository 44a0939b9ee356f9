import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useAppServices} from '../core/AppServicesContext';
import type {Light} from '../devices/lights/lightTypes';
import {getData} from './apiClient';
import {userKeys} from './users.api';

export const MAX_LIGHT_NAME_LENGTH = 40;
export const MAX_PRESET_COUNT = 20;
const LIGHTS_KEY = ['lights'];

export function getCachedLights(queryClient: QueryClient): Light[] | undefined {
  return queryClient.getQueryData(LIGHTS_KEY);
}

export function useLights(): UseQueryResult<Light[]> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: LIGHTS_KEY,
    queryFn: async () => (await getData(api.GET('/lights'))).items,
    meta: {isEssential: true},
  });
}

export function useSaveLight(): UseMutationResult<unknown, Error, Light> {
  const {api} = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({id, ...body}) =>
      api.PUT('/lights/{id}', {params: {path: {id}}, body}),
    onSuccess: () =>
      Promise.all(
        [LIGHTS_KEY, userKeys.profile].map(queryKey =>
          queryClient.invalidateQueries({queryKey}),
        ),
      ),
  });
}

export function useDeleteLight(): UseMutationResult<unknown, Error, string> {
  const {api} = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: id => api.DELETE('/lights/{id}', {params: {path: {id}}}),
    onSuccess: () => void queryClient.invalidateQueries({queryKey: LIGHTS_KEY}),
  });
}
