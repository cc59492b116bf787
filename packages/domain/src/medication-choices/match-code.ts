import { hasNdcPrefix } from '../medications/search/normalize-query.ts';
import type { MedicationRecord } from '../medications/types.ts';
import type { DrugCode } from './drug-code.ts';

export type CodeMatch = {
  records: MedicationRecord[];
  /** False when the records share only the labeler and product segments of the code's NDC. */
  isExact: boolean;
};

/** Selects every product that `code` can mean, among the `records` that share one of its index codes. */
export function matchCode({ gtin, ndcPrefixes }: DrugCode, records: MedicationRecord[]): CodeMatch {
  const ndcMatches = records.filter((record) => hasNdcPrefix(record, ndcPrefixes));
  const matchedSetIds = new Set(ndcMatches.map(({ setId }) => setId));
  // FDA assigns a barcode to a whole label, so an NDC is the better evidence among that label's products.
  const barcodeMatches = records.filter(
    ({ barcodes, setId }) => gtin !== null && barcodes.includes(gtin) && !matchedSetIds.has(setId),
  );
  const exactMatches = [...ndcMatches, ...barcodeMatches];
  return exactMatches.length > 0 ? { records: exactMatches, isExact: true } : { records, isExact: false };
}
