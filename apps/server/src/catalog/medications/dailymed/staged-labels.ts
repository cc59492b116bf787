import type { MedicationRecord } from '@alpha-gal/domain';
import { sql } from 'kysely';

import type { Database } from '../../../database/connection.ts';

const PAGE_SIZE = 200;

type StagedLabel = { setId: string; version: number; location: string; records: MedicationRecord[] };

/**
 * Any archive can hold a label's newest version, so no record is final before all are read. They
 * wait in a temporary table of the transaction `database`, which keeps this process's memory flat.
 */
export async function createStagingTable(database: Database): Promise<void> {
  await sql`
    create temporary table staged_labels (
      set_id text collate "C" primary key,
      version integer not null,
      location text not null,
      records json not null
    ) on commit drop
  `.execute(database);
}

/** Stores the label unless an equal or newer version is staged. */
export async function stageLabel(
  database: Database,
  { setId, version, location, records }: StagedLabel,
): Promise<void> {
  await sql`
    insert into staged_labels values (${setId}, ${version}, ${location}, ${JSON.stringify(records)})
    on conflict (set_id) do update
    set version = excluded.version, location = excluded.location, records = excluded.records
    where excluded.version > staged_labels.version
  `.execute(database);
}

export async function* readStagedLabels(database: Database): AsyncGenerator<StagedLabel> {
  let lastSetId: string | undefined = '';
  while (lastSetId !== undefined) {
    const labels = await selectPage(database, lastSetId);
    yield* labels;
    lastSetId = labels.at(-1)?.setId;
  }
}

async function selectPage(database: Database, afterSetId: string): Promise<StagedLabel[]> {
  const { rows } = await sql<StagedLabel>`
    select * from staged_labels where set_id > ${afterSetId} order by set_id limit ${PAGE_SIZE}
  `.execute(database);
  return rows;
}
