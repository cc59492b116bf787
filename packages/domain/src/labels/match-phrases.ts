import { findLongestPhrase } from '../text/phrase-index.ts';
import { tokenizeLabel } from './tokenize-label.ts';
import type { Term } from './types.ts';
import { getVocabulary } from './vocabulary/index.ts';
import type { Definition } from './vocabulary/types.ts';

const NUMBER: Definition = { role: 'number' };
const PUNCTUATION: Definition = { role: 'punctuation' };
const UNRECOGNIZED: Definition = { role: 'unrecognized' };

/** Splits `text` into terms, taking the longest vocabulary phrase at each word. */
export function matchPhrases(text: string): Term[] {
  const { phraseIndex, knownWords } = getVocabulary();
  const tokens = tokenizeLabel(text, knownWords);
  const words = tokens.map((token) => token.text);
  const terms: Term[] = [];
  let index = 0;
  for (let token = tokens[0]; token; token = tokens[index]) {
    const match = findLongestPhrase(phraseIndex, words, index);
    index += match?.wordCount ?? 1;
    terms.push({
      text: token.text,
      start: token.start,
      end: (tokens[index - 1] ?? token).end,
      definition: match?.value ?? getFallbackDefinition(token.text),
      section: 'list',
    });
  }
  return terms;
}

function getFallbackDefinition(tokenText: string): Definition {
  if (',.:()'.includes(tokenText)) return PUNCTUATION;
  return /^[\d¼½¾⅓⅔⅛]/.test(tokenText) ? NUMBER : UNRECOGNIZED;
}
