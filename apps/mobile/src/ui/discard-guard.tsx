import { usePreventRemove } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { navigateBack } from './headers.tsx';
import { ConfirmSheet } from './sheet.tsx';

type DiscardGuardProps = {
  hasChanges: boolean;
  /** Set after a save or a deletion: the guard stops asking, and leaves the screen. */
  isFinished: boolean;
};

/** Asks before the user leaves a changed form by button, gesture or Android back. */
export function DiscardGuard({ hasChanges, isFinished }: DiscardGuardProps): ReactElement | null {
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const [isDiscarded, setIsDiscarded] = useState(false);

  usePreventRemove(hasChanges && !isFinished && !isDiscarded, setBlockedNavigation);
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  if (!blockedNavigation || isDiscarded) return null;
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setIsDiscarded(true);
        blockedNavigation.repeat();
      }}
      onCancel={() => setBlockedNavigation(null)}
    />
  );
}
