import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import uuid from 'react-native-uuid';
import {useAppServices} from '../core/AppServicesContext';
import type {LocalFile} from '../platform/types';
import {getData, type Schemas} from './apiClient';
import {ApiError} from './apiError';
import {fuelKeys} from './mealCache';
import {uploadMedia} from './uploads/mediaUploads';

export type Analysis = Schemas['Analysis'];
export type Recents = Schemas['Recents'];
export type SavedMeal = Schemas['SavedMeal'];

const PHOTO_UPLOAD_TIMEOUT_MS = 15_000;
const SAVED_MEALS_KEY = ['savedMeals'];

export function useRecents(): UseQueryResult<Recents> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: fuelKeys.recents,
    queryFn: () => getData(api.GET('/meals/recent')),
    meta: {isEssential: true},
  });
}

export function useSavedMeals(): UseQueryResult<SavedMeal[]> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: SAVED_MEALS_KEY,
    queryFn: async () => (await getData(api.GET('/saved-meals'))).items,
    meta: {isEssential: true},
  });
}

export function useStoreSavedMeal(): UseMutationResult<
  unknown,
  Error,
  SavedMeal
> {
  const {api} = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({id, ...body}) =>
      api.PUT('/saved-meals/{id}', {params: {path: {id}}, body}),
    onSuccess: () => queryClient.invalidateQueries({queryKey: SAVED_MEALS_KEY}),
  });
}

export function useDeleteSavedMeal(): UseMutationResult<
  unknown,
  Error,
  string
> {
  const {api} = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: id => api.DELETE('/saved-meals/{id}', {params: {path: {id}}}),
    onSuccess: () => queryClient.invalidateQueries({queryKey: SAVED_MEALS_KEY}),
  });
}

export function useAnalyzeText(): UseMutationResult<Analysis, Error, string> {
  const {api} = useAppServices();
  return useMutation({
    mutationFn: text => getData(api.POST('/meals/analyze', {body: {text}})),
  });
}

function rejectAfterTimeout(
  promise: Promise<void>,
  timeoutMs: number,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const message = `No response within ${timeoutMs} ms`;
    const timer = setTimeout(
      () => reject(new ApiError({status: null, code: 'timeout', message})),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export interface PhotoAnalysis extends Analysis {
  /** The server's copy, which a meal can refer to. It expires unless one does. */
  mediaId: string;
}

export function useAnalyzePhoto(): UseMutationResult<
  PhotoAnalysis,
  Error,
  LocalFile
> {
  const services = useAppServices();
  const {api} = services;
  return useMutation({
    async mutationFn(file) {
      const mediaId = uuid.v4();
      const upload = uploadMedia(services, file, {id: mediaId});
      try {
        await rejectAfterTimeout(upload, PHOTO_UPLOAD_TIMEOUT_MS);
        const call = api.POST('/meals/analyze', {body: {mediaId}});
        return {...(await getData(call)), mediaId};
      } catch (error) {
        // Only an analysed copy expires. One that could not be deleted only takes up space.
        const params = {path: {id: mediaId}};
        upload
          .then(() => api.DELETE('/media/{id}', {params}))
          .catch(() => undefined);
        throw error;
      }
    },
  });
}
