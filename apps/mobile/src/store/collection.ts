import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  type CollectionDefinition,
  removeRecord,
  type StoredRecord,
  storedRecordSchema,
  writeRecord,
} from './record-storage.ts';
import { recordsSlice } from './records-slice.ts';
import type { AppThunk, RootState } from './store.ts';

const SETTING_ID = 'current';

/** Every write goes to the phone's storage first, and throws if that fails. */
export type Collection<Value extends StoredRecord = StoredRecord> = CollectionDefinition<Value> & {
  selectAll(state: RootState): Value[];
  selectById(state: RootState, id: string): Value | undefined;
  /** A user's change: stamps the record and marks it as not synced. */
  save(value: Omit<Value, 'updatedAt'>): AppThunk;
  /** A user's deletion. */
  remove(id: string): AppThunk;
  /** Stores records exactly as given, as sync does with the server's copies. */
  replace(records: Value[]): AppThunk;
  /** Removes records without leaving a deletion record. */
  purge(ids: string[]): AppThunk;
};

/** Defines a set of stored records. It is loaded at start-up once it is listed in `collections.ts`. */
export function defineCollection<Value extends StoredRecord>(
  definition: CollectionDefinition<Value>,
): Collection<Value> {
  const { name: collectionName, schema, isSynced } = definition;
  // `loadRecords` and `replace` have validated every value under this name.
  const selectLoaded = (state: RootState): ReadonlyMap<string, Value> | undefined =>
    state.records.recordsByCollection[collectionName] as ReadonlyMap<string, Value> | undefined;
  const selectChanges = (state: RootState): ReadonlyMap<string, Value | null> | undefined =>
    state.records.changesByCollection[collectionName] as ReadonlyMap<string, Value | null> | undefined;
  const getDeletionId = (id: string): string => `${collectionName}/${id}`;

  /** Later than the record's last change even when the clock is behind, so that a change follows what it replaces. */
  function createTimestamp(state: RootState, id: string, currentDate: Date): string {
    const lastChange = collection.selectById(state, id) ?? deletions.selectById(state, getDeletionId(id));
    const earliestTime = lastChange ? Date.parse(lastChange.updatedAt) + 1 : 0;
    return new Date(Math.max(currentDate.getTime(), earliestTime)).toISOString();
  }

  const collection: Collection<Value> = {
    ...definition,
    selectAll: createSelector([selectLoaded, selectChanges], (loaded, changes) => {
      const records = new Map<string, Value | null>(loaded);
      changes?.forEach((record, id) => records.set(id, record));
      return Array.from(records.values()).filter((record) => record !== null);
    }),
    selectById(state, id) {
      const change = selectChanges(state)?.get(id);
      return change === undefined ? selectLoaded(state)?.get(id) : (change ?? undefined);
    },

    save:
      (value) =>
      (dispatch, getState, { clock }) => {
        const updatedAt = createTimestamp(getState(), value.id, clock.getCurrentDate());
        dispatch(collection.replace([{ ...value, updatedAt, syncState: undefined } as Value]));
        if (isSynced) dispatch(deletions.purge([getDeletionId(value.id)]));
      },

    remove:
      (id) =>
      (dispatch, getState, { clock }) => {
        if (isSynced) {
          const updatedAt = createTimestamp(getState(), id, clock.getCurrentDate());
          dispatch(deletions.replace([{ id: getDeletionId(id), updatedAt, collectionName, recordId: id }]));
        }
        dispatch(collection.purge([id]));
      },

    replace:
      (records) =>
      (dispatch, _getState, { storage }) => {
        const savedRecords = records.map((record) => schema.parse(record));
        for (const record of savedRecords) writeRecord(storage, collectionName, record);
        dispatch(recordsSlice.actions.recordsChanged({ collectionName, savedRecords, removedIds: [] }));
      },

    purge:
      (ids) =>
      (dispatch, getState, { storage }) => {
        const removedIds = ids.filter((id) => collection.selectById(getState(), id));
        if (removedIds.length === 0) return;
        for (const id of removedIds) removeRecord(storage, collectionName, id);
        dispatch(recordsSlice.actions.recordsChanged({ collectionName, savedRecords: [], removedIds }));
      },
  };
  return collection;
}

/** Removals from synced collections. They stay, so that a later save of the same id is stamped after them. */
export const deletions: Collection<StoredRecord & { collectionName: string; recordId: string }> =
  defineCollection({
    name: 'deletions',
    label: 'your deleted entries',
    schema: storedRecordSchema.extend({ collectionName: z.string(), recordId: z.string() }),
  });

export type Setting<Value> = {
  /** What `collections.ts` lists; its one record has the id "current". */
  collection: Collection<StoredRecord & { value: Value }>;
  select(state: RootState): Value | undefined;
  save(value: Value): AppThunk;
  remove(): AppThunk;
};

type SettingDefinition<Value> = Omit<CollectionDefinition, 'schema'> & { schema: z.ZodType<Value> };

/** Defines a single stored value. */
export function defineSetting<Value>(definition: SettingDefinition<Value>): Setting<Value> {
  const schema = storedRecordSchema.extend({ value: definition.schema }) as z.ZodType<
    StoredRecord & { value: Value }
  >;
  const collection = defineCollection({ ...definition, schema });
  return {
    collection,
    select: (state) => collection.selectById(state, SETTING_ID)?.value,
    save: (value) => collection.save({ id: SETTING_ID, value }),
    remove: () => collection.remove(SETTING_ID),
  };
}
