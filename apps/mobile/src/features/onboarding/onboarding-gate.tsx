import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/index.ts';
import { healthProfile } from '../sensitivity/index.ts';

/** Shows no verdict, even from a deep link, before the disclaimer is accepted and a level chosen. */
export function OnboardingGate({ children }: { children: ReactElement }): ReactElement {
  const isOnboarded = useAppSelector(healthProfile.select) !== undefined;
  return isOnboarded ? children : <Redirect href="/onboarding" />;
}
