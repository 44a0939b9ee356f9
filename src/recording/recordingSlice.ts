import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Preferences that belong to this phone, not to the account. */
export interface RecordingState {
  isAutoPauseEnabled: boolean;
  /** True once the rider has skipped the background recording checklist. */
  hasSkippedChecklist: boolean;
}

const initialState: RecordingState = {
  isAutoPauseEnabled: true,
  hasSkippedChecklist: false,
};

const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    setAutoPauseEnabled(state, {payload}: PayloadAction<boolean>) {
      state.isAutoPauseEnabled = payload;
    },
    skipBackgroundChecklist(state) {
      state.hasSkippedChecklist = true;
    },
  },
});

export const {setAutoPauseEnabled, skipBackgroundChecklist} =
  recordingSlice.actions;
export const recordingReducer = recordingSlice.reducer;
