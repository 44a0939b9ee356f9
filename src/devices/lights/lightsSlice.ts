import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {accountDeleted} from '../../core/accountDeleted';
import type {LightModel} from './lightTypes';

/** Attaches a light of the account to a device that this phone knows. */
export interface LightPairing {
  lightId: string;
  bleId: string;
  model: LightModel;
  isOff: boolean;
  /** True while the app has disabled the light's sleep for a ride, and has to enable it again. */
  isSleepSuspended: boolean;
}

export interface LightsState {
  pairingsByUserId: Record<string, LightPairing[]>;
}

const NO_PAIRINGS: LightPairing[] = [];
const initialState: LightsState = {pairingsByUserId: {}};

const lightsSlice = createSlice({
  name: 'lights',
  initialState,
  reducers: {
    setLightPairings(
      state,
      {payload}: PayloadAction<{userId: string; pairings: LightPairing[]}>,
    ) {
      state.pairingsByUserId[payload.userId] = payload.pairings;
    },
  },
  extraReducers: builder =>
    builder.addCase(accountDeleted, (state, {payload: userId}) => {
      delete state.pairingsByUserId[userId];
    }),
});

export function selectLightPairings(
  {lights}: {lights: LightsState},
  userId: string | null,
): LightPairing[] {
  return (
    (userId === null ? null : lights.pairingsByUserId[userId]) ?? NO_PAIRINGS
  );
}

export const {setLightPairings} = lightsSlice.actions;
export const lightsReducer = lightsSlice.reducer;
