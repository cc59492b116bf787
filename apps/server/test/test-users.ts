import { randomUUID } from 'node:crypto';

import { createSession } from '../src/features/accounts/sessions.ts';
import { findOrCreateUser, renameUser } from '../src/features/accounts/users.ts';

/** Creates an account with a session. Pass the returned `headers` to `app.inject`. */
export async function createSignedInUser(dependencies, { displayName = 'Test member' } = {}) {
  const newUser = await findOrCreateUser(dependencies, `${randomUUID()}@example.com`);
  const user = await renameUser(dependencies, newUser, displayName);
  const token = await createSession(dependencies, user.id);
  return { ...user, token, headers: { authorization: `Bearer ${token}` } };
}
