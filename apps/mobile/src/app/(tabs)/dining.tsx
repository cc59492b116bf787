export { DiningScreen as default } from '../../features/dining/index.ts';
