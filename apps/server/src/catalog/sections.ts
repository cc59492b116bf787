import { medicationSection } from './medications/index.ts';
import type { CatalogSection } from './types.ts';

export const CATALOG_SECTIONS: CatalogSection[] = [medicationSection];
