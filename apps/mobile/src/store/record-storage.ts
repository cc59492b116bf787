import { z } from 'zod';

import type { KeyValueStorage } from '../services/key-value-storage.ts';
import { type Migration, MIGRATIONS } from './migrations.ts';

const UNREADABLE_KEY_PREFIX = 'unreadable/';
const MIN_COMPILED_RECORD_COUNT = 100;

export const storedRecordSchema = z.object({
  id: z.string(),
  updatedAt: z.iso.datetime(),
  /** Absent while the record is only on this phone, and again after each local save. */
  syncState: z.enum(['synced', 'failed']).optional(),
});
export type StoredRecord = z.infer<typeof storedRecordSchema>;

export type CollectionDefinition<Value extends StoredRecord = StoredRecord> = {
  /** The prefix of the storage keys; released names never change. */
  name: string;
  /** What users call the collection, for the report of an unreadable record. */
  label: string;
  schema: z.ZodType<Value>;
  /** True when an account uploads the records; a removal then leaves a deletion record. */
  isSynced?: boolean;
  /** True for records that are never uploaded, but belong to the account and leave the phone with it. */
  isAccountBound?: boolean;
};

export type LoadedRecords = {
  recordsByCollection: Record<string, ReadonlyMap<string, StoredRecord>>;
  /** The label of the collection of each record that could not be read. */
  unreadableLabels: string[];
};

/** Each record carries its own format version, so an interrupted upgrade leaves nothing half migrated. */
export function writeRecord(storage: KeyValueStorage, collectionName: string, record: StoredRecord): void {
  storage.setString(
    `${collectionName}/${record.id}`,
    JSON.stringify({ formatVersion: MIGRATIONS.length + 1, value: record }),
  );
}

export function removeRecord(storage: KeyValueStorage, collectionName: string, id: string): void {
  storage.remove(`${collectionName}/${id}`);
}

export function removeUnreadableRecords(storage: KeyValueStorage, collectionName: string): void {
  for (const key of storage.getAllKeys()) {
    if (key.startsWith(`${UNREADABLE_KEY_PREFIX}${collectionName}/`)) storage.remove(key);
  }
}

export function loadRecords(
  storage: KeyValueStorage,
  definitions: CollectionDefinition[],
  migrations = MIGRATIONS,
): LoadedRecords {
  const keys = storage.getAllKeys();
  const loaded: LoadedRecords = { recordsByCollection: {}, unreadableLabels: [] };
  for (const definition of definitions) {
    const records = new Map<string, StoredRecord>();
    const collectionKeys = keys.filter((key) => key.startsWith(`${definition.name}/`));
    // A compiled schema parses years of records several times faster.
    const schema =
      collectionKeys.length >= MIN_COMPILED_RECORD_COUNT ? z.compile(definition.schema) : definition.schema;
    for (const key of collectionKeys) {
      const json = storage.getString(key) ?? '';
      try {
        const record = schema.parse(migrateRecord(json, definition.name, migrations));
        records.set(record.id, record);
      } catch {
        loaded.unreadableLabels.push(definition.label);
        quarantineRecord(storage, key, json);
      }
    }
    loaded.recordsByCollection[definition.name] = Object.freeze(records);
  }
  return loaded;
}

function migrateRecord(json: string, collectionName: string, migrations: Migration[]): unknown {
  const { formatVersion, value } = JSON.parse(json) as { formatVersion: number; value: unknown };
  if (!(formatVersion >= 1 && formatVersion <= migrations.length + 1)) {
    throw new Error(`formatVersion must be 1-${migrations.length + 1}, received ${formatVersion}`);
  }
  return migrations
    .slice(formatVersion - 1)
    .reduce((current, migrate) => migrate(collectionName, current), value);
}

/** Moves the text to a key that no save overwrites, so that a later release can recover it. */
function quarantineRecord(storage: KeyValueStorage, key: string, json: string): void {
  const keyPrefix = `${UNREADABLE_KEY_PREFIX}${key}/`;
  const copyCount = storage.getAllKeys().filter((storedKey) => storedKey.startsWith(keyPrefix)).length;
  try {
    storage.setString(`${keyPrefix}${copyCount}`, json);
    storage.remove(key);
  } catch {
    // With a full disk the record stays where it is, and the next launch tries again.
  }
}
