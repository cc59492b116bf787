import { z } from 'zod';

/** With the `u` flag, this matches only a surrogate without its pair, such as half of a truncated emoji. */
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/u;

/** A string that PostgreSQL can store or compare. */
export const textSchema = z
  .string()
  .refine((text) => !text.includes('\0'), 'must not contain a NUL character')
  .refine((text) => !LONE_SURROGATE_PATTERN.test(text), 'must not contain an unpaired surrogate');
