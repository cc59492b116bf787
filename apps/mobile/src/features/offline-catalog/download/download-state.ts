import { memoize } from 'es-toolkit';
import { useSyncExternalStore } from 'react';

import { useServices } from '../../../services/index.ts';
import type { Sqlite } from '../../../services/sqlite.ts';
import type { DownloadFailure, DownloadProgress } from './download-snapshot.ts';

export type DownloadState =
  | { status: 'idle'; failure?: DownloadFailure }
  | { status: 'running'; progress: DownloadProgress; cancel(): void };

type DownloadTracker = {
  getState(): DownloadState;
  setState(state: DownloadState): void;
  subscribe(listener: () => void): () => void;
};

/** The download into one directory. It outlives its screen, and ends with the app. */
export const getDownloadTracker = memoize((_sqlite: Sqlite): DownloadTracker => {
  const listeners = new Set<() => void>();
  let currentState: DownloadState = { status: 'idle' };
  return {
    getState: () => currentState,
    setState(state) {
      currentState = state;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
});

export function useDownloadState(): DownloadState {
  const { subscribe, getState } = getDownloadTracker(useServices().sqlite);
  return useSyncExternalStore(subscribe, getState);
}
