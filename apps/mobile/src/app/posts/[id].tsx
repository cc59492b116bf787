export { RecipeScreen as default } from '../../features/community/index.ts';
