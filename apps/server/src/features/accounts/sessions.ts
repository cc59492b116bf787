import { hash, randomBytes } from 'node:crypto';

import type { User } from '@alpha-gal/api';

import type { ServerDependencies } from '../../dependencies.ts';
import { findUserById } from './users.ts';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60_000;

export type Session = {
  tokenHash: string;
  /** Null when the account has been deleted. */
  user: User | null;
  isSuspended: boolean;
};

/** Returns the new session's token; only its hash is stored. */
export async function createSession(dependencies: ServerDependencies, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await dependencies.database
    .insertInto('sessions')
    .values({ tokenHash: hash('sha256', token), userId, expiresAt: getExpiryDate(dependencies) })
    .execute();
  return token;
}

/** Returns null for a token that is unknown, signed out or expired. */
export async function findSession(dependencies: ServerDependencies, token: string): Promise<Session | null> {
  const tokenHash = hash('sha256', token);
  const row = await dependencies.database
    .selectFrom('sessions')
    .leftJoin('suspensions', 'suspensions.userId', 'sessions.userId')
    .select(['sessions.userId', 'suspensions.userId as suspendedUserId'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', dependencies.clock.getCurrentDate())
    .executeTakeFirst();
  if (!row) return null;
  const user = row.userId === null ? null : await findUserById(dependencies, row.userId);
  return { tokenHash, user, isSuspended: row.suspendedUserId !== null };
}

export async function extendSession(dependencies: ServerDependencies, { tokenHash }: Session): Promise<void> {
  await dependencies.database
    .updateTable('sessions')
    .set({ expiresAt: getExpiryDate(dependencies) })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteSession({ database }: ServerDependencies, { tokenHash }: Session): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

function getExpiryDate({ clock }: ServerDependencies): Date {
  return new Date(clock.getCurrentDate().getTime() + SESSION_LIFETIME_MS);
}
