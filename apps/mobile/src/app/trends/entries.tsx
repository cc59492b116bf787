export { TrendEntriesScreen as default } from '../../features/insights/index.ts';
