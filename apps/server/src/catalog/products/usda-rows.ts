import { gtinSchema, textSchema } from '@alpha-gal/api';
import { MAX_LABEL_LENGTH, type ProductRecord } from '@alpha-gal/domain';
import { z } from 'zod';

import type { CsvFormat } from '../read-csv.ts';

/** A row of branded_food.csv. Its keys are the columns of the staging table. */
export type BrandedFoodRow = {
  fdc_id: number;
  gtin: string;
  brand: string | null;
  category: string | null;
  ingredient_text: string | null;
  source_date: string;
  publication_date: string;
};

/** A row of food.csv. */
export type FoodRow = { fdc_id: number; name: string | null };

const fdcIdSchema = z
  .string()
  .regex(/^\d{1,9}$/, { error: ({ input }) => `${JSON.stringify(input)} must be a whole number` })
  .transform(Number);

/** An empty cell and an absent column are both null. */
function createOptionalSchema(schema: z.ZodType<string>): z.ZodType<string | null> {
  return z.preprocess((value) => value || null, schema.nullable());
}

const nameSchema = createOptionalSchema(textSchema.max(1000));
// The date decides which row of a barcode wins, so 1/2/2024 is refused instead of guessed.
const dateSchema = createOptionalSchema(
  z.iso.date({ error: ({ input }) => `${JSON.stringify(input)} must be a date as YYYY-MM-DD` }),
);

export const BRANDED_FOOD_FORMAT: CsvFormat<BrandedFoodRow> = {
  requiredColumns: ['fdc_id', 'gtin_upc', 'ingredients', 'modified_date'],
  schema: z
    .object({
      fdc_id: fdcIdSchema,
      gtin_upc: gtinSchema,
      brand_owner: nameSchema,
      brand_name: nameSchema,
      branded_food_category: nameSchema,
      ingredients: createOptionalSchema(textSchema.max(MAX_LABEL_LENGTH)),
      modified_date: dateSchema,
      available_date: dateSchema,
    })
    .transform((row, context) => {
      const sourceDate = row.modified_date ?? row.available_date;
      if (sourceDate === null) {
        context.addIssue('modified_date and available_date are both empty');
        return z.NEVER;
      }
      return {
        fdc_id: row.fdc_id,
        gtin: row.gtin_upc,
        brand: row.brand_name ?? row.brand_owner,
        category: row.branded_food_category,
        ingredient_text: row.ingredients,
        source_date: sourceDate,
        publication_date: row.available_date ?? sourceDate,
      };
    }),
};

export const FOOD_FORMAT: CsvFormat<FoodRow> = {
  requiredColumns: ['fdc_id', 'description'],
  schema: z
    .object({ fdc_id: fdcIdSchema, description: nameSchema })
    .transform(({ fdc_id, description }) => ({ fdc_id, name: description })),
};

export function createUsdaSource(fdcId: number): ProductRecord['source'] {
  return { title: 'USDA FoodData Central', url: `https://fdc.nal.usda.gov/food-details/${fdcId}/nutrients` };
}
