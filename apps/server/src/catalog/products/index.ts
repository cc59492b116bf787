import type { CatalogSection } from '../types.ts';

export const productSection: CatalogSection = {
  name: 'products',
  importers: [],
  listDownloads: async () => [],
  getVersion: async () => '',
  refresh: async () => {},
};
