import type { ProductRecord } from '@alpha-gal/domain';

export type ProductTables = {
  products: {
    /** The record's GTIN. */
    id: string;
    /** The importer that wrote the row, or "curated". */
    source: string;
    record: ProductRecord;
  };
};
