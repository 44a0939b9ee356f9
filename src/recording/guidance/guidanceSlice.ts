import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface GuidanceState {
  isMuted: boolean;
}

const initialState: GuidanceState = {isMuted: false};

const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    setGuidanceMuted(state, {payload}: PayloadAction<boolean>) {
      state.isMuted = payload;
    },
  },
});

export const {setGuidanceMuted} = guidanceSlice.actions;
export const guidanceReducer = guidanceSlice.reducer;
