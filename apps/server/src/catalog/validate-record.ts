import type { z } from 'zod';

import type { ReadResult } from './types.ts';

export function validateRecord<CatalogRecord>(
  value: unknown,
  schema: z.ZodType<CatalogRecord>,
  location: string,
): ReadResult<CatalogRecord> {
  const result = schema.safeParse(value);
  if (result.success) return { location, record: result.data };
  const causes = result.error.issues.map(({ path, message }) => `${path.join('.') || 'record'}: ${message}`);
  return { location, rejectionCause: causes.join('; ') };
}
