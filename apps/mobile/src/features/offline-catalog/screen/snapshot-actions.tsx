import type { SnapshotManifest } from '@alpha-gal/api';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { type ReactElement, useState } from 'react';

import { useAppDispatch, useWrite } from '../../../store/index.ts';
import { Button, ConfirmSheet, useShowToast } from '../../../ui/index.ts';
import { PaywallSheet, useIsPremium } from '../../premium/index.ts';
import { installSnapshot, removeSnapshot } from '../download/actions.ts';
import type { OfflineCatalog } from '../use-offline-catalog.ts';
import { DownloadProgressBar } from './download-progress-bar.tsx';
import { formatMegabytes } from './messages.ts';

type SnapshotActionsProps = {
  catalog: OfflineCatalog;
  /** The server's snapshot, if it is not the installed one. */
  newManifest: SnapshotManifest | undefined;
};

export function SnapshotActions({
  catalog: { installed, download },
  newManifest,
}: SnapshotActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const write = useWrite();
  const showToast = useShowToast();
  const isPremium = useIsPremium();
  const [openSheet, setOpenSheet] = useState<'paywall' | 'remove' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function startInstallation(): Promise<void> {
    if (await dispatch(installSnapshot())) showToast({ message: 'The offline database is ready.' });
  }

  function confirmRemove(): void {
    closeSheet();
    write(removeSnapshot());
  }

  if (download.status === 'running') {
    return (
      <>
        <DownloadProgressBar progress={download.progress} />
        <Button
          variant="plain"
          label="Cancel"
          isDisabled={download.progress.phase === 'installing'}
          onPress={download.cancel}
        />
      </>
    );
  }
  return (
    <>
      {!isPremium && <Button label="Unlock with Premium" onPress={() => setOpenSheet('paywall')} />}
      {isPremium && newManifest && (
        <Button
          icon={CloudArrowDownIcon}
          label={`${installed ? 'Update' : 'Download'} (${formatMegabytes(newManifest.downloadBytes)})`}
          onPress={startInstallation}
        />
      )}
      {installed && (
        <Button variant="plain" label="Remove from this phone" onPress={() => setOpenSheet('remove')} />
      )}
      {openSheet === 'paywall' && (
        <PaywallSheet
          title="Take the database with you"
          message="With Premium, medications, restaurants and menus work without a signal."
          onClose={closeSheet}
        />
      )}
      {openSheet === 'remove' && (
        <ConfirmSheet
          title="Remove the offline database?"
          message="Searches will need a connection again. Emergency help, your saved medications and your log stay."
          confirmLabel="Yes, remove it"
          cancelLabel="Keep it"
          onConfirm={confirmRemove}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}
