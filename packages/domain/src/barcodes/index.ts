export { computeCheckDigit, formatGtin, hasValidCheckDigit, parseGtin } from './gtin.ts';
export * from './types.ts';
