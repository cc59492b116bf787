import type { Database } from './database/connection.ts';
import type { Mailer } from './mailer.ts';
import type { PurchaseVerifiers } from './purchase-verifier.ts';

export type Clock = { getCurrentDate(): Date };

/** The limits that count by network address, which many users can share. */
export type ClientLimits = { writesPerMinute: number; codeRequestsPerHour: number };

/** What an entry point passes to the server. Each feature's routes receive it as plugin options. */
export type ServerDependencies = {
  database: Database;
  clock: Clock;
  mailer: Mailer;
  purchaseVerifiers: PurchaseVerifiers;
  /** The key of the hashes of sign-in codes and rate-limit counters. */
  authSecret: string;
  /** An absolute path. A user's files go in `getUserMediaDirectory`, which is removed with the account. */
  mediaDirectory: string;
  /** Published beside the community rules. */
  contactEmail?: string;
  clientLimits: ClientLimits;
  /** The comma-separated addresses or ranges of the proxies whose X-Forwarded-For header names the client. */
  trustedProxies?: string;
};
