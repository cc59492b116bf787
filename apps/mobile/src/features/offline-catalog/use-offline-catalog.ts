import { useEffect } from 'react';

import { useServices } from '../../services/index.ts';
import { useAppDispatch, useAppSelector } from '../../store/index.ts';
import type { InstalledSnapshot } from './database/offline-sources.ts';
import { removeUnusedFilesIfIdle } from './download/actions.ts';
import { type DownloadState, useDownloadState } from './download/download-state.ts';
import { installedSnapshot, selectReadableSnapshot } from './records.ts';

export type OfflineCatalog = {
  installed: InstalledSnapshot | undefined;
  /** True when a snapshot was installed, and an app update or a lost file has made it unreadable. */
  isUnreadable: boolean;
  download: DownloadState;
};

export function useOfflineCatalog(): OfflineCatalog {
  const dispatch = useAppDispatch();
  const { sqlite } = useServices();
  const installed = useAppSelector((state) => selectReadableSnapshot(state, sqlite));
  const hasRecord = useAppSelector((state) => installedSnapshot.select(state) !== undefined);
  // The record also goes when the phone's data is erased, which knows nothing of the file.
  useEffect(() => dispatch(removeUnusedFilesIfIdle()), [dispatch, hasRecord]);
  return { installed, isUnreadable: hasRecord && !installed, download: useDownloadState() };
}
