export { ScanScreen as default } from '../../features/scan/index.ts';
