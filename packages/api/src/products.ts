import { type GtinError, parseGtin, type ProductRecord } from '@alpha-gal/domain';
import { z } from 'zod';

const SCIENTIFIC_NOTATION_PATTERN = /^\d[\d.,]*e\+?\d+$/i;

const GTIN_ERROR_CAUSES: Record<GtinError, string> = {
  characters: 'must contain only digits',
  length: 'must be a UPC, EAN or GTIN of up to 14 digits',
  'check-digit': 'has a wrong check digit',
};

/** Accepts a barcode in any printed form, and gives its 14-digit key. */
export const gtinSchema = z
  .string()
  .max(100)
  .transform((value, context) => {
    const { gtin, error } = parseGtin(value);
    if (!error) return gtin;
    const cause = SCIENTIFIC_NOTATION_PATTERN.test(value)
      ? 'is in scientific notation, so a spreadsheet has dropped its digits; format the column as text'
      : GTIN_ERROR_CAUSES[error];
    context.addIssue(`${JSON.stringify(value)} ${cause}`);
    return z.NEVER;
  });

export const productRecordSchema = z.object({
  gtin: z.string().regex(/^\d{14}$/, 'must be a 14-digit GTIN'),
  name: z.string().nullable(),
  brand: z.string().nullable(),
  category: z.string().nullable(),
  ingredientText: z.string().nullable(),
  sourceDate: z.iso.date(),
  source: z.object({ title: z.string(), url: z.url({ protocol: /^https?$/ }) }),
}) satisfies z.ZodType<ProductRecord>;
