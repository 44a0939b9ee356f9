import {createContext, useContext} from 'react';
import type {AppServices} from './createAppServices';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (services === null) {
    throw new Error('useAppServices requires an AppServicesContext provider');
  }
  return services;
}
