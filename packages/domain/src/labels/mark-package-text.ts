import type { Term } from './types.ts';

const LIST_OPENING_LENGTH = 3;
const SERVING_SUGGESTION_LENGTH = 10;

/**
 * Marks the text around the ingredient list: a title or nutrition panel before the "Ingredients"
 * heading, and an address or panel after the list. Triggers still count there; other words do not.
 */
export function markPackageText(terms: Term[]): void {
  const listStartIndex = findListStartIndex(terms);
  let isPackageText = listStartIndex > 0;
  terms.forEach((term, index) => {
    const { role } = term.definition;
    if (role === 'heading' || role === 'declaration' || role === 'precaution') {
      isPackageText = index < listStartIndex;
    } else if (role === 'package-text' && terms[index - 1]?.text === '.') {
      isPackageText = true;
    } else if (isPackageText && index > listStartIndex && startsAnotherList(terms, index)) {
      isPackageText = false;
    }
    if (isPackageText) term.section = isServingSuggestion(terms, index) ? 'negation' : 'package';
  });
}

/** Text with a comma or bracket before the heading may be another list, so it is read like one. */
function findListStartIndex(terms: Term[]): number {
  let isPanel = false;
  for (const [index, { text, definition }] of terms.entries()) {
    if (definition.role === 'heading') return index;
    if (definition.role === 'package-text') isPanel = true;
    if (!isPanel && (text === ',' || text === '(')) break;
  }
  return 0;
}

/** As in "Keep refrigerated. Dipping sauce: …". */
function startsAnotherList(terms: Term[], index: number): boolean {
  if (terms[index - 1]?.text !== '.') return false;
  return terms
    .slice(index, index + LIST_OPENING_LENGTH)
    .some(({ definition }) => definition.key !== undefined);
}

/** Cereal panels have a column "with 1/2 cup skim milk". */
function isServingSuggestion(terms: Term[], index: number): boolean {
  if (terms[index]?.text !== 'milk') return false;
  const precedingWords = terms
    .slice(Math.max(0, index - SERVING_SUGGESTION_LENGTH), index)
    .map(({ text }) => text);
  return precedingWords.includes('with') && precedingWords.includes('cup');
}
