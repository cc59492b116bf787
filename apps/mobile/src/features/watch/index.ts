import type { Collection } from '../../store/index.ts';

export { useWatchLink } from './use-watch-link.ts';
export { WatchStatusRow } from './watch-status-row.tsx';

export const watchCollections: Collection[] = [];
