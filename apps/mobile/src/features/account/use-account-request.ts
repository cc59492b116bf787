import { formatCount } from '@alpha-gal/domain';
import { isAxiosError } from 'axios';
import { useState } from 'react';

import { toRequestError } from '../../services/index.ts';

const MESSAGES_BY_CODE: Record<string, string> = {
  code_incorrect: 'That code isn’t right. Check the newest email and try again.',
  code_expired: 'That code has expired. Send a new one.',
  too_many_attempts: 'Too many tries with that code. Send a new one.',
  mail_unavailable: 'We couldn’t send the email. Check the address, or try again later.',
  unauthenticated: 'Please sign in again first.',
};

type AccountRequest = {
  isBusy: boolean;
  /** A message for the user. */
  error: string | undefined;
  setError(message: string | undefined): void;
  /** Resolves to whether `request` succeeded. */
  sendRequest(request: () => Promise<unknown>): Promise<boolean>;
};

/** The state of a form's request. It stays out of the store, because it holds codes and tokens. */
export function useAccountRequest(): AccountRequest {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function sendRequest(request: () => Promise<unknown>): Promise<boolean> {
    if (isBusy) return false;
    setIsBusy(true);
    setError(undefined);
    try {
      await request();
      return true;
    } catch (cause) {
      setError(describeError(cause));
      return false;
    } finally {
      setIsBusy(false);
    }
  }

  return { isBusy, error, setError, sendRequest };
}

function describeError(error: unknown): string {
  const { kind, code = '' } = toRequestError(error);
  if (kind === 'offline') return 'We couldn’t reach the server. Check your connection and try again.';
  if (code === 'rate_limited') return `Too many requests. Try again in ${describeRetryDelay(error)}.`;
  return MESSAGES_BY_CODE[code] ?? 'Something went wrong. Please try again in a moment.';
}

function describeRetryDelay(error: unknown): string {
  const seconds = isAxiosError(error) ? Number(error.response?.headers['retry-after']) : 0;
  const minuteCount = Math.ceil(seconds / 60) || 1;
  return minuteCount > 60
    ? formatCount(Math.ceil(minuteCount / 60), 'hour', 'hours')
    : formatCount(minuteCount, 'minute', 'minutes');
}
