import type { ChangeSet } from '@alpha-gal/api';
import { omit, partition } from 'es-toolkit';

import { type Collection, deletions } from '../../../store/collection.ts';
import type { StoredRecord } from '../../../store/record-storage.ts';
import type { AppThunk, RootState } from '../../../store/store.ts';

/** The latest state of one id. The `record` of a deletion has only the fields of `StoredRecord`. */
export type Change = { record: StoredRecord; isDeletion: boolean };

export function selectChange(state: RootState, collection: Collection, id: string): Change | undefined {
  const record = collection.selectById(state, id);
  if (record) return { record, isDeletion: false };
  const deletion = deletions.selectById(state, getDeletionId(collection, id));
  return deletion && toChange(deletion);
}

/** The changes in `syncState`. Those without one are the upload queue, which is therefore always on disk. */
export function selectChanges(
  state: RootState,
  collection: Collection,
  syncState: StoredRecord['syncState'],
): Change[] {
  const records = collection.selectAll(state).filter((record) => record.syncState === syncState);
  const deletionRecords = deletions
    .selectAll(state)
    .filter((deletion) => deletion.collectionName === collection.name && deletion.syncState === syncState);
  return [...records.map((record) => ({ record, isDeletion: false })), ...deletionRecords.map(toChange)];
}

export function countChanges(
  state: RootState,
  collections: Collection[],
  syncState: StoredRecord['syncState'],
): number {
  return collections.flatMap((collection) => selectChanges(state, collection, syncState)).length;
}

/** Writes each change before removing what it replaces, so that a kill in between loses nothing. */
export function storeChanges(collection: Collection, changes: Change[]): AppThunk {
  return (dispatch) => {
    const { records, deletions: removals } = splitChanges(changes);
    if (records.length > 0) {
      dispatch(collection.replace(records));
      dispatch(deletions.purge(records.map(({ id }) => getDeletionId(collection, id))));
    }
    if (removals.length > 0) {
      const deletionRecords = removals.map((removal) => ({
        ...removal,
        id: getDeletionId(collection, removal.id),
        collectionName: collection.name,
        recordId: removal.id,
      }));
      dispatch(deletions.replace(deletionRecords));
      dispatch(collection.purge(removals.map(({ id }) => id)));
    }
  };
}

/** Where a kill has left both a record and its deletion record, keeps the later one. */
export function finishInterruptedWrites(collection: Collection): AppThunk {
  return (dispatch, getState) => {
    for (const deletion of deletions.selectAll(getState())) {
      if (deletion.collectionName !== collection.name) continue;
      const record = collection.selectById(getState(), deletion.recordId);
      if (!record) continue;
      dispatch(
        deletion.updatedAt > record.updatedAt
          ? collection.purge([record.id])
          : deletions.purge([deletion.id]),
      );
    }
  };
}

export function setSyncState(changes: Change[], syncState: StoredRecord['syncState']): Change[] {
  return changes.map((change) => ({ ...change, record: { ...change.record, syncState } }));
}

export function toChangeSet(changes: Change[]): ChangeSet {
  return splitChanges(changes.map((change) => ({ ...change, record: omit(change.record, ['syncState']) })));
}

export function fromChangeSet({ records, deletions: removals }: ChangeSet): Change[] {
  const changes = [
    ...records.map((record) => ({ record, isDeletion: false })),
    ...removals.map((record) => ({ record, isDeletion: true })),
  ];
  return setSyncState(changes, 'synced');
}

function splitChanges(changes: Change[]): ChangeSet {
  const [removals, saves] = partition(changes, ({ isDeletion }) => isDeletion);
  return { records: saves.map(({ record }) => record), deletions: removals.map(({ record }) => record) };
}

function toChange({ recordId, updatedAt, syncState }: StoredRecord & { recordId: string }): Change {
  return { record: { id: recordId, updatedAt, syncState }, isDeletion: true };
}

function getDeletionId(collection: Collection, id: string): string {
  return `${collection.name}/${id}`;
}
