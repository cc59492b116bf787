import { uniqBy } from 'es-toolkit';

import { splitWords } from '../text/split-words.ts';
import type { City } from './types.ts';
import { findStateCode } from './us-states.ts';

const MAX_CITY_COUNT = 5;
const STATE_WORD_COUNTS = [2, 1];
const EXPANSIONS = new Map([
  ['st', 'saint'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

/** Returns the `limit` most populous cities whose search name starts with `prefix`. */
export type CityIndex = (prefix: string, state: string | undefined, limit: number) => Promise<City[]>;

/** "St. Louis" and "Saint Louis" give the same name. */
export function getCitySearchName(text: string): string {
  const words = splitWords(text);
  return words.map((word, index) => (index < words.length - 1 && EXPANSIONS.get(word)) || word).join(' ');
}

/** Reads the end of `term` both as a state and as part of the name: "Fort Washington", "Tacoma Washington". */
export async function searchCities(term: string, findCities: CityIndex): Promise<City[]> {
  const words = splitWords(term);
  if (words.length === 0) return [];

  const searches = [findCities(getCitySearchName(term), undefined, MAX_CITY_COUNT)];
  for (const wordCount of STATE_WORD_COUNTS.filter((count) => count < words.length)) {
    const state = findStateCode(words.slice(-wordCount).join(' '));
    const name = getCitySearchName(words.slice(0, -wordCount).join(' '));
    if (state) searches.push(findCities(name, state, MAX_CITY_COUNT));
  }
  return uniqBy((await Promise.all(searches)).flat(), ({ id }) => id).slice(0, MAX_CITY_COUNT);
}
