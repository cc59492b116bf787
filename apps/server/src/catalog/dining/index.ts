import { CURATED_CHAINS, CURATED_MENU_ITEMS, CURATED_RESTAURANTS } from '@alpha-gal/catalog';

import { computeSectionVersion, RULES_DIRECTORY } from '../section-version.ts';
import type { CatalogSection } from '../types.ts';
import { allThePlacesImporter, findAllThePlacesDownload } from './all-the-places.ts';
import { chainImporter, menuItemImporter, restaurantImporter } from './json-lines-importers.ts';
import { MENUSTAT_DOWNLOAD, menuStatImporter } from './menustat.ts';
import { refreshDining } from './refresh-dining.ts';

export const diningSection: CatalogSection = {
  name: 'dining',
  // All The Places comes last, because its archive is read only for the chains that are known by then.
  importers: [chainImporter, restaurantImporter, menuItemImporter, menuStatImporter, allThePlacesImporter],
  listDownloads: async () => [MENUSTAT_DOWNLOAD, await findAllThePlacesDownload()],
  getVersion: () =>
    computeSectionVersion(
      [CURATED_CHAINS, CURATED_RESTAURANTS, CURATED_MENU_ITEMS],
      [RULES_DIRECTORY, import.meta.dirname],
    ),
  refresh: refreshDining,
};
