export { ExportScreen as default } from '../features/insights/index.ts';
