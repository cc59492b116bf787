import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LoadedRecords, StoredRecord } from './record-storage.ts';

const initialState: LoadedRecords = { recordsByCollection: {}, unreadableLabels: [] };

/** Mirrors the phone's storage. Only collections dispatch its record actions, after they have written. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordSaved(state, { payload }: PayloadAction<{ collectionName: string; record: StoredRecord }>) {
      (state.recordsByCollection[payload.collectionName] ??= {})[payload.record.id] = payload.record;
    },
    recordRemoved(state, { payload }: PayloadAction<{ collectionName: string; id: string }>) {
      delete state.recordsByCollection[payload.collectionName]?.[payload.id];
    },
    unreadableReportDismissed(state) {
      state.unreadableLabels = [];
    },
  },
  selectors: { selectUnreadableLabels: (state) => state.unreadableLabels },
});
