export { RestaurantScreen as default } from '../../features/dining/index.ts';
