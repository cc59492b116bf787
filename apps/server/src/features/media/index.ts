export { removeUnusedMedia } from './cleanup.ts';
export { getMediaPath, getMediaUrl } from './paths.ts';
export { mediaRoutes } from './routes.ts';
export { storeMedia } from './store-media.ts';
export type { MediaTables } from './tables.ts';
