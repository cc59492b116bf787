import { SingleBar } from 'cli-progress';

import type { DownloadReporter } from './download-catalog.ts';

const OUTCOME_TEXTS = { downloaded: 'downloaded', skipped: 'already present, skipped', failed: 'failed' };

export function createDownloadReporter(): DownloadReporter {
  const progressBar = new SingleBar({
    format: '{bar} {size} {fileName}',
    noTTYOutput: true,
    notTTYSchedule: 10_000,
  });
  return {
    reportProgress(fileName, receivedBytes, totalBytes) {
      const size = formatMegabytes(receivedBytes) + (totalBytes ? ` of ${formatMegabytes(totalBytes)}` : '');
      if (!progressBar.isActive) progressBar.start(1, 0, { fileName, size });
      progressBar.update(totalBytes ? receivedBytes / totalBytes : 0, { fileName, size });
    },
    reportOutcome(fileName, outcome) {
      progressBar.stop();
      console.log(`${fileName}: ${OUTCOME_TEXTS[outcome]}`);
    },
  };
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(1)} MB`;
}
