export { logCollections } from './records.ts';
