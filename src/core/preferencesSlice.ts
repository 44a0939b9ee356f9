import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {accountDeleted} from './accountDeleted';

/** The user fields that apply at once, also offline. */
export interface Preferences {
  foodUnit: 'g' | 'oz';
  theme: 'light' | 'dark' | 'system';
  units: 'metric' | 'imperial';
}

export interface PreferencesState {
  /** Changes that the server has not confirmed; they override the cached user. */
  unsyncedByUserId: Record<string, Partial<Preferences>>;
}

type PreferencesAction = PayloadAction<{
  userId: string;
  changes: Partial<Preferences>;
}>;

const initialState: PreferencesState = {unsyncedByUserId: {}};

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    changePreferences(state, {payload: {userId, changes}}: PreferencesAction) {
      state.unsyncedByUserId[userId] = {
        ...state.unsyncedByUserId[userId],
        ...changes,
      };
    },
    /** Keeps the unsynced changes if they were edited while `changes` was being sent. */
    confirmPreferences(state, {payload: {userId, changes}}: PreferencesAction) {
      const unsynced = state.unsyncedByUserId[userId];
      if (
        unsynced?.foodUnit === changes.foodUnit &&
        unsynced?.theme === changes.theme &&
        unsynced?.units === changes.units
      ) {
        delete state.unsyncedByUserId[userId];
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(accountDeleted, (state, {payload: userId}) => {
      delete state.unsyncedByUserId[userId];
    }),
});

export const {changePreferences, confirmPreferences} = preferencesSlice.actions;
export const preferencesReducer = preferencesSlice.reducer;
