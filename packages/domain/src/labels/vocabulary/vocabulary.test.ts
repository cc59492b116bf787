import { countBy } from 'es-toolkit';

import { findIngredient } from '../../index.ts';
import { normalizePhrases, WORD_CLASSES } from './index.ts';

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
