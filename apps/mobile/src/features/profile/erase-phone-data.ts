import { COLLECTIONS } from '../../collections.ts';
import { api, type AppThunk } from '../../store/index.ts';
import { premiumCollections } from '../premium/index.ts';

/** Returns the app to a fresh install, except that a purchase and today's search count stay. */
export function erasePhoneData(): AppThunk {
  return (dispatch, getState, { storage }) => {
    const keptNames = ['search-quota', ...premiumCollections.map(({ name }) => name)];
    for (const collection of COLLECTIONS.filter(({ name }) => !keptNames.includes(name)))
      dispatch(collection.purge(collection.selectAll(getState()).map(({ id }) => id)));

    // Cached responses and unreadable records are in no collection.
    for (const key of storage.getAllKeys())
      if (!keptNames.some((name) => key.startsWith(`${name}/`))) storage.remove(key);
    dispatch(api.util.resetApiState());
  };
}
