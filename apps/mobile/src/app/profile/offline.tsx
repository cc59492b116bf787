export { OfflineCatalogScreen as default } from '../../features/offline-catalog/index.ts';
