import type { IngredientCompleteness } from '../ingredients/types.ts';

export type MedicationRecord = {
  /** Unique and stable across imports. */
  sourceId: string;
  /** The DailyMed label; null for a curated record with another source. */
  setId: string | null;
  name: string;
  labeler: string | null;
  productType: 'otc' | 'prescription';
  form: string | null;
  route: string | null;
  strength: string | null;
  rxcui: string | null;
  /** Hyphenated. */
  packageNdcs: string[];
  /** GTIN-14. */
  barcodes: string[];
  activeIngredientNames: string[];
  inactiveIngredientNames: string[];
  ingredientCompleteness: IngredientCompleteness;
  /** yyyy-MM-dd. */
  sourceDate: string;
  /** The source of a record that has no `setId`. */
  source?: { title: string; url: string };
  /** Other terms that find this product in search, such as a brand name for a generic. */
  searchNames?: string[];
  /** True when the labeler has stopped marketing the product; absent when the source does not say. */
  isDiscontinued?: boolean;
  /** FDA's substance identifier (UNII) of each ingredient name, where the label gives one. */
  uniiByIngredientName?: Record<string, string>;
};
