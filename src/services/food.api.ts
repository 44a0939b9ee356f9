import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useAppServices} from '../core/AppServicesContext';
import {getData, type Schemas} from './apiClient';
import {ApiError} from './apiError';

export type Food = Schemas['Food'];
export type Portion = Schemas['Portion'];
export type OwnFoodUpload = Schemas['UserFood'] & {id: string};

const foodKeys = {
  all: ['foods'],
  own: ['foods', 'own'],
  search: (text: string) => ['foods', 'search', text],
} as const;

export function useFoodSearch(text: string): UseQueryResult<Food[]> {
  const {api} = useAppServices();
  const params = {query: {q: text}};
  return useQuery({
    queryKey: foodKeys.search(text),
    queryFn: async () =>
      (await getData(api.GET('/food/search', {params}))).items,
    enabled: text !== '',
    // Each pause in typing makes a query, and those must not fill the persisted cache.
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
}

/** Resolves with null for an unknown code. */
export function useBarcodeLookup(): UseMutationResult<
  Food | null,
  Error,
  string
> {
  const {api} = useAppServices();
  return useMutation({
    mutationFn: code =>
      getData(api.GET('/food/barcode/{code}', {params: {path: {code}}})).catch(
        error => {
          if (error instanceof ApiError && error.status === 404) {
            return null;
          }
          throw error;
        },
      ),
  });
}

export function useOwnFoods(): UseQueryResult<Food[]> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: foodKeys.own,
    queryFn: async () => (await getData(api.GET('/food/mine'))).items,
    meta: {isEssential: true},
  });
}

export function useSaveOwnFood(): UseMutationResult<
  Food,
  Error,
  OwnFoodUpload
> {
  const {api} = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({id, ...body}) =>
      getData(api.PUT('/food/mine/{id}', {params: {path: {id}}, body})),
    onSuccess: () => queryClient.invalidateQueries({queryKey: foodKeys.all}),
  });
}

export function useDeleteOwnFood(): UseMutationResult<unknown, Error, string> {
  const {api} = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: id => api.DELETE('/food/mine/{id}', {params: {path: {id}}}),
    onSuccess: () => queryClient.invalidateQueries({queryKey: foodKeys.all}),
  });
}
