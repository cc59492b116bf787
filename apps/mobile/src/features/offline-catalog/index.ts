import { installedSnapshot } from './records.ts';

export { fetchCatalog } from './fetch-catalog.ts';
export { OfflineCatalogRow } from './screen/offline-catalog-row.tsx';
export { OfflineCatalogScreen } from './screen/offline-catalog-screen.tsx';

export const offlineCatalogCollections = [installedSnapshot.collection];
