import type { User } from '@alpha-gal/api';

import { useAppSelector } from '../../store/index.ts';
import { currentAccount } from './records.ts';

/** The user whose token `services.http` carries; null for a guest, and while the session is expired. */
export function useSignedInUser(): User | null {
  const account = useAppSelector(currentAccount.select);
  return account && !account.isExpired ? account.user : null;
}
