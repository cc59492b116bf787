import type { ProductRecord } from '@alpha-gal/domain';
import { z } from 'zod';

export const productRecordSchema = z.object({
  gtin: z.string().regex(/^\d{14}$/, 'must be a 14-digit GTIN'),
  name: z.string().nullable(),
  brand: z.string().nullable(),
  category: z.string().nullable(),
  ingredientText: z.string().nullable(),
  sourceDate: z.iso.date(),
  source: z.object({ title: z.string(), url: z.url({ protocol: /^https?$/ }) }),
}) satisfies z.ZodType<ProductRecord>;
