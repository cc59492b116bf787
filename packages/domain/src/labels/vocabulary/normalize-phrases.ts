import { tokenizeLabel } from '../tokenize-label.ts';
import type { PhraseList } from './types.ts';

const ALTERNATIVES_PATTERN = /\{([^}]*)\}/;

/** Phrases pass through the label tokenizer, so that both have the same form. */
export function normalizePhrases(phrases: PhraseList): string[] {
  return tokenizeLabel(phrases.split(',').flatMap(expandAlternatives).join(','))
    .map(({ text }) => text)
    .join(' ')
    .split(',')
    .map((phrase) => phrase.trim())
    .filter((phrase) => phrase !== '');
}

/** "{oat|soy} milk" gives "oat milk" and "soy milk". */
function expandAlternatives(phrase: string): string[] {
  const alternatives = ALTERNATIVES_PATTERN.exec(phrase)?.[1]?.split('|');
  if (!alternatives) return [phrase];
  return alternatives.flatMap((words) =>
    expandAlternatives(phrase.replace(ALTERNATIVES_PATTERN, words.trim())),
  );
}
