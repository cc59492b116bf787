import { pipeline, type Readable } from 'node:stream';

import { parse } from 'csv-parse';
import { noop, sumBy, zipObject } from 'es-toolkit';
import type { z } from 'zod';

import type { ReadResult } from './types.ts';
import { validateRecord } from './validate-record.ts';

const MAX_RECORD_SIZE = 1_000_000;

export type CsvFormat<CatalogRecord> = {
  /** Header names in lower case; a file's own case, order and other columns do not matter. */
  requiredColumns: string[];
  /** Receives a row as an object of trimmed strings, keyed by lower-case header name. */
  schema: z.ZodType<CatalogRecord>;
};

/** Reads comma-separated UTF-8. A bad row is rejected with its line; a bad header or quote throws. */
export async function* readCsv<CatalogRecord>(
  input: Readable,
  fileName: string,
  { requiredColumns, schema }: CsvFormat<CatalogRecord>,
): AsyncGenerator<ReadResult<CatalogRecord>> {
  let columns: string[] | undefined;
  let rowCount = 0;
  for await (const { fields, lineNumber } of readRows(input, fileName)) {
    rowCount += 1;
    const location = `${fileName} line ${lineNumber}`;
    if (!columns) {
      columns = fields.map((field) => field.toLowerCase());
      assertColumns(columns, requiredColumns, location);
    } else if (fields.length !== columns.length) {
      yield { location, rejectionCause: `expected ${columns.length} fields, found ${fields.length}` };
    } else if (fields.some((field) => field.includes('\uFFFD'))) {
      yield { location, rejectionCause: 'the text is not UTF-8; save the file as "CSV UTF-8"' };
    } else {
      yield validateRecord(zipObject(columns, fields), schema, location);
    }
  }
  if (!columns) throw new Error(`${fileName} is empty; expected a header with ${requiredColumns.join(', ')}`);
  if (rowCount === 1) throw new Error(`${fileName} has a header and no rows`);
}

/** Yields each row that is not blank, with the line on which it starts. */
async function* readRows(
  input: Readable,
  fileName: string,
): AsyncGenerator<{ fields: string[]; lineNumber: number }> {
  const parser = parse({
    bom: true,
    max_record_size: MAX_RECORD_SIZE,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
  });
  const rows: AsyncIterable<string[]> = pipeline(input, parser, noop);
  let lineNumber = 1;
  try {
    for await (const row of rows) {
      const fields = row.map((field) => field.replaceAll('\r\n', '\n').trim());
      if (fields.some((field) => field !== '')) yield { fields, lineNumber };
      lineNumber += 1 + sumBy(row, (field) => field.match(/\n/g)?.length ?? 0);
    }
  } catch (error) {
    throw new Error(`${fileName} is corrupt, truncated or not comma-separated`, { cause: error });
  }
}

function assertColumns(columns: string[], requiredColumns: string[], location: string): void {
  for (const name of requiredColumns) {
    const count = columns.filter((column) => column === name).length;
    if (count !== 1) {
      throw new Error(
        `${location}: expected one column "${name}" in a comma-separated header, found ${count}`,
      );
    }
  }
}
