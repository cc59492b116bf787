import type { Term } from './types.ts';

/**
 * Marks the text around the ingredient list: a title or nutrition panel before the "Ingredients"
 * heading, and an address or panel after the list. Triggers still count there; other words do not.
 */
export function markPackageText(terms: Term[]): void {
  const listStartIndex = findListStart(terms);
  let isPackageText = listStartIndex > 0;
  let hasListEnded = false;
  for (const [index, term] of terms.entries()) {
    const { role } = term.definition;
    if (role === 'heading' || role === 'declaration' || role === 'precaution') {
      isPackageText = index < listStartIndex;
    } else if (role === 'package-text' && hasListEnded) {
      isPackageText = true;
    }
    hasListEnded = term.text === '.';
    if (isPackageText) term.section = isServingSuggestion(terms, index) ? 'negation' : 'package';
  }
}

/** Text with commas before the heading may be another list, so it is read like one. */
function findListStart(terms: Term[]): number {
  const headingIndex = terms.findIndex(({ definition }) => definition.role === 'heading');
  const firstIndex = terms.findIndex(
    ({ text, definition }) => text === ',' || definition.role === 'package-text',
  );
  const startsWithList = firstIndex < headingIndex && terms[firstIndex]?.text === ',';
  return startsWithList ? 0 : Math.max(headingIndex, 0);
}

/** Cereal panels have a column "with 1/2 cup skim milk". */
function isServingSuggestion(terms: Term[], index: number): boolean {
  if (terms[index]?.text !== 'milk') return false;
  const precedingWords = terms.slice(Math.max(0, index - 10), index).map(({ text }) => text);
  return precedingWords.includes('with') && precedingWords.includes('cup');
}
