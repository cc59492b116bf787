import compassEmoji from '@lobehub/fluent-emoji-3d/assets/1f9ed.webp';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, EmergencyButton, EmptyState, Screen, StackHeader } from '../ui/index.ts';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen
      header={
        <StackHeader>
          <EmergencyButton />
        </StackHeader>
      }
    >
      <EmptyState
        emoji={compassEmoji}
        title="That link leads nowhere"
        message="It may be from another version of the app."
      >
        <Button label="Go to Home" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
