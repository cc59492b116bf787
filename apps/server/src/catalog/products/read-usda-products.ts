import type { ProductRecord } from '@alpha-gal/domain';
import { noop } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';
import { readCsv } from '../read-csv.ts';
import type { ImportReporter, ReadResult } from '../types.ts';
import { openUsdaFiles } from './open-usda-files.ts';
import { BRANDED_FOOD_FORMAT, createUsdaSource, FOOD_FORMAT } from './usda-rows.ts';

/** A larger batch outlives the young generation, which raises peak memory. */
const BATCH_SIZE = 400;

type NewestRow = Omit<ProductRecord, 'source'> & { fdcId: number };

/**
 * Yields each rejected row, then the newest row of each barcode with its name from food.csv.
 * The files hold about two million rows each, so PostgreSQL joins and sorts them.
 */
export async function* readUsdaProducts(
  transaction: Database,
  filePaths: string[],
  reporter: ImportReporter,
): AsyncGenerator<ReadResult<ProductRecord>> {
  await sql`
    create temporary table usda_foods (fdc_id integer, name text) on commit drop;
    create temporary table usda_branded_foods (
      fdc_id integer,
      gtin text collate "C",
      brand text,
      category text,
      ingredient_text text,
      source_date text collate "C",
      publication_date text collate "C"
    ) on commit drop;
  `.execute(transaction);

  let hasBrandedFile = false;
  for await (const { name, stream } of openUsdaFiles(filePaths, reporter)) {
    const isBranded = /^branded/i.test(name);
    hasBrandedFile ||= isBranded;
    yield* isBranded
      ? stageRows(transaction, 'usda_branded_foods', readCsv(stream, name, BRANDED_FOOD_FORMAT))
      : stageRows(transaction, 'usda_foods', readCsv(stream, name, FOOD_FORMAT));
  }
  if (!hasBrandedFile) throw new Error('branded_food.csv is missing; food.csv holds only the names');

  yield* selectNewestRecords(transaction);
}

/** Writes the valid rows to `tableName`, and yields the rejections. */
async function* stageRows(
  transaction: Database,
  tableName: string,
  results: AsyncIterable<ReadResult<object>>,
): AsyncGenerator<ReadResult<never>> {
  const table = sql.table(tableName);
  const insertRows = (rows: object[]): Promise<unknown> =>
    sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})`.execute(
      transaction,
    );

  let batch: object[] = [];
  let pendingInsert: Promise<unknown> | undefined;
  for await (const result of results) {
    if ('rejectionCause' in result) yield result;
    else batch.push(result.record);
    if (batch.length === BATCH_SIZE) {
      // The next batch is parsed while the database writes this one.
      await pendingInsert;
      pendingInsert = insertRows(batch);
      pendingInsert.catch(noop);
      batch = [];
    }
  }
  await pendingInsert;
  await insertRows(batch);
}

async function* selectNewestRecords(transaction: Database): AsyncGenerator<ReadResult<ProductRecord>> {
  await sql`
    analyze usda_foods, usda_branded_foods;
    set local cursor_tuple_fraction = 1;
    declare newest_products no scroll cursor for
      select distinct on (gtin) fdc_id, gtin, name, brand, category, ingredient_text, source_date
      from usda_branded_foods left join usda_foods using (fdc_id)
      order by gtin, publication_date desc, source_date desc, fdc_id desc;
  `.execute(transaction);

  let rows: NewestRow[];
  do {
    ({ rows } = await sql<NewestRow>`fetch ${sql.lit(BATCH_SIZE)} from newest_products`.execute(transaction));
    for (const { fdcId, ...facts } of rows) {
      yield { location: `fdc_id ${fdcId}`, record: { ...facts, source: createUsdaSource(fdcId) } };
    }
  } while (rows.length > 0);
}
