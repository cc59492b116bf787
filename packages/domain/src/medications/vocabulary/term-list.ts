import { splitWords } from '../../text/split-words.ts';

/** Comma-separated words and phrases. Letter case, punctuation and numbers are not significant. */
export type TermList = string;

/** Term lists by key of the ingredient reference. */
export type TermTable = Record<string, TermList>;

export function splitTermList(termList: TermList): string[] {
  return termList
    .split(',')
    .map((term) => splitName(term).join(' '))
    .filter((term) => term !== '');
}

/** Numbers give only a grade, a chain length or a color index, so they are left out. */
export function splitName(name: string): string[] {
  return splitWords(name).filter((word) => !/^\d/.test(word));
}
