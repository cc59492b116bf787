import type { IngredientList } from '@alpha-gal/domain';
import { z } from 'zod';

export const completenessSchema = z.enum(['complete', 'partial', 'none']);

const ingredientNameSchema = z.object({
  name: z.string(),
  role: z.enum(['active', 'inactive', 'implied']).optional(),
  range: z.object({ start: z.int(), end: z.int() }).optional(),
});

export const ingredientListSchema = z.object({
  ingredients: z.array(
    ingredientNameSchema.extend({
      key: z.string(),
      exposure: z.enum(['swallowed', 'injected', 'mucosal', 'skin']).optional(),
    }),
  ),
  unrecognizedNames: z.array(ingredientNameSchema),
  completeness: completenessSchema,
}) satisfies z.ZodType<IngredientList>;
