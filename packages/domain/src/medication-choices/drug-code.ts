import { hasValidCheckDigit, isStoreAssignedGtin, parseGtin, type ScannedCode } from '../barcodes/index.ts';
import { parseNdcPrefixes } from '../medications/search/normalize-query.ts';

export const MAX_DRUG_CODE_LENGTH = 200;

const GROUP_SEPARATOR = '\u001d';
/** A GTIN-14 of the US drug range: a packaging indicator, "03", the 10-digit NDC and a check digit. */
const EMBEDDED_NDC_PATTERN = /^\d03(\d{10})\d$/;
/** GS1 application identifiers 01 (GTIN) and 11–17 (dates) have a fixed length, so no separator follows them. */
const GS1_GTIN_PATTERN = /^(?:1[1-7]\d{6})*01(\d{14})/;
const GS1_NDC_PATTERN = /^(?:01\d{14}|1[1-7]\d{6})*715(\d{10,11})$/;

export type DrugCode = {
  /** The product's identifier alone, without the lot and serial number that a DataMatrix adds. */
  identifier: string;
  gtin: string | null;
  /** Each padded NDC that the code can stand for, since a code without hyphens has three layouts. */
  ndcPrefixes: string[];
};

/** `pharmacy` is a barcode that a pharmacy or store printed for its own use. */
export type DrugCodeError = 'pharmacy' | 'check-digit' | 'format';

export type DrugCodeResult = { code: DrugCode; error?: never } | { code?: never; error: DrugCodeError };

export function parseDrugCode({ value, symbology }: ScannedCode): DrugCodeResult {
  if (value.length > MAX_DRUG_CODE_LENGTH) return { error: 'format' };
  const gs1Code = parseGs1Code(value);
  if (gs1Code) return { code: gs1Code };

  const isGeneralPurpose = ['code128', 'code39', 'datamatrix'].includes(symbology);
  // A prescription number can have an NDC's ten digits, but not its hyphens.
  if (isGeneralPurpose && !/^(NDC\W*)?\d{4,5}-\d{3,4}-\d{1,2}$/i.test(value.trim()))
    return { error: 'pharmacy' };

  const digits = value.replaceAll(/[\s-]/g, '');
  const ndcPrefixes = /^\d{8,9}$/.test(value.trim()) ? null : parseNdcPrefixes(value);
  if (ndcPrefixes) return { code: { identifier: value.trim(), gtin: null, ndcPrefixes } };
  if (!/^(\d{8}|\d{12,14})$/.test(digits)) return { error: 'format' };

  const { gtin } = parseGtin(digits);
  if (!gtin) return { error: 'check-digit' };
  return isStoreAssignedGtin(gtin) ? { error: 'pharmacy' } : { code: createGtinCode(gtin) };
}

/** Returns true when `value` holds an NDC. An OTC product's retail barcode usually does not. */
export function isDrugCode(value: string): boolean {
  // Eleven digits can also be a UPC without its leading zero.
  if (/^\d{11}$/.test(value.trim()) && hasValidCheckDigit(value.trim())) return false;
  const { code } = parseDrugCode({ value, symbology: 'typed' });
  return code !== undefined && code.ndcPrefixes.length > 0;
}

/** Reads a GS1 element string as a scanner delivers it, or as it is printed, with parentheses. */
function parseGs1Code(value: string): DrugCode | null {
  const segments = value
    .replace(/^\]\w\d/, '')
    .replaceAll('(', GROUP_SEPARATOR)
    .replaceAll(/[) ]/g, '')
    .split(GROUP_SEPARATOR);
  const findField = (pattern: RegExp): string | undefined =>
    segments.map((segment) => pattern.exec(segment)?.[1]).find(Boolean);

  const gtin = findField(GS1_GTIN_PATTERN);
  if (!gtin || !hasValidCheckDigit(gtin)) return null;
  const ndc = findField(GS1_NDC_PATTERN);
  return ndc
    ? { identifier: ndc, gtin: null, ndcPrefixes: parseNdcPrefixes(ndc) ?? [] }
    : createGtinCode(gtin);
}

function createGtinCode(gtin: string): DrugCode {
  const ndc = EMBEDDED_NDC_PATTERN.exec(gtin)?.[1] ?? '';
  return { identifier: gtin, gtin, ndcPrefixes: parseNdcPrefixes(ndc) ?? [] };
}
