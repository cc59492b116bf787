import { findLongestPhrase, type PhraseIndex, type PhraseMatch } from '../text/phrase-index.ts';
import { tokenizeLabel } from './tokenize-label.ts';
import type { Term } from './types.ts';
import { createDefinition } from './vocabulary/create-definition.ts';
import { getVocabulary } from './vocabulary/index.ts';
import { MISREAD_PATTERNS } from './vocabulary/misread-triggers.ts';
import type { Definition } from './vocabulary/types.ts';

const MODIFIER = createDefinition({ role: 'modifier' });
const NUMBER = createDefinition({ role: 'number' });
const PUNCTUATION_MATCH = { value: createDefinition({ role: 'punctuation' }), wordCount: 1 };
const UNRECOGNIZED = createDefinition({ role: 'unrecognized' });
const ADDITIVE_NUMBER_PATTERN = /^\d{3,4}$/;

/** Splits `text` into terms, taking the longest vocabulary phrase at each word. */
export function matchPhrases(text: string): Term[] {
  const { phraseIndex, knownWords } = getVocabulary();
  const tokens = tokenizeLabel(text, knownWords);
  const words = tokens.map((token) => token.text);
  const terms: Term[] = [];
  let index = 0;
  for (let token = tokens[0]; token; token = tokens[index]) {
    const { value: definition, wordCount } = matchTerm(phraseIndex, words, index);
    index += wordCount;
    terms.push({
      text: token.text,
      start: token.start,
      end: (tokens[index - 1] ?? token).end,
      definition,
      section: 'list',
    });
  }
  return terms;
}

function matchTerm(
  phraseIndex: PhraseIndex<Definition>,
  words: string[],
  index: number,
): PhraseMatch<Definition> {
  if (isPunctuation(words[index] ?? '')) return PUNCTUATION_MATCH;
  const match = findLongestPhrase(phraseIndex, words, index);
  if (!match) return { value: getFallbackDefinition(phraseIndex, words, index), wordCount: 1 };

  const nextWord = words[index + match.wordCount] ?? '';
  const isUnknownENumber =
    match.wordCount === 1 && words[index] === 'e' && ADDITIVE_NUMBER_PATTERN.test(nextWord);
  if (isUnknownENumber) return { value: UNRECOGNIZED, wordCount: 2 };
  // "Ingredients" is an ordinary noun in "modified milk ingredients".
  const isFalseHeading =
    match.value.role === 'heading' && nextWord !== ':' && index > 0 && words[index - 1] !== '.';
  return isFalseHeading ? { ...match, value: MODIFIER } : match;
}

function getFallbackDefinition(
  phraseIndex: PhraseIndex<Definition>,
  words: string[],
  index: number,
): Definition {
  const word = words[index] ?? '';
  if (isBareAdditiveNumber(words, index)) return matchTerm(phraseIndex, ['e', word], 0).value;
  if (/^[\d¼½¾⅓⅔⅛]/.test(word)) return NUMBER;
  const key = MISREAD_PATTERNS.find(({ pattern }) => pattern.test(word))?.key;
  return createDefinition({ role: 'unrecognized', key });
}

function isPunctuation(word: string): boolean {
  return word.length <= 1 && ',.:()'.includes(word);
}

/** Australian labels omit the letter, as in "emulsifiers (322, 471)". */
function isBareAdditiveNumber(words: string[], index: number): boolean {
  return (
    ADDITIVE_NUMBER_PATTERN.test(words[index] ?? '') &&
    '(,'.includes(words[index - 1] ?? '.') &&
    '),'.includes(words[index + 1] ?? '.')
  );
}
