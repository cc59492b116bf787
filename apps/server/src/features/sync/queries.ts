import type { ChangePage, ChangeSet, RecordVersion } from '@alpha-gal/api';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../database/connection.ts';
import type { Tables } from '../../database/tables.ts';

/** One user's records of one collection. Every query here is confined to it. */
export type SyncScope = { userId: string; collectionName: string };

type RecordRow = RecordVersion & { record: RecordVersion | null; revision: number };

export async function readChanges(
  database: Database,
  scope: SyncScope,
  { cursor, limit }: { cursor: number; limit: number },
): Promise<ChangePage> {
  const rows = await selectRecords(database, scope)
    .where('revision', '>', cursor)
    .orderBy('revision')
    .limit(limit + 1)
    .execute();
  const pageRows = rows.slice(0, limit);
  return {
    ...toChangeSet(pageRows),
    cursor: pageRows.at(-1)?.revision ?? cursor,
    hasMore: rows.length > limit,
  };
}

/**
 * Stores each change whose `updatedAt` is later than the stored one, and returns the stored state of the others.
 * Call it in a transaction.
 */
export async function writeChanges(
  transaction: Database,
  scope: SyncScope,
  { records, deletions }: ChangeSet,
): Promise<ChangeSet> {
  const changes = [
    ...records.map((record) => ({
      id: record.id,
      updatedAt: record.updatedAt,
      record: JSON.stringify(record),
    })),
    ...deletions.map((deletion) => ({ ...deletion, record: null })),
  ];
  if (changes.length === 0) return toChangeSet([]);

  const firstRevision = await reserveRevisions(transaction, scope.userId, changes.length);
  const writtenRows = await transaction
    .insertInto('syncedRecords')
    .values(changes.map((change, index) => ({ ...scope, ...change, revision: firstRevision + index })))
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'collectionName', 'id'])
        .doUpdateSet(({ ref }) => ({
          updatedAt: ref('excluded.updatedAt'),
          revision: ref('excluded.revision'),
          record: sql`excluded.record`,
        }))
        .whereRef('excluded.updatedAt', '>', 'syncedRecords.updatedAt'),
    )
    .returning('id')
    .execute();

  const writtenIds = new Set(writtenRows.map(({ id }) => id));
  const supersededIds = changes.map(({ id }) => id).filter((id) => !writtenIds.has(id));
  if (supersededIds.length === 0) return toChangeSet([]);
  return toChangeSet(await selectRecords(transaction, scope).where('id', 'in', supersededIds).execute());
}

/**
 * Returns the first of `count` new revisions. The counter's row stays locked until the transaction ends, so a
 * user's revisions become visible in order. A sequence would let a cursor pass a slow transaction.
 */
async function reserveRevisions(transaction: Database, userId: string, count: number): Promise<number> {
  const { revision } = await transaction
    .insertInto('syncRevisions')
    .values({ userId, revision: count })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({ revision: sql`sync_revisions.revision + excluded.revision` }),
    )
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision - count + 1;
}

function selectRecords(
  database: Database,
  { userId, collectionName }: SyncScope,
): SelectQueryBuilder<Tables, 'syncedRecords', RecordRow> {
  return database
    .selectFrom('syncedRecords')
    .select(['id', 'updatedAt', 'record', 'revision'])
    .where('userId', '=', userId)
    .where('collectionName', '=', collectionName);
}

function toChangeSet(rows: RecordRow[]): ChangeSet {
  return {
    records: rows.flatMap(({ record }) => record ?? []),
    deletions: rows.filter(({ record }) => record === null).map(({ id, updatedAt }) => ({ id, updatedAt })),
  };
}
