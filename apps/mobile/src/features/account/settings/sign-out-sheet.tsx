import { formatCount } from '@alpha-gal/domain';
import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../../store/index.ts';
import { ConfirmSheet, useShowToast } from '../../../ui/index.ts';
import { useAccountContext } from '../account-provider.tsx';
import { signOut } from '../session/session.ts';
import { countChanges } from '../sync/changes.ts';
import { KEPT_DATA_MESSAGE } from './kept-data.ts';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { syncedCollections, ownedCollections } = useAccountContext();
  const unsyncedCount = useAppSelector(
    (state) =>
      countChanges(state, syncedCollections, undefined) + countChanges(state, syncedCollections, 'failed'),
  );

  function confirmSignOut(): void {
    onClose();
    dispatch(signOut(ownedCollections)).then(
      () => showToast({ message: 'You’re signed out.' }),
      () => showToast({ message: 'Couldn’t sign out. Free up some space on this phone, then try again.' }),
    );
  }

  const wording =
    unsyncedCount > 0
      ? {
          title: `${formatCount(unsyncedCount, 'change hasn’t', 'changes haven’t')} synced`,
          consequence:
            'Signing out removes your log from this phone, and what hasn’t synced is lost for good.',
          confirmLabel: 'Sign out anyway',
        }
      : {
          title: 'Sign out?',
          consequence: 'Your log is removed from this phone. It comes back when you sign in again.',
          confirmLabel: 'Yes, sign out',
        };
  return (
    <ConfirmSheet
      title={wording.title}
      message={`${wording.consequence}\n\n${KEPT_DATA_MESSAGE}`}
      confirmLabel={wording.confirmLabel}
      cancelLabel="Stay signed in"
      onConfirm={confirmSignOut}
      onCancel={onClose}
    />
  );
}
