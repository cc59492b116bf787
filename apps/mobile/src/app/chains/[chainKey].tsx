export { ChainScreen as default } from '../../features/dining/index.ts';
