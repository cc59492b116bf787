export { ProductCheckScreen as default } from '../../features/scan/index.ts';
