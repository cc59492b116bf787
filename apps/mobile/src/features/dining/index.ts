import type { Collection } from '../../store/index.ts';

export { ChefCardScreen } from './chef-card-screen.tsx';
export { DishScreen } from './dish/dish-screen.tsx';
export { ChainScreen, RestaurantScreen } from './place/place-screens.tsx';
export { DiningScreen } from './search/dining-screen.tsx';

export const diningCollections: Collection[] = [];
