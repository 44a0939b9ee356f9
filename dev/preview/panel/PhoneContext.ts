import {createContext, useContext, useSyncExternalStore} from 'react';
import type {PhoneHandle} from '../phone/phoneHandle';
import type {SimulatorSettings} from '../phone/settings';

export const PhoneContext = createContext<PhoneHandle | null>(null);

/** Renders the caller again whenever the simulator publishes its state. */
export function usePhone(): PhoneHandle & {settings: SimulatorSettings} {
  const phone = useContext(PhoneContext);
  if (phone === null) {
    throw new Error('usePhone requires a PhoneContext provider');
  }
  const {subscribe, getSettings} = phone.simulator;
  return {...phone, settings: useSyncExternalStore(subscribe, getSettings)};
}
