import { findLongestPhrase, type PhraseIndex } from '../text/phrase-index.ts';
import { TRIGGER_STEMS } from './vocabulary/additives.ts';
import type { Term } from './vocabulary/term-index.ts';
import { splitName } from './vocabulary/term-list.ts';

export type TermMatch = { terms: Term[]; unknownWords: string[] };

/** The four meaningless letters that the FDA adds to a biologic's name: "adalimumab-aaty". */
const BIOLOGIC_SUFFIX_PATTERN =
  /(mab|cept|ase|stim|alfa|beta|dotin|tecan|tansine|glargine|aspart|lispro|vec|cel|toxin[ab]|pegol)-[a-z]{4}\b/gi;

/** Reads `name` from left to right, taking the longest phrase of `index` at each word. */
export function matchTerms(name: string, index: PhraseIndex<Term>): TermMatch {
  const words = splitName(name.replaceAll(BIOLOGIC_SUFFIX_PATTERN, '$1'));
  const match: TermMatch = { terms: [], unknownWords: [] };
  let nextWordIndex = 0;
  for (const [wordIndex, word] of words.entries()) {
    if (wordIndex < nextWordIndex) continue;
    const phrase = findLongestPhrase(index, words, wordIndex);
    if (phrase) match.terms.push(phrase.value);
    else match.unknownWords.push(word);
    nextWordIndex = wordIndex + (phrase?.wordCount ?? 1);
  }
  return match;
}

export function findStemKey(word: string): string | undefined {
  return TRIGGER_STEMS.find(([stem]) => stem.test(word))?.[1];
}
