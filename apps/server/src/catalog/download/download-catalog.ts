import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { CatalogDownload, CatalogSection } from '../types.ts';
import { downloadFile } from './download-file.ts';

export type DownloadReporter = {
  reportProgress(fileName: string, receivedBytes: number, totalBytes: number | null): void;
  reportOutcome(fileName: string, outcome: 'downloaded' | 'skipped' | 'failed'): void;
};

/** Returns the sections of `names`, or all of them when `names` is empty. */
export function selectSections(sections: CatalogSection[], names: string[]): CatalogSection[] {
  const validNames = sections.map(({ name }) => name);
  const unknownName = names.find((name) => !validNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`section must be one of ${validNames.join(', ')}, received ${unknownName}`);
  }
  return sections.filter(({ name }) => names.length === 0 || names.includes(name));
}

/** Downloads each file that `directory` lacks. A failure does not stop the rest; all are returned. */
export async function downloadCatalog(
  sections: CatalogSection[],
  directory: string,
  reporter: DownloadReporter,
): Promise<Error[]> {
  await mkdir(directory, { recursive: true });
  const failures: Error[] = [];
  for (const section of sections) {
    const downloads = await section.listDownloads().catch((error: unknown) => {
      failures.push(new Error(`The files of ${section.name} could not be listed`, { cause: error }));
      return [];
    });
    for (const download of downloads) {
      try {
        reporter.reportOutcome(download.fileName, await downloadMissingFile(download, directory, reporter));
      } catch (error) {
        reporter.reportOutcome(download.fileName, 'failed');
        failures.push(new Error(`Download of ${download.fileName} failed`, { cause: error }));
      }
    }
  }
  return failures;
}

async function downloadMissingFile(
  { url, fileName }: CatalogDownload,
  directory: string,
  reporter: DownloadReporter,
): Promise<'downloaded' | 'skipped'> {
  // A name can come from a publisher's index page.
  if (fileName !== path.basename(fileName)) throw new Error('fileName must not contain a directory');
  const filePath = path.join(directory, fileName);
  if (existsSync(filePath)) return 'skipped';
  await downloadFile(url, filePath, (receivedBytes, totalBytes) =>
    reporter.reportProgress(fileName, receivedBytes, totalBytes),
  );
  return 'downloaded';
}
