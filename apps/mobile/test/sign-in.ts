import { storeSetting } from '../../../dev/fakes/stored-records.ts';
import { createTestAccount } from '../../../dev/server/test-accounts.ts';
import { SESSION_TOKEN_KEY } from '../src/features/account/records.ts';

/** Signs `services` in to a real account, before `renderApp`. Takes `{ email, displayName }`. */
export async function signInServices(services, options) {
  const account = await createTestAccount(services.http, options);
  await services.secureStorage.setString(SESSION_TOKEN_KEY, account.token);
  storeSetting(services.storage, 'account', {
    user: account.user,
    signInId: account.user.id,
    isExpired: false,
  });
  return account;
}
