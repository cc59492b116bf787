import { once } from 'es-toolkit';

import { createPhraseIndex, type PhraseIndex } from '../../text/phrase-index.ts';
import { ACTIVE_DRUGS } from './active-drugs.ts';
import { ADDITIVES } from './additives.ts';
import { CHEMICALS } from './chemicals.ts';
import { DESCRIPTORS, ORGANISM_PARTS, SPECIES_EPITHETS } from './descriptors.ts';
import { PRODUCT_NAME_TRIGGERS, MAMMAL_DRUGS } from './mammal-drugs.ts';
import { ANIMAL_TISSUES, MAMMAL_MATERIALS, MAMMAL_SPECIES } from './mammals.ts';
import { NATURAL_SUBSTANCES } from './natural-substances.ts';
import { ORGANISMS } from './organisms.ts';
import { PLANTS } from './plants.ts';
import { splitName, splitTermList, type TermList, type TermTable } from './term-list.ts';

export type Term =
  /** Has an origin of its own: "talc", "stearate". */
  | { kind: 'substance'; text: string; key: string }
  /** Has an origin, and gives it to the parts in the same name: "almond", "milk". */
  | { kind: 'source'; text: string; key: string }
  /** A mammal: "bovine". */
  | { kind: 'species'; text: string }
  /** Has no origin without a source or species: "oil", "protein", "officinalis". */
  | { kind: 'part'; text: string }
  /** Says nothing about origin: "anhydrous". */
  | { kind: 'descriptor'; text: string };

export const getIngredientTermIndex = once((): PhraseIndex<Term> => indexTerms(listIngredientTerms()));

export const getProductTermIndex = once((): PhraseIndex<Term> =>
  indexTerms([MAMMAL_DRUGS, PRODUCT_NAME_TRIGGERS].flatMap((table) => createKeyedTerms('substance', table))),
);

export function listIngredientTerms(): Term[] {
  const substanceTables = [CHEMICALS, NATURAL_SUBSTANCES, ACTIVE_DRUGS, ADDITIVES];
  const sourceTables = [PLANTS, ORGANISMS, MAMMAL_MATERIALS, MAMMAL_DRUGS];
  return [
    ...createPlainTerms('descriptor', DESCRIPTORS),
    ...createPlainTerms('part', `${ORGANISM_PARTS}, ${SPECIES_EPITHETS}`),
    ...substanceTables.flatMap((table) => createKeyedTerms('substance', table)),
    ...sourceTables.flatMap((table) => createKeyedTerms('source', table)),
    ...createKeyedTerms('source', { 'animal-extract': ANIMAL_TISSUES }),
    ...createPlainTerms('species', MAMMAL_SPECIES),
  ];
}

function createPlainTerms(kind: 'species' | 'part' | 'descriptor', termList: TermList): Term[] {
  return splitTermList(termList).map((text) => ({ kind, text }));
}

function createKeyedTerms(kind: 'substance' | 'source', table: TermTable): Term[] {
  return Object.entries(table).flatMap(([key, termList]) =>
    splitTermList(termList).map((text) => ({ kind, text, key })),
  );
}

function indexTerms(terms: Term[]): PhraseIndex<Term> {
  return createPhraseIndex(
    terms.map((term) => [term.text, term]),
    splitName,
  );
}
