import { type ExposureKind, getMealBucket, type LogEntry, type Meal } from '@alpha-gal/domain';
import tacoEmoji from '@lobehub/fluent-emoji-3d/assets/1f32e.webp';
import fruitEmoji from '@lobehub/fluent-emoji-3d/assets/1f34e.webp';
import burgerEmoji from '@lobehub/fluent-emoji-3d/assets/1f354.webp';
import pizzaEmoji from '@lobehub/fluent-emoji-3d/assets/1f355.webp';
import chickenEmoji from '@lobehub/fluent-emoji-3d/assets/1f357.webp';
import riceEmoji from '@lobehub/fluent-emoji-3d/assets/1f35a.webp';
import pastaEmoji from '@lobehub/fluent-emoji-3d/assets/1f35d.webp';
import breadEmoji from '@lobehub/fluent-emoji-3d/assets/1f35e.webp';
import friesEmoji from '@lobehub/fluent-emoji-3d/assets/1f35f.webp';
import cookieEmoji from '@lobehub/fluent-emoji-3d/assets/1f36a.webp';
import eggEmoji from '@lobehub/fluent-emoji-3d/assets/1f373.webp';
import plateEmoji from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import hospitalEmoji from '@lobehub/fluent-emoji-3d/assets/1f3e5.webp';
import fishEmoji from '@lobehub/fluent-emoji-3d/assets/1f41f.webp';
import pillEmoji from '@lobehub/fluent-emoji-3d/assets/1f48a.webp';
import fumesEmoji from '@lobehub/fluent-emoji-3d/assets/1f4a8.webp';
import tickEmoji from '@lobehub/fluent-emoji-3d/assets/1f577-fe0f.webp';
import saladEmoji from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import pancakesEmoji from '@lobehub/fluent-emoji-3d/assets/1f95e.webp';
import bowlEmoji from '@lobehub/fluent-emoji-3d/assets/1f963.webp';
import sandwichEmoji from '@lobehub/fluent-emoji-3d/assets/1f96a.webp';
import bandageEmoji from '@lobehub/fluent-emoji-3d/assets/1fa79.webp';
import drinkEmoji from '@lobehub/fluent-emoji-3d/assets/2615.webp';

import type { EmojiSource } from '../../../ui/index.ts';

export const MEAL_EMOJI = plateEmoji;
export const REACTION_EMOJI = bandageEmoji;

export const EXPOSURE_EMOJI: Record<ExposureKind, EmojiSource> = {
  medication: pillEmoji,
  procedure: hospitalEmoji,
  fumes: fumesEmoji,
  'tick-bite': tickEmoji,
};

/** The first match wins, so dishes come before their ingredients. */
const FOOD_EMOJI = [
  { pattern: /\b(?:oats|oatmeal|cereal|granola|yogurt|soup|grits)\b/i, emoji: bowlEmoji },
  { pattern: /\b(?:salad|greens)\b/i, emoji: saladEmoji },
  { pattern: /\b(?:sandwich|sub|wrap)\b/i, emoji: sandwichEmoji, showsMeat: true },
  { pattern: /\b(?:tacos?|burritos?|quesadillas?)\b/i, emoji: tacoEmoji, showsMeat: true },
  { pattern: /\b(?:\w*burgers?)\b/i, emoji: burgerEmoji, showsMeat: true },
  { pattern: /\b(?:pizza)\b/i, emoji: pizzaEmoji, showsMeat: true },
  { pattern: /\b(?:pasta|spaghetti|noodles|mac|macaroni)\b/i, emoji: pastaEmoji },
  { pattern: /\b(?:chicken|turkey)\b/i, emoji: chickenEmoji },
  { pattern: /\b(?:fish|salmon|tuna|cod)\b/i, emoji: fishEmoji },
  { pattern: /\b(?:eggs?|omelet(?:te)?)\b/i, emoji: eggEmoji },
  { pattern: /\b(?:pancakes?|waffles?)\b/i, emoji: pancakesEmoji },
  { pattern: /\b(?:fries)\b/i, emoji: friesEmoji },
  { pattern: /\b(?:rice)\b/i, emoji: riceEmoji },
  { pattern: /\b(?:bread|toast|bagels?)\b/i, emoji: breadEmoji },
  { pattern: /\b(?:apples?|fruit)\b/i, emoji: fruitEmoji },
  { pattern: /\b(?:cookies?)\b/i, emoji: cookieEmoji },
  { pattern: /\b(?:coffee|latte|tea)\b/i, emoji: drinkEmoji },
];

export function getEntryEmoji({ kind, record }: LogEntry): EmojiSource {
  if (kind === 'reaction') return REACTION_EMOJI;
  return kind === 'exposure' ? EXPOSURE_EMOJI[record.kind] : getMealEmoji(record);
}

/** A picture of meat never stands beside a Safe verdict. */
function getMealEmoji(meal: Meal): EmojiSource {
  const name = meal.items[0]?.name ?? '';
  const isSafe = getMealBucket(meal) === 'safe';
  const match = FOOD_EMOJI.find(({ pattern, showsMeat }) => pattern.test(name) && !(showsMeat && isSafe));
  return match?.emoji ?? MEAL_EMOJI;
}
