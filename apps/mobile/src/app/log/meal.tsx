export { MealScreen as default } from '../../features/log/index.ts';
