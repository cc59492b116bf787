/** A packaged food. A fact that its source lacks is null. */
export type ProductRecord = {
  /** The key from `parseGtin`. */
  gtin: string;
  name: string | null;
  brand: string | null;
  category: string | null;
  ingredientText: string | null;
  /** When the maker last changed the record. */
  sourceDate: string;
  source: { title: string; url: string };
};
