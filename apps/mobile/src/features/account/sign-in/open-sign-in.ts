import { router } from 'expo-router';

/** Asks the user to sign in. Afterwards the current screen is back, or `nextPath` opens on top of it. */
export function openSignIn(nextPath?: string): void {
  router.push({ pathname: '/sign-in', params: nextPath ? { nextPath } : {} });
}
