import { createReadStream } from 'node:fs';
import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SNAPSHOT_FORMAT_VERSION } from '@alpha-gal/api';

import type { Database } from '../../database/connection.ts';
import { runCatalogTransaction } from '../catalog-transaction.ts';
import { isVersionStored, storeVersion } from '../catalog-versions.ts';
import { buildSnapshot, type SnapshotFile } from './build-snapshot.ts';

const VERSION_NAME = 'snapshot';
const VERSION = String(SNAPSHOT_FORMAT_VERSION);
const CHUNK_BYTES = 512 * 1024;
/** The previous snapshot stays, so that its running downloads can finish. */
const KEPT_SNAPSHOT_COUNT = 2;

/** Call it in the transaction that changes the catalog, so that a crash cannot leave the change unpublished. */
export async function markSnapshotOutdated(transaction: Database): Promise<void> {
  await transaction.deleteFrom('catalogVersions').where('name', '=', VERSION_NAME).execute();
}

/** Builds and stores a snapshot, unless the stored one has the current catalog and format. */
export async function publishSnapshot(database: Database): Promise<void> {
  if (await isVersionStored(database, VERSION_NAME, VERSION)) return;
  await runCatalogTransaction(database, async (transaction) => {
    // Another instance may have built it while this one waited for the lock.
    if (await isVersionStored(transaction, VERSION_NAME, VERSION)) return;
    await using directory = await mkdtempDisposable(path.join(tmpdir(), 'alpha-gal-snapshot-'));
    await storeSnapshot(transaction, await buildSnapshot(transaction, directory.path));
    await storeVersion(transaction, VERSION_NAME, VERSION);
  });
}

async function storeSnapshot(transaction: Database, { manifest, gzipPath }: SnapshotFile): Promise<void> {
  const { checksum } = manifest;
  await transaction.deleteFrom('snapshots').where('checksum', '=', checksum).execute();
  await transaction.insertInto('snapshots').values({ checksum, manifest }).execute();

  let position = 0;
  for await (const content of createReadStream(gzipPath, { highWaterMark: CHUNK_BYTES })) {
    await transaction.insertInto('snapshotChunks').values({ checksum, position, content }).execute();
    position += 1;
  }

  const keptNumbers = transaction
    .selectFrom('snapshots')
    .select('number')
    .orderBy('number', 'desc')
    .limit(KEPT_SNAPSHOT_COUNT);
  await transaction.deleteFrom('snapshots').where('number', 'not in', keptNumbers).execute();
}
