import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, type EmojiSource, EmptyState, Screen, TabHeader } from '../ui/index.ts';

/** Holds the position of a tab whose feature is not in this version. */
export function UnavailableTabScreen({ title, emoji }: { title: string; emoji: EmojiSource }): ReactElement {
  return (
    <Screen isTab header={<TabHeader title={title} />}>
      <EmptyState
        emoji={emoji}
        title={`${title} isn’t in this version`}
        message="You can already check a medication, and the emergency steps are always one tap away."
      >
        <Button label="Check a medication" onPress={() => router.push('/medications')} />
      </EmptyState>
    </Screen>
  );
}
