import { uniq } from 'es-toolkit';

import { parseNdcPrefixes } from '../medications/search/normalize-query.ts';

const PADDED_NDC_LENGTH = 11;
/** A GTIN-14 of the US drug range: a packaging indicator, "03", the 10-digit NDC and a check digit. */
const EMBEDDED_NDC_PATTERN = /^\d03(\d{10})\d$/;

/** Returns true when the structure of `value` names a drug. An OTC product's retail barcode often does not. */
export function isDrugCode(value: string): boolean {
  const digits = /^(?:\]\w\d)?\W?\(?01\)?(\d{14})/.exec(value.trim())?.[1] ?? value.trim();
  if (/^\d{12,14}$/.test(digits)) return EMBEDDED_NDC_PATTERN.test(digits.padStart(14, '0'));
  return (
    !/^\d+$/.test(digits) &&
    uniq(parseNdcPrefixes(value) ?? []).some((ndc) => ndc.length === PADDED_NDC_LENGTH)
  );
}
