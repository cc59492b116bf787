import type { RecordVersion } from '@alpha-gal/api';
import type { ColumnType } from 'kysely';

export type SyncTables = {
  /** The last revision given to any of the user's records. */
  syncRevisions: { userId: string; revision: number };
  syncedRecords: {
    userId: string;
    collectionName: string;
    id: string;
    updatedAt: string;
    /** Rises with each of the user's writes; a pull's cursor is the last revision that it returned. */
    revision: number;
    /** Null for a deletion record. */
    record: ColumnType<RecordVersion | null, string | null, string | null>;
  };
};
