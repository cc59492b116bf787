import { createSelector } from '@reduxjs/toolkit';
import type { z } from 'zod';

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

export type Collection<Value extends StoredRecord> = CollectionDefinition<Value> & {
  selectAll(state: RootState): Value[];
  selectById(state: RootState, id: string): Value | undefined;
  /** Writes to the phone's storage first, and throws without changing the state if that fails. */
  save(value: Omit<Value, 'updatedAt'>): AppThunk;
  remove(id: string): AppThunk;
};

/** Defines a set of stored records. It is loaded at start-up once it is listed in `collections.ts`. */
export function defineCollection<Value extends StoredRecord>(
  definition: CollectionDefinition<Value>,
): Collection<Value> {
  const collectionName = definition.name;
  // `loadRecords` and `save` have validated every value under this name.
  const selectRecords = (state: RootState): Record<string, Value> | undefined =>
    state.records.recordsByCollection[collectionName] as Record<string, Value> | undefined;

  return {
    ...definition,
    selectAll: createSelector(selectRecords, (records) => Object.values(records ?? {})),
    selectById: (state, id) => selectRecords(state)?.[id],
    save:
      (value) =>
      (dispatch, _getState, { storage, clock }) => {
        const record = definition.schema.parse({ ...value, updatedAt: clock.getCurrentDate().toISOString() });
        writeRecord(storage, collectionName, record);
        dispatch(recordsSlice.actions.recordSaved({ collectionName, record }));
      },
    remove:
      (id) =>
      (dispatch, _getState, { storage }) => {
        removeRecord(storage, collectionName, id);
        dispatch(recordsSlice.actions.recordRemoved({ collectionName, id }));
      },
  };
}

export type Setting<Value> = CollectionDefinition & {
  select(state: RootState): Value | undefined;
  save(value: Value): AppThunk;
  remove(): AppThunk;
};

/** Defines a collection that holds a single value. */
export function defineSetting<Value>({
  name,
  label,
  schema,
}: {
  name: string;
  label: string;
  schema: z.ZodType<Value>;
}): Setting<Value> {
  const collection = defineCollection({
    name,
    label,
    schema: storedRecordSchema.extend({ value: schema }) as z.ZodType<StoredRecord & { value: Value }>,
  });
  return {
    name,
    label,
    schema: collection.schema,
    select: (state) => collection.selectById(state, SETTING_ID)?.value,
    save: (value) => collection.save({ id: SETTING_ID, value }),
    remove: () => collection.remove(SETTING_ID),
  };
}
