export * from './api.ts';
export * from './collection.ts';
export * from './hooks.ts';
export { removeUnreadableRecords, type StoredRecord, storedRecordSchema } from './record-storage.ts';
export * from './response-cache.ts';
export type { AppThunk, RootState } from './store.ts';
export { StoreProvider } from './store-provider.tsx';
export { UnreadableRecordsNotice } from './unreadable-records-notice.tsx';
export { CacheNotice } from './cache-notice.tsx';
