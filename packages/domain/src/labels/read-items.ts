import { groupItems } from './group-items.ts';
import { markNegations } from './mark-negations.ts';
import { markPackageText } from './mark-package-text.ts';
import { markStatements } from './mark-statements.ts';
import { matchPhrases } from './match-phrases.ts';
import type { Item, Term } from './types.ts';

/** Runs the stages that labels and free text share. */
export function readItems(text: string): { terms: Term[]; items: Item[] } {
  const terms = matchPhrases(text);
  markPackageText(terms);
  markStatements(terms);
  markNegations(terms);
  return { terms, items: groupItems(terms) };
}
