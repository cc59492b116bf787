import path from 'node:path';
import type { Readable } from 'node:stream';

import { openPromise } from 'yauzl';

import { openCatalogFile } from '../open-catalog-file.ts';
import type { ImportReporter } from '../types.ts';

const CSV_NAME_PATTERN = /^(branded_)?food\.csv$/i;

type UsdaFile = { name: string; stream: Readable };

/** Opens each loose file, and branded_food.csv and food.csv inside each zip. Read one before the next. */
export async function* openUsdaFiles(
  filePaths: string[],
  reporter: ImportReporter,
): AsyncGenerator<UsdaFile> {
  for (const filePath of filePaths) {
    if (/\.zip$/i.test(filePath)) yield* openArchivedFiles(filePath, reporter);
    else yield { name: path.basename(filePath), stream: openCatalogFile(filePath, reporter) };
  }
}

async function* openArchivedFiles(zipPath: string, reporter: ImportReporter): AsyncGenerator<UsdaFile> {
  const zipFile = await openPromise(zipPath).catch((error: unknown) => {
    throw new Error(`${path.basename(zipPath)} is corrupt or truncated`, { cause: error });
  });
  for await (const entry of zipFile.eachEntry()) {
    const name = path.basename(entry.fileName);
    if (!CSV_NAME_PATTERN.test(name)) continue;

    const stream = (await zipFile.openReadStreamPromise(entry)).pause();
    let byteCount = 0;
    stream.on('data', (chunk: Buffer) => {
      byteCount += chunk.length;
      reporter.reportProgress(name, byteCount / entry.uncompressedSize);
    });
    yield { name, stream };
  }
}
