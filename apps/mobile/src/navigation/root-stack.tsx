import { router, Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { useMedicationRefresh } from '../features/medications/index.ts';
import { OnboardingGate } from '../features/onboarding/index.ts';
import { useEntitlementRefresh } from '../features/premium/index.ts';
import { useWatchLink } from '../features/watch/index.ts';
import { useServices } from '../services/index.ts';
import { useColors } from '../ui/index.ts';

/** Routes that open before onboarding is finished. */
const UNGATED_ROUTE_PATTERN = /^(onboarding|emergency|medical-card|about)/;

export function RootStack(): ReactElement {
  const colors = useColors();
  const { notifications } = useServices();
  useEntitlementRefresh();
  useMedicationRefresh();
  useWatchLink();
  useEffect(() => notifications.subscribeToTaps((path) => router.navigate(path)), [notifications]);

  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      screenLayout={({ route, children }) =>
        UNGATED_ROUTE_PATTERN.test(route.name) ? children : <OnboardingGate>{children}</OnboardingGate>
      }
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="emergency/index" options={{ animation: 'slide_from_bottom' }} />
    </Stack>
  );
}
