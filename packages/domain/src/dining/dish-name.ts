import { once, sortBy, uniqBy } from 'es-toolkit';

import { findIngredient } from '../ingredients/reference.ts';
import type { ResolvedIngredient } from '../ingredients/types.ts';
import { findTriggers } from '../labels/index.ts';
import { createPhraseIndex, findLongestPhrase } from '../text/phrase-index.ts';
import { splitWords } from '../text/split-words.ts';
import { BRANDS } from './brands.ts';
import {
  FIXED_TERMS,
  HARMLESS_TERMS,
  NON_MAMMAL_PROTEINS,
  PLANT_PROTEINS,
  REPLACEABLE_MEAT_TERMS,
} from './dish-terms.ts';

/** A negation covers the words up to the next punctuation mark or "with". */
const NEGATION_PATTERN =
  /\b(?:without|w\/o|w\/ ?out|no(?! sugar| ice|\.))\s.*?(?=[,(&;]|\s(?:with|and|w\/|-)\s|$)/gi;
const NO_MEAT_PATTERN = /\bno meat\b/i;
/** With another word after it, "turkey bacon" can also mean turkey and bacon. */
const TURKEY_BACON_PATTERN = /\bturkey bacon(?=\s*(?:$|\(|strips?\b|slices?\b|\d))/gi;
const OTHER_BACON_PATTERN = /\b(?:veggie|vegan|plant[- ]based) bacon\b/gi;

type Term = { name?: string; keys: string[]; isReplaceable?: boolean };

const getTermIndex = once(() =>
  createPhraseIndex<Term>([
    ...listTerms(REPLACEABLE_MEAT_TERMS, true),
    ...listTerms(FIXED_TERMS, false),
    ...HARMLESS_TERMS.map((phrase): [string, Term] => [phrase, { keys: [] }]),
    ...BRANDS.map(({ phrase, ingredientKeys }): [string, Term] => [
      phrase,
      { name: phrase, keys: ingredientKeys },
    ]),
  ]),
);

/** The words of a dish's name, without what the name excludes ("No Butter"). */
export function getDishWords(name: string): string[] {
  return splitWords(name.replaceAll(NEGATION_PATTERN, ' '));
}

/** Returns the triggers and brands that a dish's name mentions, in its order. */
export function findNameTriggers(name: string): ResolvedIngredient[] {
  const unambiguousName = name
    .replaceAll(TURKEY_BACON_PATTERN, 'turkey')
    .replaceAll(OTHER_BACON_PATTERN, 'veggie')
    .replaceAll(/\bturkey bacon\b/gi, 'bacon');
  const words = getDishWords(unambiguousName);
  const triggers: ResolvedIngredient[] = [];
  // The label vocabulary reads what no dish term claims; a comma keeps separate phrases apart.
  const otherWords: string[] = [];

  for (let index = 0; index < words.length;) {
    const match = findLongestPhrase(getTermIndex(), words, index);
    const matchedWords = words.slice(index, index + (match?.wordCount ?? 1));
    otherWords.push(match ? ',' : matchedWords.join(' '));
    if (match) {
      const termName = match.value.name ?? matchedWords.join(' ');
      const precedingText = words.slice(0, index).join(' ');
      const keys = match.value.isReplaceable
        ? replaceMeat(match.value.keys, termName, precedingText, NO_MEAT_PATTERN.test(name))
        : match.value.keys;
      triggers.push(...keys.map((key) => ({ name: termName, key })));
    }
    index += matchedWords.length;
  }
  triggers.push(...findTriggers(otherWords.join(' ')).map(({ name, key }) => ({ name, key })));
  const text = words.join(' ');
  return sortBy(
    uniqBy(triggers, ({ name, key }) => `${name}/${key}`),
    [({ name }) => text.indexOf(splitWords(name).join(' '))],
  );
}

function replaceMeat(keys: string[], term: string, precedingText: string, isMeatless: boolean): string[] {
  const endsWithAny = (phrases: string[]): boolean =>
    phrases.some((phrase) => ` ${precedingText}`.endsWith(` ${phrase}`));
  const otherKeys = keys.filter((key) => findIngredient(key)?.group !== 'mammal-meat');
  // "Beyond" in "Beyond Chili Cheeseburger" names the patty, and says nothing of the chili.
  if (term === 'chili')
    return endsWithAny(['veggie', 'vegetarian', 'vegan', ...NON_MAMMAL_PROTEINS]) ? [] : keys;
  if (isMeatless || endsWithAny(PLANT_PROTEINS) || /^(impossible|beyond) /.test(precedingText))
    return otherKeys;
  if (!endsWithAny(NON_MAMMAL_PROTEINS)) return keys;
  return /sausage|dog|chorizo/.test(term) ? ['unstated-casing'] : otherKeys;
}

function listTerms(phrasesByKeys: Record<string, string[]>, isReplaceable: boolean): [string, Term][] {
  return Object.entries(phrasesByKeys).flatMap(([keys, phrases]) =>
    phrases.map((phrase): [string, Term] => [phrase, { keys: keys.split(','), isReplaceable }]),
  );
}
