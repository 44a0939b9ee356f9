import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {accountDeleted} from '../core/accountDeleted';
import type {RingBattery, RingCapabilities} from './ring/commands';
import type {RingClock} from './ring/ringClock';
import type {SensorProfile} from './sensors/measurements';

export interface PairedRing {
  bleId: string;
  name: string;
  pairedAtMs: number;
  clock: RingClock;
  /** These three are null until the first connection. */
  capabilities: RingCapabilities | null;
  firmware: string | null;
  battery: RingBattery | null;
  lastSyncMs: number | null;
  /** The last sync in which no history failed. An incremental sync starts at its date. */
  lastCompleteSyncMs: number | null;
}

export interface PairedSensor {
  bleId: string;
  name: string;
  profiles: SensorProfile[];
}

export interface UserDevices {
  ring: PairedRing | null;
  sensors: PairedSensor[];
  wheelCircumferenceMm: number;
}

/** A `bleId` is valid only on this phone, so pairings are not stored on the server. */
export interface DevicesState {
  byUserId: Record<string, UserDevices>;
}

const NO_DEVICES: UserDevices = {
  ring: null,
  sensors: [],
  // A 700 × 25C tyre.
  wheelCircumferenceMm: 2105,
};

const initialState: DevicesState = {byUserId: {}};

const devicesSlice = createSlice({
  name: 'devices',
  initialState,
  reducers: {
    changeDevices(
      state,
      action: PayloadAction<{userId: string; changes: Partial<UserDevices>}>,
    ) {
      const {userId, changes} = action.payload;
      state.byUserId[userId] = {
        ...(state.byUserId[userId] ?? NO_DEVICES),
        ...changes,
      };
    },
  },
  extraReducers: builder =>
    builder.addCase(accountDeleted, (state, {payload: userId}) => {
      delete state.byUserId[userId];
    }),
});

export function selectUserDevices(
  {devices}: {devices: DevicesState},
  userId: string | null,
): UserDevices {
  return (userId === null ? null : devices.byUserId[userId]) ?? NO_DEVICES;
}

export const {changeDevices} = devicesSlice.actions;
export const devicesReducer = devicesSlice.reducer;
