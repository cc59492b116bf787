import { createReadStream, statSync } from 'node:fs';
import path from 'node:path';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { noop } from 'es-toolkit';

import type { ImportReporter } from './types.ts';

/** Streams a file's bytes, decompressed when its name ends in .gz, and reports the progress. */
export function openCatalogFile(filePath: string, reporter: ImportReporter): Readable {
  const { size } = statSync(filePath);
  const fileStream = createReadStream(filePath).pause();
  fileStream.on('data', () => reporter.reportProgress(path.basename(filePath), fileStream.bytesRead / size));
  // `pipeline` destroys its last stream with any error, so the consumer of that stream receives it.
  return /\.gz$/i.test(filePath) ? pipeline(fileStream, createGunzip(), noop) : fileStream;
}
