export { LabelCheckScreen as default } from '../../features/scan/index.ts';
