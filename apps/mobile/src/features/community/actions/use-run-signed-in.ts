import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { openSignIn, useSignedInUser } from '../../account/index.ts';

export type RunSignedIn = (action: () => void) => void;

/** Runs an action at once for a member. A guest signs in first, and it runs when they are back on this screen. */
export function useRunSignedIn(): RunSignedIn {
  const isSignedIn = useSignedInUser() !== null;
  const isFocused = useIsFocused();
  const pendingActionRef = useRef<(() => void) | null>(null);

  const resumeAction = useEffectEvent(() => {
    if (isSignedIn) pendingActionRef.current?.();
    pendingActionRef.current = null;
  });
  useEffect(() => {
    if (isFocused) resumeAction();
  }, [isFocused]);

  return (action) => {
    if (isSignedIn) return action();
    pendingActionRef.current = action;
    openSignIn();
  };
}
