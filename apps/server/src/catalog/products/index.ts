import { CURATED_PRODUCTS } from '@alpha-gal/catalog';

import { removeOtherRows, replaceSource } from '../replace-source.ts';
import { computeSectionVersion } from '../section-version.ts';
import { type CatalogSection, CURATED_SOURCE, type Importer } from '../types.ts';
import { readUsdaProducts } from './read-usda-products.ts';
import { findUsdaDownload } from './usda-download.ts';
import { writeProducts } from './write-products.ts';

const usdaImporter: Importer = {
  source: 'usda',
  fileNamePattern: /^((branded_)?food\.csv(\.gz)?|FoodData_Central_(branded_food_)?csv.*\.zip)$/i,
  exampleFileName: 'branded_food.csv',
  importFiles: (database, filePaths, options) =>
    replaceSource(
      database,
      {
        tableName: 'products',
        source: usdaImporter.source,
        getId: (record) => record.gtin,
        writeRecords: (records) => writeProducts(database, usdaImporter.source, records),
      },
      readUsdaProducts(database, filePaths, options.reporter),
      options,
    ),
};

export const productSection: CatalogSection = {
  name: 'products',
  importers: [usdaImporter],
  listDownloads: async () => [await findUsdaDownload()],
  // The phone parses a product's label, so no rule affects the stored rows.
  getVersion: () => computeSectionVersion(CURATED_PRODUCTS, []),
  async refresh(database) {
    const curatedIds = CURATED_PRODUCTS.map(({ gtin }) => gtin);
    await removeOtherRows(database, 'products', CURATED_SOURCE, curatedIds);
    await writeProducts(database, CURATED_SOURCE, CURATED_PRODUCTS);
  },
};
