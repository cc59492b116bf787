const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export type SyncActivity = 'idle' | 'running' | 'waiting-to-retry';

export type SyncScheduler = {
  /** Syncs now, or right after the run in progress. */
  requestSync(): void;
  /** Cancels the planned runs. */
  stop(): void;
};

/** Runs `runSync` one call at a time, and retries a failure without end, with exponential backoff. */
export function createSyncScheduler(
  runSync: () => Promise<void>,
  onActivityChange: (activity: SyncActivity) => void,
): SyncScheduler {
  let isRunning = false;
  let isRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function requestSync(): void {
    isRequested = true;
    if (!isRunning && !isStopped) void runRequestedSyncs();
  }

  async function runRequestedSyncs(): Promise<void> {
    clearTimeout(retryTimer);
    isRunning = true;
    onActivityChange('running');
    while (isRequested && !isStopped) {
      isRequested = false;
      failureCount = await runSync().then(
        () => 0,
        () => failureCount + 1,
      );
    }
    isRunning = false;
    if (isStopped) return;
    if (failureCount > 0) retryTimer = setTimeout(requestSync, getRetryDelayMs(failureCount));
    onActivityChange(failureCount > 0 ? 'waiting-to-retry' : 'idle');
  }

  return {
    requestSync,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}

/** The jitter keeps phones from retrying together after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
