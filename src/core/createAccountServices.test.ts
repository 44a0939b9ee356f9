import {createAccountServices} from './createAccountServices';
import {MAX_CACHE_LENGTH} from './persistedCache';

const ANNA = {userId: 'anna', token: 'anna-token'};
const BEN = {userId: 'ben', token: 'ben-token'};
const DAY_MS = 86_400_000;
const fetchMock = jest.spyOn(globalThis, 'fetch');

function createStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

function createPlatform() {
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    storage: createStorage(),
    secureStorage: createStorage(),
    network: {
      subscribe(listener: (isOnline: boolean) => void) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
      listeners,
      emitOnline: () => listeners.forEach(listener => listener(true)),
    },
  };
}

let platform: ReturnType<typeof createPlatform>;

const flushTimers = () => jest.advanceTimersByTimeAsync(2_000);

async function startApp() {
  await flushTimers();
  // Subscriptions of the previous process end with it.
  platform.network.listeners.clear();
  const services = createAccountServices({
    platform,
    apiBaseUrl: 'https://api.test',
  });
  await flushTimers();
  return services;
}

async function startSignedInApp() {
  const services = await startApp();
  await services.session.signIn(ANNA);
  return services;
}

function mockStatus(status: number) {
  fetchMock.mockReset();
  fetchMock.mockImplementation(async () => new Response(null, {status}));
}

function getRevokedTokens() {
  return fetchMock.mock.calls
    .map(([request]) => request as Request)
    .filter(request => request.url.endsWith('/auth/logout'))
    .map(request => request.headers.get('Authorization'));
}

beforeEach(() => {
  jest.useFakeTimers();
  platform = createPlatform();
  mockStatus(204);
});
afterEach(() => jest.useRealTimers());

describe('session', () => {
  it('starts signed out', async () => {
    const {session} = await startApp();
    expect(session.getState().status).toBe('signedOut');
  });

  it('stays signed in after a restart', async () => {
    await startSignedInApp();
    const {session} = await startApp();
    expect(session.getState()).toEqual({status: 'signedIn', ...ANNA});
  });

  it('revokes the token at sign-out', async () => {
    const {session} = await startSignedInApp();
    await session.signOut();
    await flushTimers();
    expect(getRevokedTokens()).toEqual(['Bearer anna-token']);
  });

  it('revokes the token of an offline sign-out after reconnecting', async () => {
    const {session} = await startSignedInApp();
    fetchMock.mockRejectedValue(new TypeError('Network request failed'));
    await session.signOut();
    await startApp();

    mockStatus(204);
    platform.network.emitOnline();
    await flushTimers();

    expect(getRevokedTokens()).toEqual(['Bearer anna-token']);
  });

  it('signs out after HTTP 401', async () => {
    const {api, session} = await startSignedInApp();
    mockStatus(401);
    await api.GET('/users/me').catch(() => undefined);
    expect(session.getState()).toMatchObject({
      status: 'signedOut',
      hasExpired: true,
    });
  });

  it('ignores HTTP 401 for the token of an earlier session', async () => {
    const {session} = await startApp();
    await session.signIn(BEN);
    await session.expireToken(ANNA.token);
    expect(session.getState().userId).toBe('ben');
  });
});

describe('persisted cache', () => {
  it('restores data after six months', async () => {
    (await startSignedInApp()).queryClient.setQueryData(['rides'], ['ride-1']);
    await jest.advanceTimersByTimeAsync(180 * DAY_MS);
    const {queryClient} = await startApp();
    expect(queryClient.getQueryData(['rides'])).toEqual(['ride-1']);
  });

  it('restores data whose refetch failed', async () => {
    const first = await startSignedInApp();
    first.queryClient.setQueryData(['rides'], ['ride-1']);
    await first.queryClient.prefetchQuery({
      queryKey: ['rides'],
      queryFn: () => Promise.reject(new Error()),
      staleTime: 0,
    });
    const {queryClient} = await startApp();
    expect(queryClient.getQueryData(['rides'])).toEqual(['ride-1']);
  });

  it('is removed at sign-out', async () => {
    const {queryClient, session} = await startSignedInApp();
    queryClient.setQueryData(['rides'], ['ride-1']);
    await session.signOut();
    await flushTimers();
    expect(queryClient.getQueryData(['rides'])).toBeUndefined();
    expect(platform.storage.items.size).toBe(0);
  });

  it('is not restored for another user', async () => {
    (await startSignedInApp()).queryClient.setQueryData(['rides'], ['ride-1']);
    platform.secureStorage.items.clear();
    const {queryClient, session} = await startApp();
    await session.signIn(BEN);
    expect(queryClient.getQueryData(['rides'])).toBeUndefined();
  });

  it('drops the oldest inessential query above the size limit', async () => {
    const first = await startSignedInApp();
    first.queryClient.setQueryDefaults(['users'], {meta: {isEssential: true}});
    for (const name of ['users', 'older', 'newer']) {
      first.queryClient.setQueryData(
        [name],
        'x'.repeat(MAX_CACHE_LENGTH * 0.4),
      );
      await flushTimers();
    }
    const {queryClient} = await startApp();
    const queries = queryClient.getQueryCache().getAll();
    expect(queries.map(query => query.queryKey[0])).toEqual(['users', 'newer']);
  });
});
