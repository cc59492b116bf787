import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import yauzl, { type Entry, type ZipFile } from 'yauzl';

import type { ImportReporter, ReadResult } from '../../types.ts';
import { parseSplLabel, type SplLabel } from './parse-spl-label.ts';
import { checkSize, readZipEntry } from './zip-entries.ts';

const MAX_XML_MEGABYTES = 32;
/** A label's own archive also holds its package photographs. */
const MAX_LABEL_ARCHIVE_MEGABYTES = 200;

const XML_NAME_PATTERN = /\.xml$/i;
const ZIP_NAME_PATTERN = /\.zip$/i;

const utf8Decoder = new TextDecoder('utf-8', { fatal: true });

type LabelFile = { location: string; readXml(): Promise<Buffer> };

/**
 * Reads the human drug labels of bulk archives and XML files, one at a time. A malformed label is
 * rejected; a bulk archive that cannot be listed throws.
 */
export async function* readLabels(
  filePaths: string[],
  reporter: ImportReporter,
): AsyncGenerator<ReadResult<SplLabel>> {
  for await (const { location, readXml } of listLabelFiles(filePaths, reporter)) {
    try {
      const label = parseSplLabel(utf8Decoder.decode(await readXml()));
      if (label) yield { location, record: label };
    } catch (error) {
      yield { location, rejectionCause: error instanceof Error ? error.message : String(error) };
    }
  }
}

async function* listLabelFiles(filePaths: string[], reporter: ImportReporter): AsyncGenerator<LabelFile> {
  for (const [index, filePath] of filePaths.entries()) {
    const fileName = path.basename(filePath);
    if (ZIP_NAME_PATTERN.test(fileName)) {
      yield* listArchivedLabelFiles(filePath, reporter);
    } else {
      yield { location: fileName, readXml: () => readXmlFile(filePath) };
      reporter.reportProgress(fileName, (index + 1) / filePaths.length);
    }
  }
}

async function* listArchivedLabelFiles(
  filePath: string,
  reporter: ImportReporter,
): AsyncGenerator<LabelFile> {
  const fileName = path.basename(filePath);
  try {
    const archive = await yauzl.openPromise(filePath);
    for await (const entry of archive.eachEntry()) {
      const location = `${fileName} entry ${entry.fileName}`;
      if (ZIP_NAME_PATTERN.test(entry.fileName)) {
        yield { location, readXml: () => readNestedXml(archive, entry) };
      } else if (XML_NAME_PATTERN.test(entry.fileName)) {
        yield { location, readXml: () => readZipEntry(archive, entry, MAX_XML_MEGABYTES) };
      }
      reporter.reportProgress(fileName, archive.entriesRead / archive.entryCount);
    }
  } catch (error) {
    throw new Error(`${fileName} is corrupt or truncated`, { cause: error });
  }
}

async function readNestedXml(archive: ZipFile, entry: Entry): Promise<Buffer> {
  const labelArchive = await yauzl.fromBufferPromise(
    await readZipEntry(archive, entry, MAX_LABEL_ARCHIVE_MEGABYTES),
  );
  for await (const labelEntry of labelArchive.eachEntry()) {
    if (XML_NAME_PATTERN.test(labelEntry.fileName)) {
      return await readZipEntry(labelArchive, labelEntry, MAX_XML_MEGABYTES);
    }
  }
  throw new Error('the archive holds no XML file');
}

async function readXmlFile(filePath: string): Promise<Buffer> {
  checkSize((await stat(filePath)).size, MAX_XML_MEGABYTES);
  return readFile(filePath);
}
