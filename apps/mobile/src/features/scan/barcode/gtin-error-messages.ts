import type { GtinError } from '@alpha-gal/domain';

export const GTIN_ERROR_MESSAGES: Record<GtinError, string> = {
  characters: 'That isn’t a product barcode. A product’s barcode has only digits.',
  length: 'A barcode has 8, 12, 13 or 14 digits. Include the small ones at each end.',
  'check-digit': 'One of those digits looks wrong. Check the number, including the small digits at each end.',
};
