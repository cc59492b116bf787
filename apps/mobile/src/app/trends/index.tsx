export { TrendsScreen as default } from '../../features/insights/index.ts';
