import {useSyncExternalStore} from 'react';
import {useAppServices} from '../../core/AppServicesContext';
import {useAppSelector} from '../../core/hooks';
import type {LightStatuses} from '../../devices/lights/lightManager';
import {
  type LightPairing,
  selectLightPairings,
} from '../../devices/lights/lightsSlice';
import {useSession} from '../../hooks/useSession';

export function useLightStatuses(): LightStatuses {
  const {subscribe, getState} = useAppServices().lights;
  return useSyncExternalStore(subscribe, getState);
}

export function useLightPairings(): LightPairing[] {
  const {userId} = useSession();
  return useAppSelector(state => selectLightPairings(state, userId));
}
