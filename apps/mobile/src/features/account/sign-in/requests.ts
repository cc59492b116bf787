import { type VerifyCodeResponse, verifyCodeResponseSchema } from '@alpha-gal/api';
import type { AxiosInstance } from 'axios';

/** The server replies once the mail server has, and a code is used up even if its reply is abandoned. */
const SIGN_IN_TIMEOUT_MS = 20_000;

export async function requestCode(http: AxiosInstance, email: string): Promise<void> {
  await http.post(
    '/auth/request-code',
    { email },
    { timeout: SIGN_IN_TIMEOUT_MS, validateStatus: (status) => status === 204 },
  );
}

export async function verifyCode(
  http: AxiosInstance,
  email: string,
  code: string,
): Promise<VerifyCodeResponse> {
  const response = await http.post('/auth/verify-code', { email, code }, { timeout: SIGN_IN_TIMEOUT_MS });
  return verifyCodeResponseSchema.parse(response.data);
}
