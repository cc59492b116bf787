import { findLongestPhrase } from '../text/phrase-index.ts';
import { tokenizeLabel } from './tokenize-label.ts';
import type { Term, Token } from './types.ts';
import { getVocabulary } from './vocabulary/index.ts';
import { MISREAD_PATTERNS } from './vocabulary/misread-triggers.ts';
import type { Definition } from './vocabulary/types.ts';

const MODIFIER: Definition = { role: 'modifier' };
const NUMBER: Definition = { role: 'number' };
const PUNCTUATION: Definition = { role: 'punctuation' };

/** Splits `text` into terms, taking the longest vocabulary phrase at each word. */
export function matchPhrases(text: string): Term[] {
  const { phraseIndex, knownWords } = getVocabulary();
  const tokens = tokenizeLabel(text, knownWords);
  const words = tokens.map((token) => token.text);
  const terms: Term[] = [];
  let index = 0;
  for (let token = tokens[0]; token; token = tokens[index]) {
    const match = findLongestPhrase(phraseIndex, words, index);
    const wordCount = match?.wordCount ?? 1;
    const definition = match?.value ?? getFallbackDefinition(token);
    const isFalseHeading =
      definition.role === 'heading' && !isHeadingPosition(words[index - 1], words[index + wordCount]);
    index += wordCount;
    terms.push({
      text: token.text,
      start: token.start,
      end: (tokens[index - 1] ?? token).end,
      definition: isFalseHeading ? MODIFIER : definition,
      section: 'list',
    });
  }
  return terms;
}

function getFallbackDefinition({ text }: Token): Definition {
  if (',.:()'.includes(text)) return PUNCTUATION;
  if (/^[\d¼½¾⅓⅔⅛]/.test(text)) return NUMBER;
  return { role: 'unrecognized', key: MISREAD_PATTERNS.find(({ pattern }) => pattern.test(text))?.key };
}

/** "Ingredients" is an ordinary noun in "modified milk ingredients". */
function isHeadingPosition(previousWord: string | undefined, nextWord: string | undefined): boolean {
  return nextWord === ':' || previousWord === undefined || previousWord === '.';
}
