export { ExposureScreen as default } from '../../features/log/index.ts';
