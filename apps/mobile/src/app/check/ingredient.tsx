export { IngredientLookupScreen as default } from '../../features/scan/index.ts';
