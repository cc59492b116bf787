import { z } from 'zod';

import { MAX_MEAL_ITEM_COUNT, mealItemSchema, mealSchema } from './log.ts';

// The Swift side is packages/watch-core/Sources/WatchCore/Messages. Both decode its Fixtures directory.
const MESSAGE_VERSION = 1;
const WATCH_MEAL_ID_PREFIX = 'watch-';

const envelopeSchema = z.object({
  name: z.string(),
  version: z.int().positive(),
  payload: z.unknown().optional(),
});

const watchMealSchema = z.object({
  id: mealSchema.shape.id.startsWith(WATCH_MEAL_ID_PREFIX),
  eatenAt: mealSchema.shape.eatenAt,
  itemNames: z.array(mealItemSchema.shape.name).min(1).max(MAX_MEAL_ITEM_COUNT),
});
export type WatchMeal = z.infer<typeof watchMealSchema>;

export type WatchSettings = { apiUrl: string | null; emergencyNumber: string; areCheckInsEnabled: boolean };

export type WatchMessage =
  | { kind: 'meal-logged'; meal: WatchMeal }
  /** From a later release of the watch app. */
  | { kind: 'unsupported' }
  | { kind: 'malformed' };

/** The id records where a meal was logged, so the fact survives edits and sync. */
export function isWatchMealId(id: string): boolean {
  return id.startsWith(WATCH_MEAL_ID_PREFIX);
}

export function decodeWatchMessage(json: string): WatchMessage {
  const { data: message } = envelopeSchema.safeParse(parseJson(json));
  if (!message) return { kind: 'malformed' };
  if (message.name !== 'meal-logged' || message.version > MESSAGE_VERSION) return { kind: 'unsupported' };
  const { data: meal } = watchMealSchema.safeParse(message.payload);
  return meal ? { kind: 'meal-logged', meal } : { kind: 'malformed' };
}

export function encodeMealStoredMessage(mealId: string): string {
  return JSON.stringify({ name: 'meal-stored', version: MESSAGE_VERSION, payload: { mealId } });
}

export function encodeSettingsMessage(settings: WatchSettings): string {
  return JSON.stringify({ name: 'settings', version: MESSAGE_VERSION, payload: settings });
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}
