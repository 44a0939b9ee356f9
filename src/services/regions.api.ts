import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {useAppServices} from '../core/AppServicesContext';
import {getData} from './apiClient';
import type {Region, TilePack} from './tilePacks';

export function useRegions(): UseQueryResult<Region[]> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: ['regions'],
    queryFn: async () => (await getData(api.GET('/regions'))).items,
    meta: {isEssential: true},
  });
}

/** The tile packs on this phone, complete or not. */
export function useTilePacks(): readonly TilePack[] {
  const {tilePacks} = useAppServices();
  return useSyncExternalStore(tilePacks.subscribe, tilePacks.getPacks);
}
