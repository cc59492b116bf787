export { DishScreen as default } from '../../features/dining/index.ts';
