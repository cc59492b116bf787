import { isAxiosError } from 'axios';
import { noop } from 'es-toolkit';

import { toRequestError } from '../../../services/index.ts';
import type { AppThunk } from '../../../store/index.ts';
import { currentAccount, SESSION_TOKEN_KEY } from '../records.ts';

/** Searches and nearby lookups go without the token, so that the server cannot link them to an account. */
const ANONYMOUS_PATH_PATTERN = /^\/(medications|products)\b|^\/restaurants$/;

type SessionListeners = { onExpired(): void; onAccountDeleted(): void };

/** Adds the session's token to `services.http`, and reports its refusal. Returns the function that stops both. */
export function authorizeRequests({ onExpired, onAccountDeleted }: SessionListeners): AppThunk<() => void> {
  return (_dispatch, getState, { http, secureStorage }) => {
    const isSignedIn = (): boolean => currentAccount.select(getState())?.isExpired === false;

    async function readAuthorization(): Promise<string | undefined> {
      const token = isSignedIn() ? await secureStorage.getString(SESSION_TOKEN_KEY) : null;
      return token ? `Bearer ${token}` : undefined;
    }

    // The iOS keychain outlives an uninstall, so a fresh install can find an earlier one's token.
    if (!currentAccount.select(getState())) secureStorage.remove(SESSION_TOKEN_KEY).catch(noop);

    const requestInterceptorId = http.interceptors.request.use(async (config) => {
      if (!ANONYMOUS_PATH_PATTERN.test(config.url ?? ''))
        config.headers.Authorization ??= await readAuthorization();
      return config;
    });

    const responseInterceptorId = http.interceptors.response.use(undefined, async (error: unknown) => {
      if (!isAxiosError(error) || error.response?.status !== 401) throw error;
      // The refusal of an earlier session's token says nothing about the current one.
      const isCurrentToken = error.config?.headers.Authorization === (await readAuthorization());
      if (isCurrentToken && isSignedIn()) {
        const { code } = toRequestError(error);
        if (code === 'unauthenticated') onExpired();
        if (code === 'account_deleted') onAccountDeleted();
      }
      throw error;
    });

    return () => {
      http.interceptors.request.eject(requestInterceptorId);
      http.interceptors.response.eject(responseInterceptorId);
    };
  };
}
