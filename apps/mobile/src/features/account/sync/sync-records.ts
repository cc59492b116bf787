import { type ChangePage, type ChangeSet, MAX_PUSH_SIZE } from '@alpha-gal/api';
import type { AxiosRequestConfig } from 'axios';
import { chunk } from 'es-toolkit';

import { toRequestError } from '../../../services/request-error.ts';
import type { Collection } from '../../../store/collection.ts';
import type { AppThunk, RootState } from '../../../store/store.ts';
import { currentAccount, type SyncProgress, syncProgress } from '../records.ts';
import {
  type Change,
  finishInterruptedWrites,
  fromChangeSet,
  selectChange,
  selectChanges,
  setSyncState,
  storeChanges,
  toChangeSet,
} from './changes.ts';
import { type ConflictRule, keepLaterChange, keepStricterChange } from './conflicts.ts';

/** Longer than the usual timeout, because a full page is large and nobody is waiting for it. */
const SYNC_TIMEOUT_MS = 30_000;
/** The refusals that a record causes. Any other failure says nothing about the records. */
const RECORD_ERROR_CODES = ['invalid_request', 'body_too_large'];

/** Uploads the queue and downloads the account's changes. It rejects on a failure, and is safe to repeat. */
export function syncRecords(collections: Collection[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    for (const collection of collections) dispatch(finishInterruptedWrites(collection));

    // Nothing is uploaded until the account's records have been merged with the phone's.
    if (selectProgress(getState()).syncedAt === null) {
      for (const collection of collections) await dispatch(pullChanges(collection, keepStricterChange));
      dispatch(updateProgress({ syncedAt: clock.getCurrentDate().toISOString() }));
    }
    for (const collection of collections) await dispatch(pushQueue(collection));
    for (const collection of collections) await dispatch(pullChanges(collection, keepLaterChange));
    dispatch(updateProgress({ syncedAt: clock.getCurrentDate().toISOString() }));
  };
}

/** Puts the changes that the server refused back in the queue. */
export function requeueFailedChanges(collections: Collection[]): AppThunk {
  return (dispatch, getState) => {
    for (const collection of collections)
      dispatch(
        storeChanges(collection, setSyncState(selectChanges(getState(), collection, 'failed'), undefined)),
      );
  };
}

function pushQueue(collection: Collection): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let queue = selectChanges(getState(), collection, undefined);
    while (queue.length > 0) {
      await dispatch(pushChanges(collection, queue.slice(0, MAX_PUSH_SIZE)));
      queue = selectChanges(getState(), collection, undefined);
    }
  };
}

/** The server refuses a batch as a whole, so a refused one is halved until the cause is alone. */
function pushChanges(collection: Collection, changes: Change[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      const request = { method: 'POST', url: `/${collection.name}`, data: toChangeSet(changes) };
      const winningChanges = await dispatch(sendAccountRequest<ChangeSet>(request));
      // In the other order, a kill in between would leave a superseded record marked as synced.
      dispatch(applyChanges(collection, winningChanges, keepLaterChange));
      dispatch(recordOutcome(collection, changes, 'synced'));
    } catch (error) {
      if (!RECORD_ERROR_CODES.includes(toRequestError(error).code ?? '')) throw error;
      if (changes.length === 1) return dispatch(recordOutcome(collection, changes, 'failed'));
      for (const half of chunk(changes, Math.ceil(changes.length / 2)))
        await dispatch(pushChanges(collection, half));
    }
  };
}

/** Marks the sent changes, except those that were edited or superseded in the meantime. */
function recordOutcome(
  collection: Collection,
  sentChanges: Change[],
  syncState: 'synced' | 'failed',
): AppThunk {
  return (dispatch, getState) => {
    const unchanged = sentChanges.filter(({ record }) => {
      const currentRecord = selectChange(getState(), collection, record.id)?.record;
      return currentRecord?.updatedAt === record.updatedAt && currentRecord.syncState === undefined;
    });
    dispatch(storeChanges(collection, setSyncState(unchanged, syncState)));
  };
}

function pullChanges(collection: Collection, resolveConflict: ConflictRule): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let page: ChangePage;
    do {
      const { cursorsByCollection } = selectProgress(getState());
      const params = { cursor: cursorsByCollection[collection.name] };
      page = await dispatch(sendAccountRequest<ChangePage>({ url: `/${collection.name}`, params }));
      dispatch(applyChanges(collection, page, resolveConflict));
      dispatch(
        updateProgress({ cursorsByCollection: { ...cursorsByCollection, [collection.name]: page.cursor } }),
      );
    } while (page.hasMore);
  };
}

/** Throws, and stores nothing, for a reply that is not a valid change set, such as a Wi-Fi portal's page. */
function applyChanges(collection: Collection, changeSet: ChangeSet, resolveConflict: ConflictRule): AppThunk {
  return (dispatch, getState) => {
    const changes = fromChangeSet(changeSet).flatMap((remote) => {
      const local = selectChange(getState(), collection, remote.record.id);
      return local ? (resolveConflict(local, remote, collection.name) ?? []) : remote;
    });
    dispatch(storeChanges(collection, changes));
  };
}

/** Rejects if the user signs out before the reply, so that it never reaches the next user's records. */
export function sendAccountRequest<Body>(request: AxiosRequestConfig): AppThunk<Promise<Body>> {
  return async (_dispatch, getState, { http }) => {
    const signInId = currentAccount.select(getState())?.signInId;
    const [outcome] = await Promise.allSettled([
      http.request<Body>({ ...request, timeout: SYNC_TIMEOUT_MS }),
    ]);
    if (currentAccount.select(getState())?.signInId !== signInId)
      throw new Error(`signInId changed during the request to ${request.url}`);
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value.data;
  };
}

function selectProgress(state: RootState): SyncProgress {
  return syncProgress.select(state) ?? { cursorsByCollection: {}, syncedAt: null };
}

function updateProgress(changes: Partial<SyncProgress>): AppThunk {
  return (dispatch, getState) => dispatch(syncProgress.save({ ...selectProgress(getState()), ...changes }));
}
