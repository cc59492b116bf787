import type { Collection } from '../../store/index.ts';

export const offlineCatalogCollections: Collection[] = [];
