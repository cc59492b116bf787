import type { SnapshotManifest } from '@alpha-gal/api';
import toolsEmoji from '@lobehub/fluent-emoji-3d/assets/1f6e0-fe0f.webp';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';

import { useCurrentDate } from '../../../services/index.ts';
import { isErrorKind } from '../../../store/index.ts';
import {
  EmptyState,
  ErrorState,
  formatDay,
  ListSkeleton,
  Notice,
  OfflineNotice,
  radii,
  Screen,
  Skeleton,
  StackHeader,
} from '../../../ui/index.ts';
import { useIsPremium } from '../../premium/index.ts';
import type { DownloadFailure } from '../download/download-snapshot.ts';
import { useGetSnapshotOfferQuery } from '../download/queries.ts';
import { type OfflineCatalog, useOfflineCatalog } from '../use-offline-catalog.ts';
import { FAILURE_MESSAGES } from './messages.ts';
import { SnapshotActions } from './snapshot-actions.tsx';
import { SnapshotContents } from './snapshot-contents.tsx';
import { SnapshotSummary } from './snapshot-summary.tsx';

export function OfflineCatalogScreen(): ReactElement {
  const catalog = useOfflineCatalog();
  const isPremium = useIsPremium();
  const { data: offer, error, isFetching, refetch } = useGetSnapshotOfferQuery();
  const { installed, download } = catalog;
  const manifest = installed ?? offer?.manifest;
  const header = <StackHeader title="Offline database" />;

  if (!manifest) {
    return (
      <Screen header={header}>
        {offer?.failure ? (
          <EmptyState emoji={toolsEmoji} {...FAILURE_MESSAGES[offer.failure]} />
        ) : error && !isFetching ? (
          <ErrorState
            isOffline={isErrorKind(error, 'offline')}
            offlineMessage="Connect once to download the database. After that, it works without a signal."
            onRetry={refetch}
          />
        ) : (
          <>
            <Skeleton height={240} radius={radii.card} />
            <ListSkeleton label="Loading" rowCount={3} />
          </>
        )}
      </Screen>
    );
  }

  const newManifest = isUpdate(offer?.manifest, installed) ? offer?.manifest : undefined;
  const failure = download.status === 'idle' ? (download.failure ?? offer?.failure) : undefined;
  return (
    <Screen header={header} footer={<SnapshotActions catalog={catalog} newManifest={newManifest} />}>
      {failure && <FailureNotice failure={failure} hasPreviousCopy={installed !== undefined && isPremium} />}
      {installed && error !== undefined && (
        <OfflineNotice message="We can’t check for an update right now." />
      )}
      {installed && newManifest && !failure && <UpdateNotice manifest={newManifest} />}
      <SnapshotSummary {...describeCatalog(catalog, isPremium)} manifest={manifest} />
      <SnapshotContents manifest={manifest} />
    </Screen>
  );
}

/** A download fetches the manifest again, so the installed snapshot can be newer than the offered one. */
function isUpdate(offered: SnapshotManifest | undefined, installed: SnapshotManifest | undefined): boolean {
  if (!offered || !installed) return offered !== undefined;
  return offered.checksum !== installed.checksum && offered.builtAt > installed.builtAt;
}

function describeCatalog(
  { installed, isUnreadable }: OfflineCatalog,
  isPremium: boolean,
): { title: string; message: string } {
  if (isUnreadable)
    return { title: 'Download it again', message: 'The app can no longer read the copy on this phone.' };
  if (!installed)
    return {
      title: 'Answers without a signal',
      message: 'Check medications and menus in a pharmacy aisle, on a back road or in the air.',
    };
  return isPremium
    ? { title: 'Ready offline', message: 'It takes over by itself when your connection is slow or gone.' }
    : { title: 'Paused', message: 'Your copy is still on this phone. It works again with Premium.' };
}

function FailureNotice({
  failure,
  hasPreviousCopy,
}: {
  failure: DownloadFailure;
  hasPreviousCopy: boolean;
}): ReactElement {
  const { title, message } = FAILURE_MESSAGES[failure];
  return (
    <Notice
      icon={WarningCircleIcon}
      title={title}
      message={hasPreviousCopy ? `${message} Your current copy still works.` : message}
    />
  );
}

function UpdateNotice({ manifest }: { manifest: SnapshotManifest }): ReactElement {
  const day = formatDay(new Date(manifest.builtAt), useCurrentDate());
  return (
    <Notice
      tone="brand"
      title="An update is available"
      message={`It has data from ${day}. Ingredients change, so keep your copy current.`}
    />
  );
}
