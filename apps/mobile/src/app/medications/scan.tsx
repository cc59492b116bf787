export { ScanBottleScreen as default } from '../../features/medications/index.ts';
