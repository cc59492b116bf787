import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { EmergencyFallback } from '../features/emergency/index.ts';
import { Button, Column, PageTitle, Screen } from '../ui/index.ts';

/** Replaces the whole app after a render error. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  // The error may have come before the root layout could hide it.
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen>
      <Column gap="lg">
        <PageTitle title="Something went wrong" description="What you saved is still on this phone." />
        <Button variant="secondary" label="Try again" onPress={() => void retry()} />
      </Column>
      <EmergencyFallback />
    </Screen>
  );
}
