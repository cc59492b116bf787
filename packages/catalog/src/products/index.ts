import type { ProductRecord } from '@alpha-gal/domain';

import productRecords from './products.json' with { type: 'json' };

export const CURATED_PRODUCTS: ProductRecord[] = productRecords;
