import phoneEmoji from '@lobehub/fluent-emoji-3d/assets/1f4de.webp';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmojiTile, ListRow } from '../../ui/index.ts';
import { useEmergencyNumber } from './records.ts';

export function EmergencyNumberRow(): ReactElement {
  const emergencyNumber = useEmergencyNumber();
  return (
    <ListRow
      leading={<EmojiTile source={phoneEmoji} />}
      title={`Emergency number: ${emergencyNumber}`}
      subtitle="Change it when you travel"
      onPress={() => router.push('/emergency/number')}
    />
  );
}
