import { diningSection } from './dining/index.ts';
import { medicationSection } from './medications/index.ts';
import { productSection } from './products/index.ts';
import type { CatalogSection } from './types.ts';

export const CATALOG_SECTIONS: CatalogSection[] = [medicationSection, productSection, diningSection];
