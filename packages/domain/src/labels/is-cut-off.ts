import type { Term } from './types.ts';

const OPEN_ENDING_PATTERN = /(?:[,;:&…-]|\.\.\.)$/;

/** Whether the text appears to start or stop in the middle of its list. */
export function isCutOff(text: string, terms: Term[]): boolean {
  const listTerms = terms.filter(({ section }) => section !== 'package');
  const countMarks = (mark: string): number => listTerms.filter((term) => term.text === mark).length;
  if (countMarks('(') !== countMarks(')')) return true;

  const lastTerm = terms.at(-1);
  if (!lastTerm || lastTerm.section === 'package') return false;
  const { role } = lastTerm.definition;
  const isIntroduction = ['conjunction', 'quantifier', 'declaration', 'precaution', 'heading'].includes(role);
  return isIntroduction || OPEN_ENDING_PATTERN.test(text.trimEnd().slice(-3));
}
