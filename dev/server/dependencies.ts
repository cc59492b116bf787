import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Database } from '../../apps/server/src/database/connection.ts';
import type { Clock, ServerDependencies } from '../../apps/server/src/dependencies.ts';
import type { Mailer, MailMessage } from '../../apps/server/src/mailer.ts';
import { createFakePurchaseVerifier } from './purchase-verifier.ts';

/** Every test and benchmark client has the same address. */
const UNREACHABLE_LIMIT = 1_000_000_000;

type DevClock = Clock & { advance(durationMs: number): void };
type MemoryMailer = Mailer & { messages: MailMessage[] };

/** The server's dependencies for development, tests and benchmarks. */
export function createDevDependencies(
  database: Database,
): ServerDependencies & { clock: DevClock; mailer: MemoryMailer } {
  return {
    database,
    clock: createDevClock(),
    mailer: createMemoryMailer(),
    purchaseVerifiers: { apple: createFakePurchaseVerifier() },
    authSecret: 'development-only',
    mediaDirectory: path.join(tmpdir(), `alpha-gal-media-${randomUUID()}`),
    clientLimits: { writesPerMinute: UNREACHABLE_LIMIT, codeRequestsPerHour: UNREACHABLE_LIMIT },
  };
}

function createDevClock(): DevClock {
  let offsetMs = 0;
  return {
    getCurrentDate: () => new Date(Date.now() + offsetMs),
    advance: (durationMs) => void (offsetMs += durationMs),
  };
}

function createMemoryMailer(): MemoryMailer {
  const messages: MailMessage[] = [];
  return { messages, sendMail: async (message) => void messages.push(message) };
}
