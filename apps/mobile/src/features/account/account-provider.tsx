import { createContext, type ReactElement, type ReactNode, use, useLayoutEffect, useState } from 'react';

import { type Collection, useAppDispatch } from '../../store/index.ts';
import { useShowToast } from '../../ui/index.ts';
import { authorizeRequests } from './session/authorize-requests.ts';
import { endSession, updateAccount } from './session/session.ts';
import { openSignIn } from './sign-in/open-sign-in.ts';
import { type SyncControl, useAutoSync } from './sync/use-auto-sync.ts';

type AccountContextValue = SyncControl & {
  syncedCollections: Collection[];
  /** Those that the end of a session clears. */
  ownedCollections: Collection[];
};

const AccountContext = createContext<AccountContextValue | null>(null);

type AccountProviderProps = { collections: Collection[]; children: ReactNode };

/** Authorizes the app's requests, and syncs those of `collections` that are marked `isSynced`. */
export function AccountProvider({ collections, children }: AccountProviderProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [syncedCollections] = useState(() => collections.filter(({ isSynced }) => isSynced));
  const [ownedCollections] = useState(() =>
    collections.filter(({ isSynced, isAccountBound }) => isSynced || isAccountBound),
  );

  // A layout effect runs before the effects in which screens send their first requests.
  useLayoutEffect(
    () =>
      dispatch(
        authorizeRequests({
          onExpired() {
            dispatch(updateAccount({ isExpired: true }));
            showToast({
              message: 'Sign in again to keep syncing. Nothing was lost.',
              action: { label: 'Sign in', onPress: () => openSignIn() },
            });
          },
          onAccountDeleted() {
            dispatch(endSession(ownedCollections));
            showToast({ message: 'Your account has been deleted.' });
          },
        }),
      ),
    [dispatch, showToast, ownedCollections],
  );

  const syncControl = useAutoSync(syncedCollections);
  return (
    <AccountContext value={{ ...syncControl, syncedCollections, ownedCollections }}>
      {children}
    </AccountContext>
  );
}

export function useAccountContext(): AccountContextValue {
  const value = use(AccountContext);
  if (!value) throw new Error('useAccountContext must be called inside AccountProvider');
  return value;
}
