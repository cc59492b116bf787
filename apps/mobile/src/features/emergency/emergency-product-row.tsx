import { formatLabeler, formatMedicationTitle, type MedicationRecord } from '@alpha-gal/domain';
import noseEmoji from '@lobehub/fluent-emoji-3d/assets/1f443.webp';
import syringeEmoji from '@lobehub/fluent-emoji-3d/assets/1f489.webp';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmojiTile, ListRow } from '../../ui/index.ts';

export function EmergencyProductRow({ record }: { record: MedicationRecord }): ReactElement {
  return (
    <ListRow
      leading={<EmojiTile source={record.route?.toLowerCase() === 'nasal' ? noseEmoji : syringeEmoji} />}
      title={formatMedicationTitle(record)}
      subtitle={formatLabeler(record.labeler ?? '')}
      onPress={() => router.push({ pathname: '/emergency/[id]', params: { id: record.sourceId } })}
    />
  );
}
