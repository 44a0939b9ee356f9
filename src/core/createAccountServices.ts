import type {QueryClient} from '@tanstack/react-query';
import type {PlatformServices} from '../platform/services';
import {
  createApiClient,
  createAuthHeaders,
  type ApiClient,
} from '../services/apiClient';
import {createSession, type Session} from '../services/session';
import {createPersistedCache} from './persistedCache';
import {createQueryClient} from './queryClient';

export interface AccountServices {
  api: ApiClient;
  queryClient: QueryClient;
  session: Session;
}

/** Connects the API client, the query cache and the session, and starts restoring them. */
export function createAccountServices({
  platform,
  apiBaseUrl,
}: {
  platform: Pick<PlatformServices, 'network' | 'secureStorage' | 'storage'>;
  apiBaseUrl: string;
}): AccountServices {
  const queryClient = createQueryClient(platform.network);
  const api: ApiClient = createApiClient({
    baseUrl: apiBaseUrl,
    getToken: () => session.getState().token,
    onUnauthorized: token => void session.expireToken(token),
  });
  const session: Session = createSession({
    secureStorage: platform.secureStorage,
    cache: createPersistedCache(queryClient, platform.storage),
    revokeToken: token =>
      api.POST('/auth/logout', {headers: createAuthHeaders(token)}),
  });

  platform.network.subscribe(isOnline => {
    if (isOnline) {
      void session.revokePendingTokens();
    }
  });
  void session.restore();

  return {api, queryClient, session};
}
