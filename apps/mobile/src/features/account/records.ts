import { userSchema } from '@alpha-gal/api';
import { z } from 'zod';

// The sync engine also runs without React, which the store's index would load.
import { defineSetting } from '../../store/collection.ts';

export const SESSION_TOKEN_KEY = 'session-token';

const accountSchema = z.object({
  user: userSchema,
  /** New at each sign-in, so that the reply to a request from an earlier one is ignored. */
  signInId: z.string(),
  /** An expired account keeps its records, and syncs again after its user signs in. */
  isExpired: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

/** Absent for a guest. The session's token is in the secure store. */
export const currentAccount = defineSetting({
  name: 'account',
  label: 'your sign-in',
  schema: accountSchema,
});

const syncProgressSchema = z.object({
  cursorsByCollection: z.record(z.string(), z.int()),
  /** Null until the phone's records have been merged with the account's. */
  syncedAt: z.iso.datetime().nullable(),
});
export type SyncProgress = z.infer<typeof syncProgressSchema>;

export const syncProgress = defineSetting({
  name: 'sync-progress',
  label: 'your backup’s progress',
  schema: syncProgressSchema,
});

export const accountCollections = [currentAccount.collection, syncProgress.collection];
