import {useAppDispatch, useAppSelector} from '../core/hooks';
import {changePreferences, type Preferences} from '../core/preferencesSlice';
import {useUser} from '../services/users.api';
import {useSession} from './useSession';

export function useUnsyncedPreferences(): Partial<Preferences> | undefined {
  const {userId} = useSession();
  return useAppSelector(state =>
    userId === null ? undefined : state.preferences.unsyncedByUserId[userId],
  );
}

/** The signed-in user's preferences, or the defaults while signed out. */
export function usePreferences(): Preferences {
  const {data: user} = useUser();
  const unsynced = useUnsyncedPreferences();
  return {
    foodUnit: unsynced?.foodUnit ?? user?.foodUnit ?? 'g',
    theme: unsynced?.theme ?? user?.theme ?? 'system',
    units: unsynced?.units ?? user?.units ?? 'metric',
  };
}

/** Applies changes at once; `useUserSync` sends them to the server. */
export function useChangePreferences(): (
  changes: Partial<Preferences>,
) => void {
  const dispatch = useAppDispatch();
  const {userId} = useSession();
  return changes => {
    if (userId !== null) {
      dispatch(changePreferences({userId, changes}));
    }
  };
}
