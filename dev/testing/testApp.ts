import {
  type AppServices,
  createAppServices,
} from '../../src/core/createAppServices';
import type {Schemas} from '../../src/services/apiClient';
import type {Session} from '../../src/services/session';
import {
  createFakePlatform,
  type FakePlatform,
} from '../fakes/createFakePlatform';
import {
  createFakeApi,
  FAKE_API_BASE_URL,
  type FakeApi,
  installFakeApi,
} from './fakeApi';
import {runningServices} from './runningServices';
import {createTestUser} from './testUser';

export interface TestAppOptions {
  platform?: FakePlatform;
  /** The signed-in user; null starts signed out. */
  user?: Schemas['User'] | null;
  /** Adds handlers before the first request. `/users/me` and an empty `/rides` already answer. */
  setUpApi?(api: FakeApi): void;
}

export interface TestApp {
  api: FakeApi;
  platform: FakePlatform;
  services: AppServices;
}

function addDefaultHandlers(api: FakeApi, initialUser: Schemas['User']): void {
  let user = initialUser;
  api.on('GET', '/users/me', () => user);
  api.on('PATCH', '/users/me', ({body}) => {
    user = Object.assign({...user}, body);
    return user;
  });
  api.on('POST', '/auth/logout', () => undefined);
  api.on('GET', '/rides', () => ({items: [], nextCursor: null}));
  api.on('GET', '/plan/calendar', () => ({sessions: [], rides: [], weeks: []}));
}

function waitForRestore(session: Session): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = session.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Creates the real services on a fake phone and a fake API. */
export async function createTestApp({
  platform = createFakePlatform(),
  user = createTestUser(),
  setUpApi,
}: TestAppOptions = {}): Promise<TestApp> {
  const api = createFakeApi();
  addDefaultHandlers(api, user ?? createTestUser());
  setUpApi?.(api);
  installFakeApi(api, platform.network);

  const services = createAppServices({platform, apiBaseUrl: FAKE_API_BASE_URL});
  runningServices.add(services);
  // A retry delay would make every test of an error state wait for seconds.
  services.queryClient.setQueryDefaults([], {retry: false});
  await waitForRestore(services.session);
  if (user !== null) {
    await services.session.signIn({userId: user.id, token: 'test-token'});
  }
  return {api, platform, services};
}
