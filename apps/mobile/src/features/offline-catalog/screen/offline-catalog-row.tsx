import { router } from 'expo-router';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import type { ReactElement } from 'react';

import { useCurrentDate } from '../../../services/index.ts';
import { formatDay, IconTile, ListRow } from '../../../ui/index.ts';
import { useIsPremium } from '../../premium/index.ts';
import { type OfflineCatalog, useOfflineCatalog } from '../use-offline-catalog.ts';
import { FAILURE_MESSAGES, formatPercentage } from './messages.ts';

export function OfflineCatalogRow(): ReactElement {
  const catalog = useOfflineCatalog();
  const isPremium = useIsPremium();
  const currentDate = useCurrentDate();
  return (
    <ListRow
      leading={<IconTile icon={CloudArrowDownIcon} />}
      title="Offline database"
      subtitle={describeStatus(catalog, isPremium, currentDate)}
      onPress={() => router.push('/profile/offline')}
    />
  );
}

function describeStatus(
  { installed, isUnreadable, download }: OfflineCatalog,
  isPremium: boolean,
  currentDate: Date,
): string {
  if (download.status === 'running') {
    const { progress } = download;
    return progress.phase === 'installing'
      ? 'Setting up…'
      : `Downloading, ${formatPercentage(progress.completedFraction)}`;
  }
  if (download.failure) return FAILURE_MESSAGES[download.failure].title;
  if (isUnreadable) return 'Needs a new download';
  if (!installed) return 'Medications and menus without a signal';
  return isPremium
    ? `Ready, with data from ${formatDay(new Date(installed.builtAt), currentDate)}`
    : 'Paused without Premium';
}
