import { formatCount } from '@alpha-gal/domain';
import { SingleBar } from 'cli-progress';

import type { ImportReporter } from './types.ts';

export function createConsoleReporter(): ImportReporter {
  const progressBar = new SingleBar({
    format: '{bar} {percentage}% {fileName}',
    noTTYOutput: true,
    notTTYSchedule: 10_000,
  });
  return {
    reportProgress(fileName, completedFraction) {
      if (!progressBar.isActive) progressBar.start(1, 0, { fileName });
      progressBar.update(completedFraction, { fileName });
    },
    reportRejection(location, cause) {
      console.error(`Rejected ${location}: ${cause}`);
    },
    reportSummary(source, { importedCount, rejectedCount, removedCount }) {
      progressBar.stop();
      console.log(
        `${source}: ${formatCount(importedCount, 'record')} imported, ${rejectedCount} rejected, ${removedCount} removed`,
      );
    },
  };
}
