import path from 'node:path';

import { menuItemRecordSchema } from '@alpha-gal/api';
import type { MenuItemRecord } from '@alpha-gal/domain';
import { z } from 'zod';

import type { Database } from '../../database/connection.ts';
import { openCatalogFile } from '../open-catalog-file.ts';
import { readCsv } from '../read-csv.ts';
import { replaceSource } from '../replace-source.ts';
import type { CatalogDownload, Importer, ImportReporter, ReadResult } from '../types.ts';
import { type ChainDirectory, createChainDirectory, normalizeChainName } from './chain-names.ts';
import { createMenuItemTarget, getMenuItemId, rebuildChainSummaries } from './write-dining.ts';

const SOURCE = 'menustat';
const SOURCE_URL = 'https://doi.org/10.7910/DVN/K4NYTR';
/** Marks the rows that only repeat a dish as part of each possible combo. */
const COMBO_PART = 'accompanying item';

export const MENUSTAT_DOWNLOAD: CatalogDownload = {
  url: 'https://dataverse.harvard.edu/api/access/datafile/6191167?format=original',
  fileName: 'menustat-2018.csv',
};

const MENUSTAT_FORMAT = {
  requiredColumns: ['restaurant', 'item_name', 'year'],
  schema: z.object({
    restaurant: menuItemRecordSchema.shape.name.refine(
      (name) => normalizeChainName(name) !== '',
      'must hold a Latin letter or a digit',
    ),
    item_name: menuItemRecordSchema.shape.name,
    year: z.string().regex(/^20\d\d$/, 'must be a four-digit year'),
    food_category: menuItemRecordSchema.shape.category.optional(),
    customizable_builds: z.string().optional(),
  }),
};

export const menuStatImporter: Importer = {
  source: SOURCE,
  fileNamePattern: /^menustat.*\.csv(\.gz)?$/i,
  exampleFileName: MENUSTAT_DOWNLOAD.fileName,
  async importFiles(database, filePaths, options) {
    const directory = await createChainDirectory(database, SOURCE);
    const target = createMenuItemTarget(database, SOURCE, directory.chains);
    const otherIds = await selectOtherSourceIds(database);
    const summary = await replaceSource(
      database,
      {
        ...target,
        // MenuStat has names only, so it never replaces a dish that another source describes.
        writeRecords: (records) =>
          target.writeRecords(records.filter((record) => !otherIds.has(getMenuItemId(record)))),
      },
      readMenuStat(filePaths, directory, options.reporter),
      options,
    );
    await rebuildChainSummaries(database);
    return summary;
  },
};

/** Yields the latest year of each dish. Its description is advertising, not a list of ingredients. */
async function* readMenuStat(
  filePaths: string[],
  directory: ChainDirectory,
  reporter: ImportReporter,
): AsyncGenerator<ReadResult<MenuItemRecord>> {
  const resultsById = new Map<string, { location: string; record: MenuItemRecord }>();
  for (const filePath of filePaths) {
    for await (const result of readCsv(
      openCatalogFile(filePath, reporter),
      path.basename(filePath),
      MENUSTAT_FORMAT,
    )) {
      if ('rejectionCause' in result) {
        yield result;
        continue;
      }
      const row = result.record;
      if (row.customizable_builds?.toLowerCase() === COMBO_PART) continue;

      const record: MenuItemRecord = {
        chainKey: (await directory.findOrAddChain(row.restaurant)).chainKey,
        name: row.item_name,
        category: row.food_category || null,
        ingredientText: null,
        declaredAllergens: [],
        ingredientCompleteness: 'none',
        sourceUrl: SOURCE_URL,
        sourceDate: `${row.year}-01-01`,
      };
      const id = getMenuItemId(record);
      const isLatest = record.sourceDate > (resultsById.get(id)?.record.sourceDate ?? '');
      if (isLatest) resultsById.set(id, { location: result.location, record });
    }
  }
  yield* resultsById.values();
}

async function selectOtherSourceIds(database: Database): Promise<Set<string>> {
  const rows = await database.selectFrom('menuItems').select('id').where('source', '<>', SOURCE).execute();
  return new Set(rows.map(({ id }) => id));
}
