import { uniq, without } from 'es-toolkit';

import { findIngredient, isHarmlessKey } from '../ingredients/reference.ts';
import { findStemKey, matchTerms } from './match-terms.ts';
import { STATED_ORIGINS } from './vocabulary/stated-origins.ts';
import { getIngredientTermIndex, type Term } from './vocabulary/term-index.ts';
import { splitTermList } from './vocabulary/term-list.ts';

export type NameClassification = {
  /** Every key that is not harmless; failing that, one harmless key when the name is recognized. */
  keys: string[];
  /** False when any word is unknown, or when no word gives an origin. */
  isRecognized: boolean;
};

/** Classes that keep their own rating when the species is stated: "porcine gelatin", "goat milk". */
const SPECIES_INDEPENDENT_KEYS = new Set([
  'bovine-serum',
  'dairy',
  'equine-estrogens',
  'gelatin',
  'heparin',
  'lanolin',
]);

/** Chooses one key for a harmless name of mixed origin: "sodium starch glycolate" is `plant`. */
const ORIGIN_PRECEDENCE = [
  'human',
  'poultry',
  'seafood',
  'insect',
  'plant',
  'microbial',
  'synthetic',
  'mineral',
];

/** A catalog repeats about 13,000 names over a million times. */
const MAX_CACHE_SIZE = 20_000;
const classificationsByName = new Map<string, NameClassification>();

export function classifyName(name: string): NameClassification {
  let classification = classificationsByName.get(name);
  if (!classification) {
    if (classificationsByName.size >= MAX_CACHE_SIZE) classificationsByName.clear();
    classification = computeClassification(name);
    classificationsByName.set(name, classification);
  }
  return classification;
}

function computeClassification(name: string): NameClassification {
  const match = matchTerms(name, getIngredientTermIndex());
  const terms = match.terms.filter(({ kind }) => kind !== 'descriptor');
  let hasUnknownWord = false;
  for (const text of match.unknownWords) {
    const key = findStemKey(text);
    if (key) terms.push({ kind: 'substance', text, key });
    else hasUnknownWord = true;
  }

  const statedOriginKey = hasUnknownWord ? undefined : findStatedOriginKey(terms);
  if (statedOriginKey) return { keys: [statedOriginKey], isRecognized: true };

  const hasKind = (kind: Term['kind']): boolean => terms.some((term) => term.kind === kind);
  const hasUnsourcedPart = hasKind('part') && !hasKind('source') && !hasKind('species');
  const isRecognized = terms.length > 0 && !hasUnknownWord && !hasUnsourcedPart;

  const keys = uniq(terms.flatMap((term) => ('key' in term ? term.key : [])));
  const triggerKeys = keys.filter((key) => !isHarmlessKey(key));
  if (hasKind('species')) return { keys: applySpecies(triggerKeys, isRecognized), isRecognized };

  const isHumanTissue = isRecognized && keys.includes('human');
  const remainingKeys = isHumanTissue ? without(triggerKeys, 'animal-extract') : triggerKeys;
  if (remainingKeys.length > 0 || !isRecognized) return { keys: remainingKeys, isRecognized };
  return { keys: ORIGIN_PRECEDENCE.filter((key) => keys.includes(key)).slice(0, 1), isRecognized };
}

/** Applies only to a name of exactly one trigger and one origin, so a run-on list clears nothing. */
function findStatedOriginKey(terms: Term[]): string | undefined {
  const [first, second] = terms;
  if (terms.length !== 2 || !first || !second || !('key' in first) || !('key' in second)) return undefined;
  const [trigger, origin] = isHarmlessKey(first.key) ? [second, first] : [first, second];
  return splitTermList(STATED_ORIGINS[trigger.key] ?? '').includes(origin.text) ? origin.key : undefined;
}

/** A mammal's name makes the ingredient a mammal extract, unless it only qualifies a known class. */
function applySpecies(triggerKeys: string[], isRecognized: boolean): string[] {
  const classKeys = without(triggerKeys, 'animal-extract');
  const isAlreadyLikely = classKeys.some((key) => findIngredient(key)?.mammalRisk === 'likely');
  const isQualifier =
    isRecognized &&
    !triggerKeys.includes('animal-extract') &&
    classKeys.some((key) => SPECIES_INDEPENDENT_KEYS.has(key));
  return isAlreadyLikely || isQualifier ? classKeys : [...classKeys, 'mammal-extract'];
}
