import { SYNCED_SCHEMAS } from '@alpha-gal/api';
import { mapValues } from 'es-toolkit';

import { createFakeKeyValueStorage } from '../../../dev/fakes/key-value-storage.ts';
import { accountCollections, currentAccount } from '../src/features/account/records.ts';
import { syncRecords } from '../src/features/account/sync/sync-records.ts';
import { defineCollection, deletions } from '../src/store/collection.ts';
import { storedRecordSchema } from '../src/store/record-storage.ts';
import { createStore } from '../src/store/store.ts';

/** The app's synced collections, defined again because their features load React Native. */
export const collections = mapValues(SYNCED_SCHEMAS, (schema, name) =>
  defineCollection({ name, label: name, schema: storedRecordSchema.extend(schema.shape), isSynced: true }),
);

/** A signed-in phone without screens: the app's real store and sync engine, on Node. */
export function createSyncDevice({
  user,
  http,
  clock = { getCurrentDate: () => new Date() },
  storage = createFakeKeyValueStorage(),
  collectionNames = Object.keys(collections),
}) {
  const device = {
    restart() {
      device.store = createStore({ http, clock, storage }, [
        deletions,
        ...accountCollections,
        ...Object.values(collections),
      ]);
    },
    sync: () => device.store.dispatch(syncRecords(collectionNames.map((name) => collections[name]))),
    save: (name, record) => device.store.dispatch(collections[name].save(record)),
    remove: (name, id) => device.store.dispatch(collections[name].remove(id)),
    getRecords: (name) => collections[name].selectAll(device.store.getState()),
  };
  device.restart();
  device.store.dispatch(currentAccount.save({ user, signInId: user.id, isExpired: false }));
  return device;
}

export function buildMeal(id, notes = '') {
  return {
    id,
    eatenAt: '2027-01-01T12:00:00.000Z',
    method: 'text',
    items: [
      {
        name: 'Grilled chicken sandwich',
        bucketShown: 'caution',
        ingredientKeys: ['milk', 'natural-flavors'],
      },
      { name: 'Side salad', bucketShown: 'unknown', ingredientKeys: [] },
    ],
    notes,
    symptomNote: null,
  };
}
