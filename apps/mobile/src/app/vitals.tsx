export { VitalsAccessScreen as default } from '../features/vitals/index.ts';
