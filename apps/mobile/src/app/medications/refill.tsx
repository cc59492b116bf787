export { RefillScreen as default } from '../../features/medications/index.ts';
