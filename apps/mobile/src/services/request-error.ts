import { errorResponseSchema } from '@alpha-gal/api';
import { isAxiosError } from 'axios';

export type RequestError = {
  /** `offline` also covers a timeout. `refused` is any other 4xx status. */
  kind: 'offline' | 'not-found' | 'refused' | 'failed';
  /** The server's error code, when it sent one. */
  code?: string;
};

export function toRequestError(error: unknown): RequestError {
  if (!isAxiosError(error)) return { kind: 'failed' };
  if (!error.response) return { kind: 'offline' };

  // A status without our error body comes from a proxy or a Wi-Fi portal, and says nothing of the record.
  const code = errorResponseSchema.safeParse(error.response.data).data?.error.code;
  if (code === undefined || error.response.status >= 500) return { kind: 'failed', code };
  return { kind: error.response.status === 404 ? 'not-found' : 'refused', code };
}
