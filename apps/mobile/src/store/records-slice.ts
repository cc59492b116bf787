import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { LoadedRecords, StoredRecord } from './record-storage.ts';

const initialState: LoadedRecords = { recordsByCollection: {}, unreadableLabels: [] };

type RecordsChange = { collectionName: string; savedRecords: StoredRecord[]; removedIds: string[] };

/** Mirrors the phone's storage. Only `changeRecords` dispatches `recordsChanged`, after it has written. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsChanged(state, { payload }: PayloadAction<RecordsChange>) {
      // Copied and frozen here, because Immer would otherwise visit each of thousands of records.
      const records = new Map(original(state)?.recordsByCollection[payload.collectionName]);
      for (const record of payload.savedRecords) records.set(record.id, record);
      for (const id of payload.removedIds) records.delete(id);
      state.recordsByCollection[payload.collectionName] = Object.freeze(records);
    },
    unreadableReportDismissed(state) {
      state.unreadableLabels = [];
    },
  },
  selectors: { selectUnreadableLabels: (state) => state.unreadableLabels },
});
