import { minBy, sumBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

import { type MedicationQuery, normalizeQuery } from './normalize-query.ts';
import { type MedicationCandidate, rankMedications } from './rank-medications.ts';

const MIN_CORRECTABLE_LENGTH = 4;
/** Labels contain typos too, so a word that matches fewer products than this is still corrected. */
const MIN_TRUSTED_PRODUCT_COUNT = 3;
const MAX_CORRECTION_COUNT = 3;

export type IndexedWord = { word: string; productCount: number };

export type CandidateFilter = {
  /** The search name that ranks first. */
  searchName: string;
  /** A candidate has one of these words; they are the rarest group, so the selection starts here. */
  selectiveWords: string[];
  /** A candidate also has one word of each of these groups. */
  otherWordGroups: string[][];
  numbers: string[];
};

/** The selections that search needs from a database. */
export type MedicationIndex = {
  /** The word equal to `prefix` first, then the most used words that start with it. */
  findWordsByPrefix(prefix: string): Promise<IndexedWord[]>;
  findSimilarWords(word: string): Promise<IndexedWord[]>;
  findCandidates(filter: CandidateFilter): Promise<MedicationCandidate[]>;
  findCandidatesByNdc(ndcPrefixes: string[]): Promise<MedicationCandidate[]>;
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

export async function findMedications(term: string, index: MedicationIndex): Promise<MedicationMatches> {
  const query = normalizeQuery(term);
  if (query.kind === 'text') return findByText(query, index);
  const candidates = await index.findCandidatesByNdc(query.ndcPrefixes);
  return { candidates, correctedTerm: null, isStrengthIgnored: false };
}

async function findByText(
  query: Extract<MedicationQuery, { kind: 'text' }>,
  index: MedicationIndex,
): Promise<MedicationMatches> {
  const expansions = await Promise.all(query.words.map((word) => expandWord(word, index)));
  const rarest = minBy(expansions, ({ indexedWords }) => countProducts(indexedWords));
  if (!rarest?.indexedWords.length) return { candidates: [], correctedTerm: null, isStrengthIgnored: false };

  const isCorrected = expansions.some(({ correctedWord }) => correctedWord !== null);
  const correctedTerm = isCorrected
    ? expansions.map(({ typedWord, correctedWord }) => correctedWord ?? typedWord).join(' ')
    : null;
  const filter: CandidateFilter = {
    searchName: correctedTerm ?? query.searchName,
    selectiveWords: listWords(rarest),
    otherWordGroups: expansions.filter((expansion) => expansion !== rarest).map(listWords),
    numbers: query.numbers,
  };

  let candidates = await index.findCandidates(filter);
  const isStrengthIgnored = candidates.length === 0 && query.numbers.length > 0;
  if (isStrengthIgnored) candidates = await index.findCandidates({ ...filter, numbers: [] });

  const exactNames = [filter.searchName, query.words.join(' ')];
  return { candidates: rankMedications(candidates, exactNames), correctedTerm, isStrengthIgnored };
}

async function expandWord(typedWord: string, index: MedicationIndex): Promise<WordExpansion> {
  const prefixMatches = await index.findWordsByPrefix(typedWord);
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
