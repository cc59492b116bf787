import { minBy, sumBy, uniq } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

import type { IngredientList } from '../../ingredients/types.ts';
import type { MedicationRecord } from '../types.ts';
import { hasNdcPrefix, type MedicationQuery, normalizeQuery } from './normalize-query.ts';
import { type MedicationCandidate, rankMedications } from './rank-medications.ts';
import { getIndexCodes } from './search-entry.ts';

const MIN_CORRECTABLE_LENGTH = 4;
/** Labels contain typos too, so a word that matches fewer products than this is still corrected. */
const MIN_TRUSTED_PRODUCT_COUNT = 3;
const MAX_CORRECTION_COUNT = 3;
const DEFAULT_WORD_COUNT = 24;
/** A formulation is a candidate once for each name that it is sold under. */
const CANDIDATES_PER_FORMULATION = 3;

export type IndexedWord = { word: string; productCount: number };

export type CandidateFilter = {
  /** The search names that rank first. */
  exactNames: string[];
  /** A candidate has one of these words; they are the rarest group, so the selection starts here. */
  selectiveWords: string[];
  /** A candidate also has one word of each of these groups. */
  otherWordGroups: string[][];
  numbers: string[];
};

/** The selections that search needs from a database. */
export type MedicationIndex = {
  /** The word equal to `prefix` first, then the most used words that start with it. */
  findWordsByPrefix(prefix: string, limit: number): Promise<IndexedWord[]>;
  findSimilarWords(word: string): Promise<IndexedWord[]>;
  /** At least the first `limit` candidates by the order of `rankMedications`, and no gap among those returned. */
  findCandidates(filter: CandidateFilter, limit: number): Promise<MedicationCandidate[]>;
  /** The products that have one of the `codes` of `getIndexCodes`, ordered by id. */
  findByCodes(
    codes: string[],
  ): Promise<{ record: MedicationRecord; ingredientList: IngredientList; formulationId: string }[]>;
};

export type SearchLimits = {
  /** The search stops once it has found this many formulations. */
  formulationCount: number;
  /** The number of indexed words that one typed prefix expands to. */
  wordCount?: number;
};

export type MedicationMatches = {
  /** One product of each matching formulation, best first. */
  candidates: MedicationCandidate[];
  /** The words searched instead, when the typed ones matched nothing. */
  correctedTerm: string | null;
  /** True when no product had the typed strength, and the matches are of other strengths. */
  isStrengthIgnored: boolean;
};

type WordExpansion = { indexedWords: IndexedWord[]; typedWord: string; correctedWord: string | null };

export async function findMedications(
  term: string,
  index: MedicationIndex,
  limits: SearchLimits = { formulationCount: 100 },
): Promise<MedicationMatches> {
  const query = normalizeQuery(term);
  if (query.kind === 'text') return findByText(query, index, limits);

  const products = await index.findByCodes(getIndexCodes(query.ndcPrefixes, []));
  const candidates = products
    .filter(({ record }) => hasNdcPrefix(record, query.ndcPrefixes))
    .map(({ record, formulationId }) => ({ id: record.sourceId, formulationId, searchName: '', score: 0 }));
  return { candidates, correctedTerm: null, isStrengthIgnored: false };
}

async function findByText(
  query: Extract<MedicationQuery, { kind: 'text' }>,
  index: MedicationIndex,
  { formulationCount, wordCount = DEFAULT_WORD_COUNT }: SearchLimits,
): Promise<MedicationMatches> {
  const expansions = await Promise.all(query.words.map((word) => expandWord(word, index, wordCount)));
  const rarest = minBy(expansions, ({ indexedWords }) => countProducts(indexedWords));
  if (!rarest?.indexedWords.length) return { candidates: [], correctedTerm: null, isStrengthIgnored: false };

  const isCorrected = expansions.some(({ correctedWord }) => correctedWord !== null);
  const correctedTerm = isCorrected
    ? expansions.map(({ typedWord, correctedWord }) => correctedWord ?? typedWord).join(' ')
    : null;
  const filter: CandidateFilter = {
    exactNames: uniq([correctedTerm ?? query.searchName, query.words.join(' ')]),
    selectiveWords: listWords(rarest),
    otherWordGroups: expansions.filter((expansion) => expansion !== rarest).map(listWords),
    numbers: query.numbers,
  };

  let candidates = await findFormulations(index, filter, formulationCount);
  const isStrengthIgnored = candidates.length === 0 && query.numbers.length > 0;
  if (isStrengthIgnored)
    candidates = await findFormulations(index, { ...filter, numbers: [] }, formulationCount);
  return { candidates, correctedTerm, isStrengthIgnored };
}

/** Returns at least the best `formulationCount` formulations, or all when there are fewer. */
async function findFormulations(
  index: MedicationIndex,
  filter: CandidateFilter,
  formulationCount: number,
): Promise<MedicationCandidate[]> {
  for (let limit = formulationCount * CANDIDATES_PER_FORMULATION; ; limit *= CANDIDATES_PER_FORMULATION) {
    const candidates = await index.findCandidates(filter, limit);
    const formulations = rankMedications(candidates, filter.exactNames);
    if (formulations.length >= formulationCount || candidates.length < limit) return formulations;
  }
}

async function expandWord(
  typedWord: string,
  index: MedicationIndex,
  wordCount: number,
): Promise<WordExpansion> {
  const prefixMatches = await index.findWordsByPrefix(typedWord, wordCount);
  const productCount = countProducts(prefixMatches);
  if (typedWord.length < MIN_CORRECTABLE_LENGTH || productCount >= MIN_TRUSTED_PRODUCT_COUNT) {
    return { typedWord, indexedWords: prefixMatches, correctedWord: null };
  }

  const corrections = selectCorrections(typedWord, await index.findSimilarWords(typedWord));
  if (productCount === 0) {
    return { typedWord, indexedWords: corrections, correctedWord: corrections[0]?.word ?? null };
  }
  // A rare word is usually a real drug, and a look-alike drug must not be mixed into its results.
  const likelyCorrections = corrections.filter(
    (correction) =>
      distance(typedWord, correction.word) === 1 && correction.productCount >= productCount * 100,
  );
  return { typedWord, indexedWords: [...prefixMatches, ...likelyCorrections], correctedWord: null };
}

function selectCorrections(typedWord: string, similarWords: IndexedWord[]): IndexedWord[] {
  const maxDistance = typedWord.length < 6 ? 1 : typedWord.length < 10 ? 2 : 3;
  const scoredWords = similarWords
    .map((indexedWord) => ({ ...indexedWord, editDistance: distance(typedWord, indexedWord.word) }))
    .filter(({ editDistance }) => editDistance > 0 && editDistance <= maxDistance);
  const bestDistance = Math.min(...scoredWords.map(({ editDistance }) => editDistance));
  // One edit further is accepted for a word that is far more used, such as the drug beside a label's typo of it.
  const getScore = ({ editDistance, productCount }: (typeof scoredWords)[number]): number =>
    productCount / 50 ** (editDistance - bestDistance);
  return scoredWords
    .filter((scoredWord) => getScore(scoredWord) >= 1)
    .sort((left, right) => getScore(right) - getScore(left))
    .slice(0, MAX_CORRECTION_COUNT);
}

function countProducts(indexedWords: IndexedWord[]): number {
  return sumBy(indexedWords, ({ productCount }) => productCount);
}

function listWords({ indexedWords }: WordExpansion): string[] {
  return indexedWords.map(({ word }) => word);
}
