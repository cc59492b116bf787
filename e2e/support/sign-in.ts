import { create as createAxios } from 'axios';

import { SESSION_TOKEN_KEY } from '../../apps/mobile/src/features/account/records.ts';
import { SECURE_KEY_PREFIX } from '../../dev/fakes/secure-storage.ts';
import { storeSetting } from '../../dev/fakes/stored-records.ts';
import { createTestAccount } from '../../dev/server/test-accounts.ts';
import { openApp } from './fixtures.ts';

export function createApiClient() {
  return createAxios({ baseURL: process.env.TEST_API_URL, proxy: false });
}

/** Like `openApp`, signed in to a real account, which it returns. Also takes `email` and `displayName`. */
export async function openSignedInApp(page, path, { email, displayName, prepareStorage, ...options } = {}) {
  const account = await createTestAccount(createApiClient(), { email, displayName });
  await openApp(page, path, {
    ...options,
    prepareStorage(storage) {
      storage.setString(SECURE_KEY_PREFIX + SESSION_TOKEN_KEY, account.token);
      storeSetting(storage, 'account', { user: account.user, signInId: account.user.id, isExpired: false });
      prepareStorage?.(storage, account);
    },
  });
  return account;
}
