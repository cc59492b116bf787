import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { SNAPSHOT_FORMAT_VERSION, SNAPSHOT_TABLES_SQL, type SnapshotManifest } from '@alpha-gal/api';

import type { Database } from '../../database/connection.ts';
import { createSnapshotWriter } from './snapshot-writer.ts';
import { writeDining } from './write-dining.ts';
import { writeMedications } from './write-medications.ts';

const BUFFER_BYTES = 1024 * 1024;

export type SnapshotFile = { manifest: SnapshotManifest; gzipPath: string };

/** Writes the catalog as a gzipped SQLite file in `outputDirectory`. */
export async function buildSnapshot(database: Database, outputDirectory: string): Promise<SnapshotFile> {
  const filePath = path.join(outputDirectory, 'snapshot.sqlite');
  const gzipPath = `${filePath}.gz`;

  using sqlite = new DatabaseSync(filePath);
  sqlite.exec(`pragma journal_mode = off; pragma synchronous = off; begin; ${SNAPSHOT_TABLES_SQL}`);
  const writer = createSnapshotWriter(sqlite);
  const medicationCount = await writeMedications(database, writer);
  const diningCounts = await writeDining(database, writer);
  // Vacuuming stores each table's pages together, where they compress better.
  sqlite.exec('commit; vacuum');

  const hash = createHash('sha256');
  const readFile = (): Readable => createReadStream(filePath, { highWaterMark: BUFFER_BYTES });
  await Promise.all([
    pipeline(readFile(), hash),
    pipeline(readFile(), createGzip({ chunkSize: BUFFER_BYTES }), createWriteStream(gzipPath)),
  ]);
  const manifest = {
    formatVersion: SNAPSHOT_FORMAT_VERSION,
    checksum: hash.digest('hex'),
    builtAt: new Date().toISOString(),
    downloadBytes: (await stat(gzipPath)).size,
    fileBytes: (await stat(filePath)).size,
    medicationCount,
    ...diningCounts,
  };
  return { manifest, gzipPath };
}
