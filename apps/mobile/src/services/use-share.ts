import { useState } from 'react';

import { useShowToast } from '../ui/index.ts';
import { useServices } from './services.ts';
import type { Sharing } from './sharing.ts';

type Share = { share: (openSheet: (sharing: Sharing) => Promise<void>) => void; isSharing: boolean };

/** Runs a call of the sharing service, and reports a failure to the user. */
export function useShare(): Share {
  const { sharing } = useServices();
  const showToast = useShowToast();
  const [isSharing, setIsSharing] = useState(false);
  return {
    isSharing,
    share(openSheet) {
      setIsSharing(true);
      openSheet(sharing)
        .catch(() => showToast({ message: 'This phone couldn’t share it. You can show the screen instead.' }))
        .finally(() => setIsSharing(false));
    },
  };
}
