import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {NewUpload, UploadItem, UploadStatus} from './types';

export interface UploadsState {
  /** False until the stored queue has been read. */
  isLoaded: boolean;
  /** Every user's items, oldest first. */
  items: UploadItem[];
}

const initialState: UploadsState = {isLoaded: false, items: []};

/** Only `createUploadQueue` dispatches these actions; it also stores the items. */
const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadsLoaded(state, action: PayloadAction<UploadItem[]>) {
      state.isLoaded = true;
      state.items = action.payload.map(item => ({
        ...item,
        status: item.status === 'uploading' ? 'pending' : item.status,
        delayText: undefined,
      }));
    },
    uploadEnqueued(
      state,
      action: PayloadAction<{upload: NewUpload; replacedIds: string[]}>,
    ) {
      const {upload, replacedIds} = action.payload;
      state.items = state.items.filter(item => !replacedIds.includes(item.id));
      if (!state.items.some(item => item.id === upload.id)) {
        state.items.push({...upload, status: 'pending', errorText: null});
      }
    },
    uploadStatusChanged(
      state,
      action: PayloadAction<{
        id: string;
        status: UploadStatus;
        errorText?: string;
      }>,
    ) {
      const {id, status, errorText = null} = action.payload;
      const item = state.items.find(candidate => candidate.id === id);
      if (item) {
        item.status = status;
        item.errorText = errorText;
      }
    },
    uploadDelayed(
      state,
      action: PayloadAction<{id: string; delayText: string | undefined}>,
    ) {
      const {id, delayText} = action.payload;
      const item = state.items.find(candidate => candidate.id === id);
      if (item) {
        item.status = 'pending';
        item.delayText = delayText;
      }
    },
    uploadsRemoved(state, action: PayloadAction<string[]>) {
      state.items = state.items.filter(
        item => !action.payload.includes(item.id),
      );
    },
  },
});

export const uploadsReducer = uploadsSlice.reducer;
export const {
  uploadsLoaded,
  uploadEnqueued,
  uploadStatusChanged,
  uploadDelayed,
  uploadsRemoved,
} = uploadsSlice.actions;
