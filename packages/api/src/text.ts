import { z } from 'zod';

/** A string that PostgreSQL can store or compare. */
export const textSchema = z
  .string()
  .refine((text) => !text.includes('\0'), 'must not contain a NUL character');
