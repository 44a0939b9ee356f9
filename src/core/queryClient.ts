import {focusManager, onlineManager, QueryClient} from '@tanstack/react-query';
import {AppState, type AppStateStatus} from 'react-native';
import type {NetworkStatus} from '../platform/network';
import {ApiError, isRetryableError} from '../services/apiError';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isTimeout = error instanceof ApiError && error.code === 'timeout';
  return (
    failureCount < MAX_RETRY_COUNT &&
    onlineManager.isOnline() &&
    isRetryableError(error) &&
    !isTimeout
  );
}

/**
 * With `networkMode: 'always'`, an offline call fails instead of pausing. A failed
 * refetch keeps its `data`, so screens check `data` before `error`.
 */
export function createQueryClient(network: NetworkStatus): QueryClient {
  onlineManager.setEventListener(setOnline => network.subscribe(setOnline));
  focusManager.setEventListener(setFocused => {
    // iOS is `inactive` behind every system prompt, which must not disconnect the ring.
    const updateFocus = (appState: AppStateStatus) =>
      setFocused(appState !== 'background');
    // Android starts the app without an activity to deliver a reminder.
    updateFocus(AppState.currentState);
    const subscription = AppState.addEventListener('change', updateFocus);
    return () => subscription.remove();
  });

  return new QueryClient({
    defaultOptions: {
      queries: {
        // Collected queries would also leave the persisted cache.
        gcTime: Infinity,
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetryQuery,
        staleTime: STALE_TIME_MS,
      },
      mutations: {gcTime: 0, networkMode: 'always'},
    },
  });
}
