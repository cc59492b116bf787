import { sessionResponseSchema, type User, userSchema, type VerifyCodeResponse } from '@alpha-gal/api';
import { isEqual, noop } from 'es-toolkit';

import {
  api,
  type AppThunk,
  type Collection,
  deletions,
  removeUnreadableRecords,
  type StoredRecord,
} from '../../../store/index.ts';
import { type Account, currentAccount, SESSION_TOKEN_KEY, syncProgress } from '../records.ts';
import { setSyncState, storeChanges } from '../sync/changes.ts';
import { isReactsEntry } from '../sync/conflicts.ts';
import { sendAccountRequest } from '../sync/sync-records.ts';

export function startSession(
  collections: Collection[],
  { token, user }: VerifyCodeResponse,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { secureStorage, idGenerator }) => {
    await secureStorage.setString(SESSION_TOKEN_KEY, token);
    if (currentAccount.select(getState())?.user.id !== user.id) {
      // A synced entry belongs to another account, and a guest's deletion must not delete from this one.
      dispatch(removeAccountRecords(collections, (record) => record.syncState === 'synced'));
    }
    dispatch(currentAccount.save({ user, signInId: idGenerator.createId(), isExpired: false }));
    dispatch(api.util.resetApiState());
  };
}

/** Leaves the phone a guest with only its safety records. The account goes last, so a kill leaves it signed in. */
export function endSession(collections: Collection[]): AppThunk {
  return (dispatch, getState, { secureStorage, storage }) => {
    dispatch(removeAccountRecords(collections, () => true));
    for (const collection of collections) {
      // Marked as synced, what stays is not uploaded to the next account.
      const keptChanges = collection.selectAll(getState()).map((record) => ({ record, isDeletion: false }));
      dispatch(storeChanges(collection, setSyncState(keptChanges, 'synced')));
      removeUnreadableRecords(storage, collection.name);
    }
    dispatch(currentAccount.remove());
    dispatch(api.util.resetApiState());
    // Without an account the token is never sent, and the next start removes it.
    secureStorage.remove(SESSION_TOKEN_KEY).catch(noop);
  };
}

/** Works offline too; a session that could not be revoked expires unused. */
export function signOut(collections: Collection[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http, secureStorage }) => {
    const token = await secureStorage.getString(SESSION_TOKEN_KEY).catch(noop);
    dispatch(endSession(collections));
    if (token) http.delete('/auth/session', { headers: { Authorization: `Bearer ${token}` } }).catch(noop);
  };
}

/** Wipes the phone only once the server has confirmed the deletion. */
export function deleteAccount(collections: Collection[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    // A Wi-Fi portal answers 200 to anything.
    await http.delete('/account', { validateStatus: (status) => status === 204 });
    dispatch(endSession(collections));
  };
}

/** Reads the user again, which also extends the session. */
export function refreshUser(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previousUser = currentAccount.select(getState())?.user;
    const { user } = sessionResponseSchema.parse(
      await dispatch(sendAccountRequest({ url: '/auth/session' })),
    );
    if (!isEqual(user, previousUser)) dispatch(updateAccount({ user }));
  };
}

export function renameUser({ id }: User, displayName: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const reply = await dispatch(
      sendAccountRequest({ method: 'PATCH', url: `/users/${id}`, data: { displayName } }),
    );
    dispatch(updateAccount({ user: userSchema.parse(reply) }));
  };
}

export function updateAccount(changes: Partial<Account>): AppThunk {
  return (dispatch, getState) => {
    const account = currentAccount.select(getState());
    if (account) dispatch(currentAccount.save({ ...account, ...changes }));
  };
}

/** Removes the sync state, and the records that match `isRemoved`, except the level and `reacts` entries. */
function removeAccountRecords(
  collections: Collection[],
  isRemoved: (record: StoredRecord) => boolean,
): AppThunk {
  return (dispatch, getState) => {
    dispatch(syncProgress.remove());
    for (const collection of collections.filter(({ name }) => name !== 'health-profile')) {
      const records = collection
        .selectAll(getState())
        .filter((record) => isRemoved(record) && !isReactsEntry(record));
      dispatch(collection.purge(records.map(({ id }) => id)));
    }
    dispatch(deletions.purge(deletions.selectAll(getState()).map(({ id }) => id)));
  };
}
