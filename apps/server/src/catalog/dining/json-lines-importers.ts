import { chainRecordSchema, menuItemRecordSchema, restaurantRecordSchema } from '@alpha-gal/api';

import { readJsonLines } from '../read-json-lines.ts';
import { replaceSource } from '../replace-source.ts';
import type { Importer, ReadResult } from '../types.ts';
import {
  type ChainsByKey,
  createChainTarget,
  createMenuItemTarget,
  createRestaurantTarget,
  loadChains,
  rebuildChainSummaries,
  resolveStoredMenus,
} from './write-dining.ts';

/** Some published names hold a replacement character where a symbol was lost. */
const importedMenuItemSchema = menuItemRecordSchema.transform((record) => ({
  ...record,
  name: record.name.replaceAll('\uFFFD', ''),
}));

export const chainImporter = defineImporter('chains', async (database, filePaths, options) => {
  const results = readJsonLines(filePaths, chainRecordSchema, options.reporter);
  const summary = await replaceSource(database, createChainTarget(database, 'chains'), results, options);
  await resolveStoredMenus(database);
  return summary;
});

export const restaurantImporter = defineImporter('restaurants', async (database, filePaths, options) => {
  const results = readJsonLines(filePaths, restaurantRecordSchema, options.reporter);
  const target = createRestaurantTarget(database, 'restaurants');
  return replaceSource(database, target, rejectUnknownChains(results, await loadChains(database)), options);
});

export const menuItemImporter = defineImporter('menu_items', async (database, filePaths, options) => {
  const chains = await loadChains(database);
  const results = readJsonLines(filePaths, importedMenuItemSchema, options.reporter);
  const target = createMenuItemTarget(database, 'menu_items', chains);
  return replaceSource(database, target, rejectUnknownChains(results, chains), options);
});

function defineImporter(source: string, importRecords: Importer['importFiles']): Importer {
  return {
    source,
    fileNamePattern: new RegExp(`^${source}\\.jsonl(\\.gz)?$`, 'i'),
    exampleFileName: `${source}.jsonl`,
    async importFiles(database, filePaths, options) {
      const summary = await importRecords(database, filePaths, options);
      await rebuildChainSummaries(database);
      return summary;
    },
  };
}

async function* rejectUnknownChains<CatalogRecord extends { chainKey: string }>(
  results: AsyncIterable<ReadResult<CatalogRecord>>,
  chains: ChainsByKey,
): AsyncGenerator<ReadResult<CatalogRecord>> {
  for await (const result of results) {
    if ('record' in result && !chains.has(result.record.chainKey)) {
      const rejectionCause = `chainKey: no chain has key ${result.record.chainKey}; add it to chains.jsonl`;
      yield { location: result.location, rejectionCause };
    } else {
      yield result;
    }
  }
}
