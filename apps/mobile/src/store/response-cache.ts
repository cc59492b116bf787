import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { type RequestError, type Services, toRequestError } from '../services/index.ts';
import type { KeyValueStorage } from '../services/key-value-storage.ts';

const ENTRY_KEY_PREFIX = 'cache/';
const RECENT_KEYS_KEY = 'cache-keys';
const MAX_ENTRY_COUNT = 80;

export type Cached<Value> = {
  value: Value;
  /** When the value was fetched, if it comes from the cache; null if it is fresh. */
  cachedAt: string | null;
};

type CachedRequest<Value> = { key: string; schema: z.ZodType<Value>; request: () => Promise<Value> };

/** A `queryFn` body: the fresh response, or the stored one when the server is unreachable or failing. */
export async function fetchWithCache<Value>(
  { storage, clock }: Services,
  { key, schema, request }: CachedRequest<Value>,
): Promise<{ data: Cached<Value> } | { error: RequestError }> {
  try {
    const value = await request();
    // A full disk must not fail a successful request.
    attempt(() => writeEntry(storage, key, { value, cachedAt: clock.getCurrentDate().toISOString() }));
    return { data: { value, cachedAt: null } };
  } catch (cause) {
    const error = toRequestError(cause);
    const isServerUnavailable = error.kind === 'offline' || error.kind === 'failed';
    const entry = isServerUnavailable
      ? readJson(storage, ENTRY_KEY_PREFIX + key, z.object({ value: schema, cachedAt: z.string() }))
      : null;
    return entry ? { data: entry as Cached<Value> } : { error };
  }
}

function writeEntry(storage: KeyValueStorage, key: string, entry: Cached<unknown>): void {
  const previousKeys = readJson(storage, RECENT_KEYS_KEY, z.array(z.string())) ?? [];
  const recentKeys = [...new Set([key, ...previousKeys])];
  for (const evictedKey of recentKeys.splice(MAX_ENTRY_COUNT)) storage.remove(ENTRY_KEY_PREFIX + evictedKey);
  storage.setString(RECENT_KEYS_KEY, JSON.stringify(recentKeys));
  storage.setString(ENTRY_KEY_PREFIX + key, JSON.stringify(entry));
}

function readJson<Value>(storage: KeyValueStorage, key: string, schema: z.ZodType<Value>): Value | null {
  const [, value] = attempt(() => schema.parse(JSON.parse(storage.getString(key) ?? '')));
  return value;
}
