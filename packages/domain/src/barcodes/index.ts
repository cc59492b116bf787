export { computeCheckDigit, formatGtin, hasValidCheckDigit, isStoreAssignedGtin, parseGtin } from './gtin.ts';
export * from './types.ts';
