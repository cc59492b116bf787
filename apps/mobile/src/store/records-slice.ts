import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { LoadedRecords, StoredRecord } from './record-storage.ts';

/** A removed record is null. */
type RecordChanges = ReadonlyMap<string, StoredRecord | null>;

type RecordsState = LoadedRecords & {
  /** Changes since start-up. Apart from the loaded records, so that a save does not copy years of them. */
  changesByCollection: Record<string, RecordChanges>;
};

type RecordsChange = { collectionName: string; savedRecords: StoredRecord[]; removedIds: string[] };

const initialState: RecordsState = { recordsByCollection: {}, changesByCollection: {}, unreadableLabels: [] };

/** Mirrors the phone's storage. Only collections dispatch `recordsChanged`, after they have written. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsChanged(state, { payload }: PayloadAction<RecordsChange>) {
      // Copied and frozen here, because Immer would otherwise visit each record.
      const changes = new Map(original(state)?.changesByCollection[payload.collectionName]);
      for (const record of payload.savedRecords) changes.set(record.id, record);
      for (const id of payload.removedIds) changes.set(id, null);
      state.changesByCollection[payload.collectionName] = Object.freeze(changes);
    },
    unreadableReportDismissed(state) {
      state.unreadableLabels = [];
    },
  },
  selectors: { selectUnreadableLabels: (state) => state.unreadableLabels },
});
