import { medicationRecordSchema } from '@alpha-gal/api';
import { CURATED_MEDICATIONS } from '@alpha-gal/catalog';

import { readJsonLines } from '../read-json-lines.ts';
import { computeSectionVersion, RULES_DIRECTORY } from '../section-version.ts';
import type { CatalogSection, Importer } from '../types.ts';
import { DAILYMED_ADDRESSES, listDailyMedDownloads } from './dailymed/list-downloads.ts';
import { readDailyMed } from './dailymed/read-dailymed.ts';
import { DAILYMED_SOURCE, importMedications, JSON_LINES_SOURCE } from './import-medications.ts';
import { refreshMedications } from './refresh-medications.ts';

const jsonLinesImporter: Importer = {
  source: JSON_LINES_SOURCE,
  fileNamePattern: /^medications\.jsonl(\.gz)?$/i,
  exampleFileName: 'medications.jsonl',
  importFiles(database, filePaths, options) {
    const results = readJsonLines(filePaths, medicationRecordSchema, options.reporter);
    return importMedications(database, JSON_LINES_SOURCE, results, options);
  },
};

const dailyMedImporter: Importer = {
  source: DAILYMED_SOURCE,
  fileNamePattern: /^(dm_spl_(release|\w+_update)_.+\.zip|rxnorm_mappings\.(zip|txt)|[^.].*\.xml)$/i,
  exampleFileName: 'dm_spl_release_human_rx_part1.zip',
  importFiles(database, filePaths, options) {
    const results = readDailyMed(database, filePaths, options.reporter);
    return importMedications(database, DAILYMED_SOURCE, results, options);
  },
};

export const medicationSection: CatalogSection = {
  name: 'medications',
  importers: [jsonLinesImporter, dailyMedImporter],
  listDownloads: () => listDailyMedDownloads(DAILYMED_ADDRESSES),
  getVersion: () => computeSectionVersion(CURATED_MEDICATIONS, [RULES_DIRECTORY, import.meta.dirname]),
  refresh: refreshMedications,
};
