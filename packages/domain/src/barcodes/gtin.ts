import type { GtinResult } from './types.ts';

const GTIN_LENGTH = 14;
/** A store's 8-digit code keeps 5 digits after a spreadsheet has dropped its leading zeros. */
const MIN_DIGIT_COUNT = 5;
const PADDED_UPC_E_PATTERN = /^0{6}[01]/;

/**
 * Gives the one key of a UPC-A, UPC-E, EAN-8, EAN-13 or GTIN-14, with or without its leading zeros:
 * 14 digits. Eight digits that are valid both as UPC-E and as EAN-8 count as UPC-E, because
 * catalog files and typed input do not say which they are, and every source must give the same key.
 */
export function parseGtin(value: string): GtinResult {
  const digits = value.replace(/[\s\p{Pd}]/gu, '');
  if (/\D/.test(digits)) return { error: 'characters' };
  if (digits.length < MIN_DIGIT_COUNT || digits.length > GTIN_LENGTH || /^0+$/.test(digits)) {
    return { error: 'length' };
  }

  const padded = digits.padStart(GTIN_LENGTH, '0');
  const candidates = PADDED_UPC_E_PATTERN.test(padded) ? [expandUpcE(padded.slice(-8)), padded] : [padded];
  const gtin = candidates.find(hasValidCheckDigit);
  return gtin === undefined ? { error: 'check-digit' } : { gtin };
}

/** @param digits A code without its check digit. */
export function computeCheckDigit(digits: string): number {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return (10 - (weightedSum % 10)) % 10;
}

export function hasValidCheckDigit(code: string): boolean {
  return String(computeCheckDigit(code.slice(0, -1))) === code.slice(-1);
}

/** Gives a key as packages print it: the shortest of 8, 12, 13 and 14 digits that holds it. */
export function formatGtin(gtin: string): string {
  return gtin.replace(/^(0{6}|0{1,2})/, '');
}

/** GS1 leaves these prefixes to each store, so one such code can name different products. */
export function isStoreAssignedGtin(gtin: string): boolean {
  return /^0(02|04|2)/.test(gtin);
}

/** The seventh digit of a UPC-E says where its run of zeros was removed. */
function expandUpcE(code: string): string {
  const [system, a, b, c, d, e, mode, checkDigit] = code;
  const createGtin = (body: string): string => `00${system}${body}${checkDigit}`;
  if (Number(mode) <= 2) return createGtin(`${a}${b}${mode}0000${c}${d}${e}`);
  if (mode === '3') return createGtin(`${a}${b}${c}00000${d}${e}`);
  if (mode === '4') return createGtin(`${a}${b}${c}${d}00000${e}`);
  return createGtin(`${a}${b}${c}${d}${e}0000${mode}`);
}
