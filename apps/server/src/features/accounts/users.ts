import { DEFAULT_DISPLAY_NAME, type User } from '@alpha-gal/api';
import type { Selectable } from 'kysely';

import type { ServerDependencies } from '../../dependencies.ts';
import type { AccountTables } from './tables.ts';

export async function findUserById(
  { database, clock }: ServerDependencies,
  id: string,
): Promise<User | null> {
  const row = await database
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'premiumUntil', 'createdAt'])
    .where('id', '=', id)
    .executeTakeFirst();
  return row ? toUser(row, clock.getCurrentDate()) : null;
}

export async function findOrCreateUser(
  { database, clock }: ServerDependencies,
  email: string,
): Promise<User> {
  const currentDate = clock.getCurrentDate();
  const row = await database
    .insertInto('users')
    .values({ email, displayName: DEFAULT_DISPLAY_NAME, createdAt: currentDate })
    // `do nothing` would return no row.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row, currentDate);
}

export async function renameUser(
  { database }: ServerDependencies,
  user: User,
  displayName: string,
): Promise<User> {
  await database.updateTable('users').set({ displayName }).where('id', '=', user.id).execute();
  return { ...user, displayName };
}

function toUser(row: Selectable<AccountTables['users']>, currentDate: Date): User {
  return {
    id: row.id,
    email: row.email,
    displayName: row.displayName,
    isPremium: row.premiumUntil !== null && row.premiumUntil > currentDate,
    premiumUntil: row.premiumUntil?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}
