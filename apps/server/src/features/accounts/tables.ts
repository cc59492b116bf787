import type { Generated } from 'kysely';

export type AccountTables = {
  /** Every table that holds a user's data references this one with `on delete cascade`. */
  users: {
    id: Generated<string>;
    email: string;
    displayName: string;
    /** Set only from a verified purchase. */
    premiumUntil: Date | null;
    createdAt: Date;
  };
  sessions: {
    tokenHash: string;
    /** Null once the account is deleted, which tells its phones apart from those whose session expired. */
    userId: string | null;
    expiresAt: Date;
  };
  /** The accounts that a curator has barred from the community. They keep their log and their purchases. */
  suspensions: { userId: string };
  signInCodes: { emailHash: string; codeHash: string; attemptCount: number; expiresAt: Date };
  rateLimitCounters: { keyHash: string; requestCount: number; expiresAt: Date };
  /** Deleted accounts whose media directory may still exist. */
  pendingMediaRemovals: { userId: string };
};
