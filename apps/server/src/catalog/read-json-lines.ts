import path from 'node:path';
import { Duplex, pipeline } from 'node:stream';

import { noop } from 'es-toolkit';
import split from 'split2';
import { z } from 'zod';

import { openCatalogFile } from './open-catalog-file.ts';
import type { ImportReporter, ReadResult } from './types.ts';
import { validateRecord } from './validate-record.ts';

const MAX_LINE_LENGTH = 1_000_000;

/** Reads JSON Lines files. A record that fails `schema` is rejected; a line that is not JSON throws. */
export async function* readJsonLines<CatalogRecord>(
  filePaths: string[],
  schema: z.ZodType<CatalogRecord>,
  reporter: ImportReporter,
): AsyncGenerator<ReadResult<CatalogRecord>> {
  const compiledSchema = z.compile(schema);
  for (const filePath of filePaths) {
    const lines: AsyncIterable<string> = pipeline(
      openCatalogFile(filePath, reporter),
      Duplex.fromWeb(new TextDecoderStream('utf-8', { fatal: true })),
      split({ maxLength: MAX_LINE_LENGTH }),
      noop,
    );
    let lineNumber = 1;
    const getLocation = (): string => `${path.basename(filePath)} line ${lineNumber}`;
    try {
      for await (const line of lines) {
        const json = line.trim();
        if (json !== '') yield validateRecord(JSON.parse(json), compiledSchema, getLocation());
        lineNumber += 1;
      }
    } catch (error) {
      throw new Error(`${getLocation()} is corrupt or truncated`, { cause: error });
    }
  }
}
