import type { ChainRecord, MenuItemRecord } from '../src/index.ts';

export function buildChain(overrides: Partial<ChainRecord> = {}): ChainRecord {
  return { chainKey: 'sample', name: 'Sample Kitchen', cuisine: null, ...overrides };
}

/** A sample dish without ingredient information. */
export function buildMenuItemRecord(overrides: Partial<MenuItemRecord> = {}): MenuItemRecord {
  return {
    chainKey: 'sample',
    name: 'Sample Dish',
    category: null,
    ingredientText: null,
    declaredAllergens: [],
    ingredientCompleteness: 'none',
    sourceUrl: 'https://example.com/menu',
    sourceDate: '2026-06-15',
    ...overrides,
  };
}
