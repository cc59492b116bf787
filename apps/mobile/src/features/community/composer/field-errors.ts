import type { ZodError } from 'zod';

export type FieldErrors = Partial<Record<string, string>>;

/** The first message of each field, by the field's own name: `recipe.steps[2]` gives `steps`. */
export function getFieldErrors(error: ZodError | undefined): FieldErrors {
  const errors: FieldErrors = {};
  for (const { path, message } of error?.issues ?? [])
    errors[String(path.findLast((key) => typeof key === 'string'))] ??= message;
  return errors;
}
