import type { IngredientCompleteness, IngredientList } from '../ingredients/types.ts';

export type Coordinates = { lat: number; lng: number };
export type Bounds = { south: number; west: number; north: number; east: number };

/** `other` states that a dish touches neither the fryer nor the grill. */
export type CookingMethod = 'fried' | 'grilled' | 'other';

/** A published fact about a chain's kitchen. */
export type Disclosure = {
  /** One sentence for users. */
  summary: string;
  source: { title: string; url: string | null };
  /** Null when the source is undated. */
  sourceDate: string | null;
};

export type FryingFat = Disclosure & { name: string; origin: 'mammal' | 'plant' };

export type CrossContact = Disclosure & {
  /** The dishes that it concerns; empty for a general warning. */
  cookingMethods: ('fried' | 'grilled')[];
  /** Null when the source does not say whether mammal meat uses the equipment. */
  isSharedWithMammalMeat: boolean | null;
};

/** An ingredient of the dishes whose name holds one of `dishPhrases`. */
export type DishDisclosure = Disclosure & {
  dishPhrases: string[];
  ingredient: { name: string; key: string };
};

export type ChainRecord = {
  chainKey: string;
  name: string;
  cuisine: string | null;
  fryingFat?: FryingFat;
  crossContacts?: CrossContact[];
  dishDisclosures?: DishDisclosure[];
};

export type RestaurantRecord = Coordinates & {
  chainKey: string;
  sourceId?: string;
  phone?: string;
  address: string | null;
  city: string | null;
  state: string | null;
  sourceDate: string;
};

export type MenuItemRecord = {
  chainKey: string;
  name: string;
  category: string | null;
  ingredientText: string | null;
  declaredAllergens: string[];
  ingredientCompleteness: IngredientCompleteness;
  cookingMethod?: CookingMethod;
  sourceUrl: string;
  sourceDate: string;
};

/** A list with the last day on which it counts as complete; null unless it is complete. */
export type DatedIngredientList = { ingredientList: IngredientList; completeUntil: string | null };

/** A dish as it is stored and served. */
export type MenuItem = MenuItemRecord &
  DatedIngredientList & {
    id: string;
    isDrink: boolean;
    /** For a dish without ingredient information, the triggers that its name mentions. */
    nameMentions: string[];
  };

/** Dishes that get the same bucket under every profile. */
export type DishGroup = {
  ingredientKeys: string[];
  hasUnrecognizedName: boolean;
  completeness: IngredientCompleteness;
  completeUntil: string | null;
  dishCount: number;
};

export type Chain = ChainRecord & { locationCount: number; dishGroups: DishGroup[] };

export type Restaurant = Coordinates & {
  id: string;
  chainKey: string;
  name: string;
  cuisine: string | null;
  address: string | null;
  city: string | null;
  state: string | null;
  phone: string | null;
  sourceDate: string;
  /** Null without reviews. */
  rating: number | null;
  reviewCount: number;
  cookingFat: string | null;
  crossContamNote: string | null;
};

export type City = Coordinates & { id: number; name: string; state: string };
