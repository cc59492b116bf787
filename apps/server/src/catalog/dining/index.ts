import { CURATED_CHAINS, CURATED_MENU_ITEMS, CURATED_RESTAURANTS } from '@alpha-gal/catalog';

import { computeSectionVersion } from '../section-version.ts';
import type { CatalogSection } from '../types.ts';
import { chainImporter, menuItemImporter, restaurantImporter } from './json-lines-importers.ts';
import { refreshDining } from './refresh-dining.ts';

export const diningSection: CatalogSection = {
  name: 'dining',
  importers: [chainImporter, restaurantImporter, menuItemImporter],
  listDownloads: async () => [],
  getVersion: () =>
    computeSectionVersion(
      [CURATED_CHAINS, CURATED_RESTAURANTS, CURATED_MENU_ITEMS],
      ['dining', 'ingredients', 'labels', 'text'],
    ),
  refresh: refreshDining,
};
