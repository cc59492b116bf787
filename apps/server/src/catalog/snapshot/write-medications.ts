import { range } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';
import { fetchBatches } from './fetch-batches.ts';
import { createNumbering, type Numbering, type SnapshotWriter } from './snapshot-writer.ts';
import { writeProducts } from './write-products.ts';

const BATCH_SIZE = 2000;

/** Copies the products and the server's search tables, so that both rank alike. Returns the number of products. */
export async function writeMedications(database: Database, writer: SnapshotWriter): Promise<number> {
  const getProductNumber = createNumbering();
  const productCount = await writeProducts(database, writer, getProductNumber);
  await writeCandidates(database, writer, getProductNumber);

  const words = await database.selectFrom('medicationWords').selectAll().orderBy('word').execute();
  for (const row of words)
    writer.insertRow('words', { word: row.word, product_count: row.productCount, score: row.score });
  return productCount;
}

async function writeCandidates(
  database: Database,
  writer: SnapshotWriter,
  getProductNumber: Numbering,
): Promise<void> {
  const candidates = database.selectFrom('medicationCandidates as candidate');
  const { lastNumber } = await candidates
    .select(sql<number>`coalesce(max(number), 0)`.as('lastNumber'))
    .executeTakeFirstOrThrow();

  const batches = fetchBatches(range(0, lastNumber, BATCH_SIZE), (previousNumber) =>
    candidates
      .innerJoin('medications', 'medications.id', 'candidate.id')
      .select(['number', 'candidate.id', 'candidate.searchName', 'score'])
      // PostgreSQL writes the JSON, on another core and faster than its arrays can be parsed here.
      .select(
        sql<string>`(
          select '{' || coalesce(string_agg(to_json(word) || ':' || weight, ','), '') || '}'
          from unnest(candidate.words, word_weights) as entry (word, weight)
        )`.as('wordWeightsJson'),
      )
      .select(sql<string>`to_json(candidate.numbers)::text`.as('numbersJson'))
      .where('number', '>', previousNumber)
      .where('number', '<=', previousNumber + BATCH_SIZE)
      .orderBy('number')
      .execute(),
  );
  for await (const rows of batches) {
    for (const { number, id, searchName, wordWeightsJson, numbersJson, score } of rows) {
      writer.insertRow('candidates', {
        number,
        product_number: getProductNumber(id),
        search_name: searchName,
        word_weights: wordWeightsJson,
        numbers: numbersJson,
        score,
      });
    }
  }
}
