import {act, waitFor} from '@testing-library/react-native';
import {createTestUser, renderScreen} from '../../dev/testing';
import {changePreferences} from '../core/preferencesSlice';
import {getCachedUser, getPhoneTimezone} from '../services/users.api';
import {useUserSync} from './useUserSync';

function UserSync() {
  useUserSync();
  return null;
}

it('replaces a stored timezone that differs from the phone', async () => {
  const user = createTestUser({timezone: 'Pacific/Chatham'});
  const {services} = await renderScreen(UserSync, {user});
  await waitFor(() =>
    expect(getCachedUser(services.queryClient)?.timezone).toBe(
      getPhoneTimezone(),
    ),
  );
});

it('sends an offline preference change after reconnecting', async () => {
  const user = createTestUser();
  const {platform, services} = await renderScreen(UserSync, {user});
  const {queryClient, store} = services;
  await waitFor(() => expect(getCachedUser(queryClient)).toBeDefined());
  act(() => platform.network.setOnline(false));
  act(
    () =>
      void store.dispatch(
        changePreferences({userId: user.id, changes: {theme: 'dark'}}),
      ),
  );

  act(() => platform.network.setOnline(true));

  await waitFor(() =>
    expect(store.getState().preferences.unsyncedByUserId).toEqual({}),
  );
  expect(getCachedUser(queryClient)?.theme).toBe('dark');
});
