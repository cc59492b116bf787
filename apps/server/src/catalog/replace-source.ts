import { noop } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../database/connection.ts';
import type { ImportOptions, ImportSummary, ReadResult } from './types.ts';

const BATCH_SIZE = 100;

/** A table with the text columns `id` and `source`, and the way to write records into it. */
export type SourceTarget<CatalogRecord> = {
  tableName: string;
  source: string;
  getId(record: CatalogRecord): string;
  writeRecords(records: CatalogRecord[]): Promise<void>;
};

/**
 * Writes the records in batches, then removes the source's rows that the input no longer has.
 * After a rejection nothing is removed, since the rejected record may be one of those rows.
 */
export async function replaceSource<CatalogRecord>(
  database: Database,
  target: SourceTarget<CatalogRecord>,
  results: AsyncIterable<ReadResult<CatalogRecord>>,
  { reporter, allowsRemovals }: ImportOptions,
): Promise<ImportSummary> {
  const importedIds = new Set<string>();
  let rejectedCount = 0;
  let lastLocation = 'line 1';
  let batch: CatalogRecord[] = [];
  let pendingWrite = Promise.resolve();

  for await (const result of results) {
    lastLocation = result.location;
    if ('rejectionCause' in result || importedIds.has(target.getId(result.record))) {
      rejectedCount += 1;
      reporter.reportRejection(
        result.location,
        'rejectionCause' in result ? result.rejectionCause : `duplicate id ${target.getId(result.record)}`,
      );
      continue;
    }
    importedIds.add(target.getId(result.record));
    batch.push(result.record);
    if (batch.length === BATCH_SIZE) {
      // The next batch is prepared while the database writes the previous one.
      const previousWrite = pendingWrite;
      pendingWrite = target.writeRecords(batch);
      pendingWrite.catch(noop);
      batch = [];
      await previousWrite;
    }
  }
  await pendingWrite;
  if (importedIds.size === 0) throw new Error(`the input ends at ${lastLocation} without a valid record`);
  if (batch.length > 0) await target.writeRecords(batch);

  const removedCount =
    rejectedCount > 0
      ? 0
      : await removeOtherRows(database, target.tableName, target.source, [...importedIds]);
  // A file that is cut between two records parses, and only its size shows the damage.
  if (removedCount > importedIds.size && !allowsRemovals) {
    throw new Error(
      `the input ends at ${lastLocation} and may be truncated: it would remove ${removedCount} records and keep ${importedIds.size}. Pass --allow-removals to accept that`,
    );
  }
  return { importedCount: importedIds.size, rejectedCount, removedCount };
}

/** Removes the rows of `source` whose id is not in `keptIds`, and returns their count. */
export async function removeOtherRows(
  database: Database,
  tableName: string,
  source: string,
  keptIds: string[],
): Promise<number> {
  const { numAffectedRows } = await sql`
    delete from ${sql.table(tableName)}
    where id in (
      select id from ${sql.table(tableName)} where source = ${source}
      except select unnest(${keptIds}::text[])
    )
  `.execute(database);
  return Number(numAffectedRows);
}
