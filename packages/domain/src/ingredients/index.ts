export { findIngredient, INGREDIENTS, isTrigger } from './reference.ts';
export { type Source, SOURCES } from './sources.ts';
export type * from './types.ts';
export { searchTriggers } from './search-triggers.ts';
