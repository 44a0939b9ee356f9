import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Preferences that belong to this phone, not to the account. */
export interface RecordingState {
  isAutoPauseEnabled: boolean;
  /** True once the rider has passed the background recording checklist. */
  hasCompletedSetup: boolean;
}

const initialState: RecordingState = {
  isAutoPauseEnabled: true,
  hasCompletedSetup: false,
};

const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    setAutoPauseEnabled(state, {payload}: PayloadAction<boolean>) {
      state.isAutoPauseEnabled = payload;
    },
    completeRecordingSetup(state) {
      state.hasCompletedSetup = true;
    },
  },
});

export const {setAutoPauseEnabled, completeRecordingSetup} =
  recordingSlice.actions;
export const recordingReducer = recordingSlice.reducer;
