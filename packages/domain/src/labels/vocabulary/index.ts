import { once } from 'es-toolkit';

import { createPhraseIndex, type PhraseIndex } from '../../text/phrase-index.ts';
import { ADDITIVE_CLASSES } from './additives.ts';
import { ANIMAL_CLASSES } from './animals.ts';
import { ANNOTATIONS } from './annotations.ts';
import { COMPOUND_CLASSES } from './compounds.ts';
import { createDefinition } from './create-definition.ts';
import { DAIRY_CLASSES } from './dairy.ts';
import { DERIVATIVE_CLASSES } from './derivatives.ts';
import { E_NUMBER_CLASSES } from './e-numbers.ts';
import { MEAT_CLASSES } from './meat.ts';
import { MICROBE_CLASSES } from './microbes.ts';
import { MODIFIER_CLASSES } from './modifiers.ts';
import { normalizePhrases } from './normalize-phrases.ts';
import { PLANT_PRODUCT_CLASSES } from './plant-products.ts';
import { PLANT_CLASSES } from './plants.ts';
import { PROSE_CLASSES } from './prose.ts';
import { STATEMENT_CLASSES } from './statements.ts';
import type { Definition, WordClass } from './types.ts';

type Vocabulary = { phraseIndex: PhraseIndex<Definition>; knownWords: Set<string> };

export const WORD_CLASSES: WordClass[] = [
  ...MODIFIER_CLASSES,
  ...PROSE_CLASSES,
  ...STATEMENT_CLASSES,
  ...PLANT_CLASSES,
  ...PLANT_PRODUCT_CLASSES,
  ...MICROBE_CLASSES,
  ...E_NUMBER_CLASSES,
  ...ANIMAL_CLASSES,
  ...ADDITIVE_CLASSES,
  ...COMPOUND_CLASSES,
  ...DERIVATIVE_CLASSES,
  ...DAIRY_CLASSES,
  ...MEAT_CLASSES,
];

export const getVocabulary = once((): Vocabulary => {
  const definitions = new Map<string, Definition>();
  for (const { phrases, ...properties } of WORD_CLASSES) {
    const definition = createDefinition(properties);
    for (const phrase of normalizePhrases(phrases)) definitions.set(phrase, definition);
  }
  for (const { phrases, qualifiers = [], ...properties } of ANNOTATIONS) {
    for (const phrase of normalizePhrases(phrases)) {
      const definition = definitions.get(phrase);
      if (!definition) throw new Error(`Annotated phrase "${phrase}" is in no word class`);
      const allQualifiers = [...(definition.qualifiers ?? []), ...qualifiers];
      definitions.set(phrase, createDefinition({ ...definition, ...properties, qualifiers: allQualifiers }));
    }
  }
  const splitPhrase = (phrase: string): string[] => phrase.split(' ');
  return {
    phraseIndex: createPhraseIndex(definitions, splitPhrase),
    knownWords: new Set([...definitions.keys()].flatMap(splitPhrase)),
  };
});
