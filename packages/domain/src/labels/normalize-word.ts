import { deburr } from 'es-toolkit';

const PLAIN_WORD_PATTERN = /^[a-z]+$/;
const IGNORED_CHARACTER_PATTERN = /['’`´\u00ad\u200b]/g;
const MIN_PLURAL_LENGTH = 4;

/** Returns the form under which the vocabulary stores `word`: lowercase, unaccented and singular. */
export function normalizeWord(word: string): string {
  const lowercaseWord = word.toLowerCase();
  if (PLAIN_WORD_PATTERN.test(lowercaseWord)) return removePluralSuffix(lowercaseWord);
  const visibleWord = lowercaseWord.replaceAll(IGNORED_CHARACTER_PATTERN, '');
  return removePluralSuffix(deburr(visibleWord.normalize('NFKC')).toLowerCase());
}

/** The result need not be English, only equal for both forms: "cookie" and "cookies" give "cooky". */
function removePluralSuffix(word: string): string {
  if (word.length < MIN_PLURAL_LENGTH) return word;
  if (word.endsWith('ie')) return `${word.slice(0, -2)}y`;
  if (!word.endsWith('s') || word.endsWith('ss')) return word;
  if (word.endsWith('ies') && word.length > MIN_PLURAL_LENGTH) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(?:ato|ngo|ch|sh|ss|x)es$/.test(word) ? -2 : -1);
}
