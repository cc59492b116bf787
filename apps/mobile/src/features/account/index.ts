export { accountCollections } from './records.ts';
export { SyncStatus } from './sync-status.tsx';
export { useSignedInUser } from './use-account.ts';
