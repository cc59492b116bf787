import type { SnapshotManifest } from '@alpha-gal/api';
import type { Generated } from 'kysely';

export type SnapshotTables = {
  /** The highest `number` is the current snapshot. */
  snapshots: { number: Generated<number>; checksum: string; manifest: SnapshotManifest };
  /** The gzipped file in parts, so that a download holds one part in memory at a time. */
  snapshotChunks: { checksum: string; position: number; content: Buffer };
};
