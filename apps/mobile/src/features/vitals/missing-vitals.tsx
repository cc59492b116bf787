import watchEmoji from '@lobehub/fluent-emoji-3d/assets/231a.webp';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useServices } from '../../services/index.ts';
import { EmojiTile, ListCard, ListRow, spacing, Text } from '../../ui/index.ts';
import type { MissingVitalsCause } from './use-vitals.ts';
import { ACCESS_INSTRUCTIONS } from './vital-labels.ts';

type MissingVitalsProps = { cause: MissingVitalsCause; onRetry: () => void };

export function MissingVitals({ cause, onRetry }: MissingVitalsProps): ReactElement {
  const { storeName } = useServices().health;
  const { title, subtitle } = {
    'not-requested': { title: `Connect ${storeName}`, subtitle: 'See heart rate and HRV trends' },
    'no-data': { title: 'No readings yet', subtitle: 'Wearing your watch?' },
    denied: { title: 'Access to vitals is off', subtitle: undefined },
    unavailable: {
      title: `Vitals need ${storeName}`,
      subtitle: 'It’s missing or out of date on this phone.',
    },
    failed: { title: 'Couldn’t read your vitals', subtitle: 'Tap to try again.' },
  }[cause];
  return (
    <ListCard>
      <ListRow
        leading={<EmojiTile source={watchEmoji} />}
        title={title}
        subtitle={subtitle}
        onPress={cause === 'failed' ? onRetry : () => router.push('/vitals')}
      />
      {(cause === 'no-data' || cause === 'denied') && (
        <Text variant="detail" color="secondaryText" style={{ paddingVertical: spacing.md }}>
          {cause === 'no-data' && 'Access may be off. '}
          {ACCESS_INSTRUCTIONS[storeName]}
        </Text>
      )}
    </ListCard>
  );
}
