import tacoEmoji from '@lobehub/fluent-emoji-3d/assets/1f32e.webp';
import footballEmoji from '@lobehub/fluent-emoji-3d/assets/1f3c8.webp';
import pizzaEmoji from '@lobehub/fluent-emoji-3d/assets/1f355.webp';
import chickenEmoji from '@lobehub/fluent-emoji-3d/assets/1f357.webp';
import pastaEmoji from '@lobehub/fluent-emoji-3d/assets/1f35d.webp';
import plateEmoji from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import flatbreadEmoji from '@lobehub/fluent-emoji-3d/assets/1f959.webp';
import pancakesEmoji from '@lobehub/fluent-emoji-3d/assets/1f95e.webp';
import takeoutEmoji from '@lobehub/fluent-emoji-3d/assets/1f961.webp';
import cupEmoji from '@lobehub/fluent-emoji-3d/assets/1f964.webp';
import pretzelEmoji from '@lobehub/fluent-emoji-3d/assets/1f968.webp';
import sandwichEmoji from '@lobehub/fluent-emoji-3d/assets/1f96a.webp';
import shrimpEmoji from '@lobehub/fluent-emoji-3d/assets/1f990.webp';
import cupcakeEmoji from '@lobehub/fluent-emoji-3d/assets/1f9c1.webp';
import coffeeEmoji from '@lobehub/fluent-emoji-3d/assets/2615.webp';

import type { EmojiSource } from '../../ui/index.ts';

/** None shows red meat or fries, since it may stand beside a count of safe dishes. */
const EMOJI_BY_CUISINE = new Map([
  ['Asian', takeoutEmoji],
  ['Bakery', cupcakeEmoji],
  ['Breakfast', pancakesEmoji],
  ['Burger', cupEmoji],
  ['Chicken', chickenEmoji],
  ['Chinese', takeoutEmoji],
  ['Coffee', coffeeEmoji],
  ['Diner', pancakesEmoji],
  ['Italian', pastaEmoji],
  ['Mediterranean', flatbreadEmoji],
  ['Mexican Grill', tacoEmoji],
  ['Pizza', pizzaEmoji],
  ['Sandwich', sandwichEmoji],
  ['Seafood', shrimpEmoji],
  ['Smoothie', cupEmoji],
  ['Snack', pretzelEmoji],
  ['Sports Bar', footballEmoji],
  ['Tex-Mex', tacoEmoji],
]);

export function getCuisineEmoji(cuisine: string | null): EmojiSource {
  return EMOJI_BY_CUISINE.get(cuisine ?? '') ?? plateEmoji;
}
