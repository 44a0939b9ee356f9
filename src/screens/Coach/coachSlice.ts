import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {accountDeleted} from '../../core/accountDeleted';
import type {ChatRequest} from '../../services/coachClient';

export interface CoachState {
  /** Messages that were sent and have no reply, oldest first. */
  unansweredByUserId: Record<string, ChatRequest[]>;
}

const initialState: CoachState = {unansweredByUserId: {}};

const coachSlice = createSlice({
  name: 'coach',
  initialState,
  reducers: {
    addUnansweredMessage(
      state,
      {payload}: PayloadAction<{userId: string; request: ChatRequest}>,
    ) {
      (state.unansweredByUserId[payload.userId] ??= []).push(payload.request);
    },
    removeUnansweredMessage(
      state,
      {payload}: PayloadAction<{userId: string; messageId: string}>,
    ) {
      const requests = state.unansweredByUserId[payload.userId];
      if (requests) {
        state.unansweredByUserId[payload.userId] = requests.filter(
          ({id}) => id !== payload.messageId,
        );
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(accountDeleted, (state, {payload: userId}) => {
      delete state.unansweredByUserId[userId];
    }),
});

export const {addUnansweredMessage, removeUnansweredMessage} =
  coachSlice.actions;
export const coachReducer = coachSlice.reducer;
