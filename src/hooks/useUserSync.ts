import {focusManager} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore} from 'react';
import {useAppDispatch} from '../core/hooks';
import {confirmPreferences} from '../core/preferencesSlice';
import {getPhoneTimezone, useUpdateUser, useUser} from '../services/users.api';
import {useIsOnline} from './useIsOnline';
import {useUnsyncedPreferences} from './usePreferences';

const subscribeToFocus = (listener: () => void) =>
  focusManager.subscribe(listener);
const getIsFocused = () => focusManager.isFocused();

/**
 * Sends the phone's timezone and the unsynced preferences to the server.
 * A failed update is repeated after the next reconnect or return to the foreground.
 */
export function useUserSync(): void {
  const dispatch = useAppDispatch();
  const {data: user} = useUser();
  const {mutate: updateUser} = useUpdateUser();
  const unsynced = useUnsyncedPreferences();
  const isOnline = useIsOnline();
  const isFocused = useSyncExternalStore(subscribeToFocus, getIsFocused);
  const userId = user?.id;
  const storedTimezone = user?.timezone;

  useEffect(() => {
    if (userId === undefined || !isOnline || !isFocused) {
      return;
    }
    const timezone = getPhoneTimezone();
    // Separate updates: a timezone that the server rejects must not block the preferences.
    if (timezone !== storedTimezone) {
      updateUser({timezone});
    }
    if (unsynced !== undefined) {
      updateUser(unsynced, {
        onSuccess: () =>
          dispatch(confirmPreferences({userId, changes: unsynced})),
      });
    }
  }, [
    dispatch,
    isFocused,
    isOnline,
    storedTimezone,
    unsynced,
    updateUser,
    userId,
  ]);
}
