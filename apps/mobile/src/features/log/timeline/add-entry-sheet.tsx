import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Column, EmojiTile, ListRow, Sheet, Text } from '../../../ui/index.ts';
import { EXPOSURE_EMOJI, MEAL_EMOJI, REACTION_EMOJI } from '../entries/entry-emoji.ts';

const CHOICES = [
  { path: '/log/meal', emoji: MEAL_EMOJI, title: 'A meal', subtitle: 'By text, voice, photo or barcode' },
  { path: '/log/reaction', emoji: REACTION_EMOJI, title: 'A reaction', subtitle: 'Symptoms and treatment' },
  {
    path: '/log/exposure',
    emoji: EXPOSURE_EMOJI.medication,
    title: 'An exposure',
    subtitle: 'Medication, procedure, fumes, bite',
  },
] as const;

export function AddEntrySheet({ onClose }: { onClose: () => void }): ReactElement {
  function openForm(path: string): void {
    onClose();
    router.push(path);
  }

  return (
    <Sheet onClose={onClose}>
      <Column gap="xs">
        <Text role="heading" variant="subtitle">
          Add to your log
        </Text>
        {CHOICES.map(({ path, emoji, title, subtitle }) => (
          <ListRow
            key={path}
            leading={<EmojiTile source={emoji} />}
            title={title}
            subtitle={subtitle}
            onPress={() => openForm(path)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
