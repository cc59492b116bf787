import { formatCount } from '@alpha-gal/domain';
import type { Icon } from 'phosphor-react-native';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { CloudCheckIcon } from 'phosphor-react-native/src/icons/CloudCheck';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import type { ReactElement } from 'react';

import { useCurrentDate, useIsOnline } from '../../../services/index.ts';
import { useAppSelector, useWrite } from '../../../store/index.ts';
import { formatRelativeTime, IconTile, ListRow, TextLink } from '../../../ui/index.ts';
import { useAccountContext } from '../account-provider.tsx';
import { syncProgress } from '../records.ts';
import { countChanges } from '../sync/changes.ts';
import { requeueFailedChanges } from '../sync/sync-records.ts';

type SyncSummary = { icon: Icon; title: string; subtitle: string; actionLabel?: string };

export function SyncRow(): ReactElement {
  const write = useWrite();
  const { syncedCollections, requestSync } = useAccountContext();
  const { icon, title, subtitle, actionLabel } = useSyncSummary();

  function syncNow(): void {
    if (write(requeueFailedChanges(syncedCollections))) requestSync();
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={subtitle}
      trailing={actionLabel && <TextLink label={actionLabel} size="detail" onPress={syncNow} />}
    />
  );
}

function useSyncSummary(): SyncSummary {
  const isOnline = useIsOnline();
  const currentDate = useCurrentDate();
  const { syncedCollections, activity } = useAccountContext();
  const queuedCount = useAppSelector((state) => countChanges(state, syncedCollections, undefined));
  const failedCount = useAppSelector((state) => countChanges(state, syncedCollections, 'failed'));
  const syncedAt = useAppSelector(syncProgress.select)?.syncedAt;

  const lastSync = syncedAt
    ? `Synced ${formatRelativeTime(new Date(syncedAt), currentDate)}`
    : 'Not synced yet';
  const subtitle =
    queuedCount > 0 ? `${formatCount(queuedCount, 'change', 'changes')} waiting on this phone` : lastSync;
  if (!isOnline) return { icon: CloudSlashIcon, title: 'Offline', subtitle };
  if (activity === 'running') return { icon: CloudArrowUpIcon, title: 'Syncing…', subtitle };
  if (activity === 'waiting-to-retry')
    return { icon: CloudWarningIcon, title: 'Sync is delayed', subtitle, actionLabel: 'Retry' };
  if (failedCount > 0) {
    const title = `${formatCount(failedCount, 'change', 'changes')} couldn’t sync`;
    return { icon: CloudWarningIcon, title, subtitle: 'Still saved on this phone', actionLabel: 'Retry' };
  }
  return { icon: CloudCheckIcon, title: 'Backed up', subtitle, actionLabel: 'Sync now' };
}
