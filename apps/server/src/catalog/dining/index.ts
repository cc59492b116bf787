import type { CatalogSection } from '../types.ts';

export const diningSection: CatalogSection = {
  name: 'dining',
  importers: [],
  listDownloads: async () => [],
  getVersion: async () => '',
  refresh: async () => {},
};
