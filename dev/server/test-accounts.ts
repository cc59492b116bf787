import type { VerifyCodeResponse } from '@alpha-gal/api';
import type { AxiosInstance } from 'axios';

export type TestAccount = VerifyCodeResponse & { headers: { Authorization: string } };

export function createTestEmail(): string {
  return `member-${crypto.randomUUID().slice(0, 8)}@example.com`;
}

/** The last code that the SMTP catcher of `startTemporaryServer` received for `email`. */
export async function readMailedCode(http: AxiosInstance, email: string): Promise<string> {
  return (await http.get<{ code: string }>(`/test/codes/${encodeURIComponent(email)}`)).data.code;
}

/** Signs in through the API of `startTemporaryServer`, creating the account if `email` is new. */
export async function createTestAccount(
  http: AxiosInstance,
  { email = createTestEmail(), displayName = 'Test member' } = {},
): Promise<TestAccount> {
  await http.post('/auth/request-code', { email });
  const code = await readMailedCode(http, email);
  const { token, user } = (await http.post<VerifyCodeResponse>('/auth/verify-code', { email, code })).data;
  const headers = { Authorization: `Bearer ${token}` };
  await http.patch(`/users/${user.id}`, { displayName }, { headers });
  return { token, user: { ...user, displayName }, headers };
}
