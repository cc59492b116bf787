export { watchCollections } from './records.ts';
export { useWatchLink } from './use-watch-link.ts';
export { WatchStatusRow } from './watch-status-row.tsx';
