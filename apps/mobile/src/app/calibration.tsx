export { CalibrationScreen as default } from '../features/insights/index.ts';
