import type { ProductRecord } from '@alpha-gal/domain';
import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';
import { CURATED_SOURCE } from '../types.ts';
import { upsertRows } from '../upsert-rows.ts';

/** A curated product wins only until an import has a newer label, since a new recipe can add a trigger. */
export async function writeProducts(
  database: Database,
  source: string,
  records: ProductRecord[],
): Promise<void> {
  const otherRows = await database
    .selectFrom('products')
    .select(['id', sql<string>`record ->> 'sourceDate'`.as('sourceDate')])
    .where(sql<boolean>`id = any(${records.map(({ gtin }) => gtin)})`)
    .where('source', '<>', source)
    .execute();
  const otherDates = new Map(otherRows.map(({ id, sourceDate }) => [id, sourceDate]));

  const winningRecords = records.filter(({ gtin, sourceDate }) => {
    const otherDate = otherDates.get(gtin) ?? '';
    return source === CURATED_SOURCE ? sourceDate >= otherDate : sourceDate > otherDate;
  });
  const supersededIds = winningRecords.map(({ gtin }) => gtin).filter((id) => otherDates.has(id));
  if (supersededIds.length > 0)
    await database.deleteFrom('products').where('id', 'in', supersededIds).execute();
  await upsertRows(
    database,
    'products',
    winningRecords.map((record) => ({ id: record.gtin, source, record })),
  );
}
