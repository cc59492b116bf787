import { medicationRecordSchema } from '@alpha-gal/api';
import { CURATED_MEDICATIONS } from '@alpha-gal/catalog';

import { readJsonLines } from '../read-json-lines.ts';
import { computeSectionVersion } from '../section-version.ts';
import type { CatalogSection, Importer } from '../types.ts';
import { refreshMedications } from './refresh-medications.ts';
import { importMedications } from './write-medications.ts';

const jsonLinesImporter: Importer = {
  source: 'medications',
  fileNamePattern: /^medications\.jsonl(\.gz)?$/i,
  exampleFileName: 'medications.jsonl',
  importFiles: (database, filePaths, options) =>
    importMedications(
      database,
      jsonLinesImporter.source,
      readJsonLines(filePaths, medicationRecordSchema, options.reporter),
      options,
    ),
};

export const medicationSection: CatalogSection = {
  name: 'medications',
  importers: [jsonLinesImporter],
  listDownloads: async () => [],
  getVersion: () => computeSectionVersion(CURATED_MEDICATIONS, ['ingredients', 'medications', 'text']),
  refresh: refreshMedications,
};
