import watchEmoji from '@lobehub/fluent-emoji-3d/assets/231a.webp';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Health } from '../../services/health.ts';
import { useServices } from '../../services/index.ts';
import { EmojiTile, ListCard, ListRow } from '../../ui/index.ts';
import type { MissingVitalsCause } from './use-vitals.ts';

export const ACCESS_INSTRUCTIONS: Record<Health['storeName'], string> = {
  'Apple Health':
    'In the Health app, tap your picture, then Apps, then Alpha-Gal Safety, and turn on both categories.',
  'Health Connect': 'In Health Connect, tap App permissions, then Alpha-Gal Safety, and allow both.',
};

type MissingVitalsProps = { cause: MissingVitalsCause; onRetry: () => void };

export function MissingVitals({ cause, onRetry }: MissingVitalsProps): ReactElement {
  const { storeName } = useServices().health;
  const instructions = ACCESS_INSTRUCTIONS[storeName];
  const { title, subtitle } = {
    'not-requested': { title: `Connect ${storeName}`, subtitle: 'See heart rate and HRV trends' },
    'no-data': {
      title: 'No readings yet',
      subtitle: `Wearing your watch? Access may be off. ${instructions}`,
    },
    denied: { title: 'Access to vitals is off', subtitle: instructions },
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
    </ListCard>
  );
}
