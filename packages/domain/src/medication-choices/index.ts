export * from './compare-products.ts';
export * from './drug-code.ts';
export {
  filterMatches,
  type FilterField,
  type FilterOption,
  listFilterOptions,
  type MedicationFilter,
} from './filter-matches.ts';
export * from './medication-source.ts';
export { createMemoryStore } from './memory-store.ts';
export * from './rank-alternatives.ts';
export { getReleaseType } from './release-type.ts';
export * from './substitution-key.ts';
export * from './summary.ts';
