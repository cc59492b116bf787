import {
  type Chain,
  type ChainRecord,
  type City,
  MAX_RADIUS_MILES,
  MAX_RESTAURANT_OFFSET,
  type MenuItem,
  type MenuItemRecord,
  type Restaurant,
  type RestaurantPage,
  type RestaurantRecord,
} from '@alpha-gal/domain';
import { z } from 'zod';

import { completenessSchema, ingredientListSchema } from './ingredients.ts';
import { textSchema } from './text.ts';

export const MAX_DINING_TERM_LENGTH = 100;
const MAX_STATEMENT_LENGTH = 50_000;

const nameSchema = textSchema.trim().min(1).max(500);
const urlSchema = z.url({ protocol: /^https?$/ });
const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);
const termSchema = textSchema.trim().max(MAX_DINING_TERM_LENGTH);

export const diningIdSchema = textSchema.min(1).max(200);
export const chainKeySchema = z
  .string()
  .regex(/^[a-z0-9][a-z0-9_-]{0,99}$/, 'must be lowercase letters and digits');

const disclosureSchema = z.object({
  summary: nameSchema,
  source: z.object({ title: nameSchema, url: urlSchema.nullable() }),
  sourceDate: z.iso.date().nullable(),
});

export const chainRecordSchema = z.object({
  chainKey: chainKeySchema,
  name: nameSchema,
  cuisine: nameSchema.nullable(),
  fryingFat: disclosureSchema.extend({ name: nameSchema, origin: z.enum(['mammal', 'plant']) }).optional(),
  crossContacts: z
    .array(
      disclosureSchema.extend({
        cookingMethods: z.array(z.enum(['fried', 'grilled'])),
        isSharedWithMammalMeat: z.boolean().nullable(),
      }),
    )
    .optional(),
  dishDisclosures: z
    .array(
      disclosureSchema.extend({
        dishPhrases: z.array(nameSchema),
        ingredient: z.object({ name: nameSchema, key: nameSchema }),
      }),
    )
    .optional(),
}) satisfies z.ZodType<ChainRecord>;

export const restaurantRecordSchema = z.object({
  chainKey: chainKeySchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  sourceId: diningIdSchema.optional(),
  phone: nameSchema.optional(),
  address: nameSchema.nullable(),
  city: nameSchema.nullable(),
  state: nameSchema.nullable(),
  sourceDate: z.iso.date(),
}) satisfies z.ZodType<RestaurantRecord>;

export const menuItemRecordSchema = z.object({
  chainKey: chainKeySchema,
  name: nameSchema,
  category: textSchema.max(500).nullable(),
  ingredientText: textSchema.max(MAX_STATEMENT_LENGTH).nullable(),
  declaredAllergens: z.array(nameSchema),
  ingredientCompleteness: completenessSchema,
  cookingMethod: z.enum(['fried', 'grilled', 'other']).optional(),
  sourceUrl: urlSchema,
  sourceDate: z.iso.date(),
}) satisfies z.ZodType<MenuItemRecord>;

export const chainSchema = chainRecordSchema.extend({
  locationCount: z.int(),
  dishGroups: z.array(
    z.object({
      ingredientKeys: z.array(z.string()),
      hasUnrecognizedName: z.boolean(),
      completeness: completenessSchema,
      completeUntil: z.string().nullable(),
      dishCount: z.int(),
    }),
  ),
}) satisfies z.ZodType<Chain>;
export const chainListSchema = z.object({ chains: z.array(chainSchema) });

export const restaurantSchema = z.object({
  id: z.string(),
  chainKey: z.string(),
  name: z.string(),
  cuisine: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  address: z.string().nullable(),
  city: z.string().nullable(),
  state: z.string().nullable(),
  phone: z.string().nullable(),
  sourceDate: z.string(),
  rating: z.number().nullable(),
  reviewCount: z.int(),
  cookingFat: z.string().nullable(),
  crossContamNote: z.string().nullable(),
}) satisfies z.ZodType<Restaurant>;

/** `z.coerce.number()` would read an empty parameter as 0. */
const numberParameterSchema = z.string().trim().min(1).transform(Number);

export const restaurantSearchRequestSchema = z
  .object({
    lat: numberParameterSchema.pipe(latitudeSchema).optional(),
    lng: numberParameterSchema.pipe(longitudeSchema).optional(),
    radiusMiles: z.coerce.number().positive().max(MAX_RADIUS_MILES).default(5),
    term: termSchema.optional(),
    cuisine: termSchema.min(1).optional(),
    minRating: z.coerce.number().min(0).max(5).optional(),
    hasCompleteDishes: z.stringbool().optional(),
    offset: z.coerce.number().int().min(0).max(MAX_RESTAURANT_OFFSET).default(0),
  })
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    'lat and lng must be given together',
  );

export const restaurantPageSchema = z.object({
  restaurants: z.array(restaurantSchema.extend({ distanceMiles: z.number().nullable() })),
  radiusMiles: z.number().nullable(),
  nextOffset: z.int().nullable(),
}) satisfies z.ZodType<RestaurantPage>;

export const menuItemSchema = menuItemRecordSchema.extend({
  id: z.string(),
  isDrink: z.boolean(),
  ingredientList: ingredientListSchema,
  completeUntil: z.string().nullable(),
  nameMentions: z.array(z.string()),
}) satisfies z.ZodType<MenuItem>;

export const menuRequestSchema = z
  .object({ chainKey: diningIdSchema.optional(), restaurantId: diningIdSchema.optional() })
  .refine(
    ({ chainKey, restaurantId }) => (chainKey === undefined) !== (restaurantId === undefined),
    'exactly one of chainKey and restaurantId is required',
  );

export const menuSchema = z.object({ chain: chainRecordSchema, menuItems: z.array(menuItemSchema) });
export type Menu = z.infer<typeof menuSchema>;

/** `baseBucket` is the bucket at level 4 without tolerances, for clients that hold no profile. */
export const menuResponseSchema = menuSchema.extend({
  menuItems: z.array(menuItemSchema.extend({ baseBucket: z.enum(['safe', 'caution', 'avoid', 'unknown']) })),
});
export type MenuResponse = z.infer<typeof menuResponseSchema>;

export const citySearchRequestSchema = z.object({ term: termSchema.min(1) });

export const cityListSchema = z.object({
  cities: z.array(
    z.object({
      id: z.int(),
      name: z.string(),
      state: z.string(),
      lat: z.number(),
      lng: z.number(),
    }) satisfies z.ZodType<City>,
  ),
});

const sourceSchema = z.object({ title: z.string(), url: z.string() });

export const ingredientReferenceSchema = z.object({
  ingredients: z.array(
    z.object({
      key: z.string(),
      name: z.string(),
      otherNames: z.array(z.string()),
      group: z.string(),
      mammalRisk: z.enum(['none', 'possible', 'likely', 'unknown']),
      minLevelFlag: z.int(),
      reason: z.string(),
      source: sourceSchema,
    }),
  ),
  brands: z.array(
    z.object({ phrase: z.string(), ingredientKeys: z.array(z.string()), source: sourceSchema }),
  ),
});
