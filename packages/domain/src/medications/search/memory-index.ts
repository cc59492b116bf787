import { countBy } from 'es-toolkit';

import type { IngredientList } from '../../ingredients/types.ts';
import type { MedicationRecord } from '../types.ts';
import type { IndexedWord, MedicationIndex } from './find-medications.ts';
import type { MedicationCandidate } from './rank-medications.ts';
import { createSearchEntry } from './search-entry.ts';

/** An index that scans every product, for lists of at most a few hundred. It groups none. */
export function createMemoryIndex(
  medications: { record: MedicationRecord; ingredientList: IngredientList }[],
): MedicationIndex {
  const entries = medications.map(({ record, ingredientList }) => {
    const entry = createSearchEntry(record, ingredientList);
    return {
      ...entry,
      record,
      ingredientList,
      id: record.sourceId,
    };
  });
  const productCounts = countBy(
    entries.flatMap(({ wordWeights }) => [...wordWeights.keys()]),
    (word) => word,
  );
  const words: IndexedWord[] = Object.entries(productCounts).map(([word, productCount]) => ({
    word,
    productCount,
  }));

  function toCandidate(
    { id, searchName, prominence, wordWeights }: (typeof entries)[number],
    matchedWords: string[],
  ): MedicationCandidate {
    const weight = Math.max(0, ...matchedWords.map((word) => wordWeights.get(word) ?? 0));
    return { id, formulationId: id, searchName, score: prominence + weight };
  }

  return {
    findWordsByPrefix: async (prefix) => words.filter(({ word }) => word.startsWith(prefix)),
    findSimilarWords: async () => words,
    findCandidates: async ({ selectiveWords, otherWordGroups, numbers }) =>
      entries
        .filter((entry) =>
          [selectiveWords, ...otherWordGroups].every((group) =>
            group.some((word) => entry.wordWeights.has(word)),
          ),
        )
        .filter((entry) => numbers.every((number) => entry.numbers.includes(number)))
        .map((entry) => toCandidate(entry, selectiveWords)),
    findByCodes: async (codes) =>
      entries
        .filter((entry) => entry.codes.some((code) => codes.includes(code)))
        .map(({ id, record, ingredientList }) => ({ record, ingredientList, formulationId: id })),
  };
}
