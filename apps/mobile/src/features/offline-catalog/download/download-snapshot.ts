import {
  SNAPSHOT_FORMAT_VERSION,
  snapshotFormatSchema,
  type SnapshotManifest,
  snapshotManifestSchema,
} from '@alpha-gal/api';
import type { AxiosInstance } from 'axios';

import type { Services } from '../../../services/index.ts';
import { CREATE_INDEXES_SQL } from '../database/indexes.ts';
import type { InstalledSnapshot } from '../database/offline-sources.ts';

/** The indexes add about this share of the file's size. */
const INDEX_SIZE_RATIO = 0.5;

export type DownloadFailure = 'connection' | 'corrupt' | 'storage' | 'app-outdated' | 'server-outdated';

export class DownloadError extends Error {
  readonly failure: DownloadFailure;

  constructor(failure: DownloadFailure, cause?: unknown) {
    super(`The snapshot download failed: ${failure}`, { cause });
    this.failure = failure;
  }
}

export type DownloadProgress = { phase: 'downloading'; completedFraction: number } | { phase: 'installing' };

export function estimateInstalledBytes({ fileBytes }: SnapshotManifest): number {
  return fileBytes * (1 + INDEX_SIZE_RATIO);
}

/** Throws a `DownloadError` for a snapshot of another format. */
export async function fetchManifest(http: AxiosInstance, signal: AbortSignal): Promise<SnapshotManifest> {
  const { data } = await http.get('/snapshots/current', { signal });
  const { formatVersion } = snapshotFormatSchema.parse(data);
  if (formatVersion > SNAPSHOT_FORMAT_VERSION) throw new DownloadError('app-outdated');
  if (formatVersion < SNAPSHOT_FORMAT_VERSION) throw new DownloadError('server-outdated');
  return snapshotManifestSchema.parse(data);
}

/** Downloads, verifies and indexes the current snapshot as a new file, and touches no other. */
export async function downloadSnapshot(
  { http, sqlite, idGenerator }: Pick<Services, 'http' | 'sqlite' | 'idGenerator'>,
  signal: AbortSignal,
  onProgress: (progress: DownloadProgress) => void,
): Promise<InstalledSnapshot> {
  const manifest = await fetchManifest(http, signal);
  if (sqlite.getFreeBytes() < estimateInstalledBytes(manifest)) throw new DownloadError('storage');

  const fileName = `catalog-${idGenerator.createId()}.sqlite`;
  await sqlite.downloadFile(http.getUri({ url: `/snapshots/${manifest.checksum}/file` }), fileName, {
    signal,
    onProgress: (writtenBytes) =>
      onProgress({ phase: 'downloading', completedFraction: Math.min(1, writtenBytes / manifest.fileBytes) }),
  });

  onProgress({ phase: 'installing' });
  if ((await sqlite.computeChecksum(fileName)) !== manifest.checksum) throw new DownloadError('corrupt');
  await sqlite.executeScript(fileName, CREATE_INDEXES_SQL).catch((cause: unknown) => {
    throw new DownloadError('storage', cause);
  });
  return { ...manifest, fileName };
}
