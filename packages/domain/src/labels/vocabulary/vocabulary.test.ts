import { countBy } from 'es-toolkit';

import { findIngredient } from '../../index.ts';
import { WORD_CLASSES } from './index.ts';
import { normalizePhrases } from './normalize-phrases.ts';

test('every key of the vocabulary is in the ingredient reference', () => {
  const keys = WORD_CLASSES.flatMap(({ key }) => key ?? []);

  expect(keys.filter((key) => !findIngredient(key))).toEqual([]);
});

test('no phrase is classified twice', () => {
  const phraseCounts = countBy(
    WORD_CLASSES.flatMap(({ phrases }) => normalizePhrases(phrases)),
    (phrase) => phrase,
  );

  expect(Object.keys(phraseCounts).filter((phrase) => phraseCounts[phrase] !== 1)).toEqual([]);
});

test('alternatives in braces give one phrase for each combination', () => {
  expect(normalizePhrases('{oat|soy} {milk|cream}, salt')).toEqual([
    'oat milk',
    'oat cream',
    'soy milk',
    'soy cream',
    'salt',
  ]);
});
