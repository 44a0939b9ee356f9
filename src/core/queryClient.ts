import {focusManager, onlineManager, QueryClient} from '@tanstack/react-query';
import {AppState} from 'react-native';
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
    const subscription = AppState.addEventListener('change', appState =>
      setFocused(appState === 'active'),
    );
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
