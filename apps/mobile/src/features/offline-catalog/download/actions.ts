import { attempt, noop } from 'es-toolkit';

import type { AppThunk } from '../../../store/index.ts';
import { installedSnapshot } from '../records.ts';
import {
  DownloadError,
  type DownloadFailure,
  type DownloadProgress,
  downloadSnapshot,
} from './download-snapshot.ts';
import { getDownloadTracker } from './download-state.ts';

/** Replaces the installed snapshot only once the new one is complete. Resolves to whether it did. */
export function installSnapshot(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, services) => {
    const tracker = getDownloadTracker(services.sqlite);
    if (tracker.getState().status === 'running') return false;

    const controller = new AbortController();
    let isSettled = false;
    function reportProgress(progress: DownloadProgress): void {
      // A native progress event can arrive after its download has ended.
      if (!isSettled) tracker.setState({ status: 'running', progress, cancel: () => controller.abort() });
    }

    let failure: DownloadFailure | undefined;
    reportProgress({ phase: 'downloading', completedFraction: 0 });
    await dispatch(removeUnusedFiles());
    try {
      const snapshot = await downloadSnapshot(services, controller.signal, reportProgress);
      const [saveError] = attempt(() => dispatch(installedSnapshot.save(snapshot)));
      if (saveError) throw new DownloadError('storage', saveError);
    } catch (error) {
      failure = error instanceof DownloadError ? error.failure : 'connection';
    }
    isSettled = true;
    await dispatch(removeUnusedFiles());
    tracker.setState({ status: 'idle', failure: controller.signal.aborted ? undefined : failure });
    return failure === undefined;
  };
}

export function removeSnapshot(): AppThunk {
  return (dispatch) => {
    dispatch(installedSnapshot.remove());
    dispatch(removeUnusedFilesIfIdle());
  };
}

/** Frees the space of a snapshot that is no longer installed, or whose download ended with the app. */
export function removeUnusedFilesIfIdle(): AppThunk {
  return (dispatch, _getState, { sqlite }) => {
    if (getDownloadTracker(sqlite).getState().status === 'idle') void dispatch(removeUnusedFiles());
  };
}

function removeUnusedFiles(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { sqlite }) => {
    const installedFileName = installedSnapshot.select(getState())?.fileName;
    const [, fileNames] = attempt(() => sqlite.listFiles());
    // A file that cannot be removed now is tried again by the next call.
    for (const fileName of fileNames ?? [])
      if (fileName !== installedFileName) await sqlite.removeFile(fileName).catch(noop);
  };
}
