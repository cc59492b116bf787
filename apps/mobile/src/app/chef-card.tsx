export { ChefCardScreen as default } from '../features/dining/index.ts';
