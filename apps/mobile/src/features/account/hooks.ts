import type { User } from '@alpha-gal/api';

import { useAppSelector } from '../../store/index.ts';
import { currentAccount } from './records.ts';

/** The user whose token `services.http` carries; null for a guest, and while the session is expired. */
export function useSignedInUser(): User | null {
  const account = useAppSelector(currentAccount.select);
  return account && !account.isExpired ? account.user : null;
}

/** True while the phone holds an account's records, also when its session has expired. */
export function useHasAccount(): boolean {
  return useAppSelector((state) => currentAccount.select(state) !== undefined);
}
