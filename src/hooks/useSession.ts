import {useSyncExternalStore} from 'react';
import {useAppServices} from '../core/AppServicesContext';
import type {SessionState} from '../services/session';

export function useSession(): SessionState {
  const {session} = useAppServices();
  return useSyncExternalStore(session.subscribe, session.getState);
}
