import { once } from 'es-toolkit';

import { normalizeWord } from './normalize-word.ts';
import type { Token } from './types.ts';

/** Pictographs and replacement characters count as letters, so that they are reported as unrecognized. */
const LETTER = String.raw`[\p{L}\p{M}\ufffd\u{1f300}-\u{1faff}]`;
const getTokenPattern = once(
  () =>
    new RegExp(
      [
        // Group 1, a number, with the prefix of "No. 40" and the suffix of "E150d".
        String.raw`((?:[Nn][Oo]\.?\s{0,3})?\d+(?:\.\d+)?(?:[A-Fa-f]\b)?%?|[¼½¾⅓⅔⅛])`,
        // Group 2, a word. A digit inside keeps it whole, so that the halves of "ge1atin" are never matched.
        String.raw`((?![Ee]\d)${LETTER}+(?:['’\x60´\u00ad\u200b\d]${LETTER}+)*|[Ee])`,
        String.raw`[,;.!?:()[\]{}&+/•·●▪■◦∙|—…，；、]`,
        // A dash between spaces separates items, unless it hangs as in "mono - and diglycerides".
        String.raw`(?<=\s)[-–](?=\s)(?!\s+(?:[Aa][Nn][Dd]\b|&))`,
        // A line break, unless a hyphen continues the word.
        String.raw`(?<![-\r])(?:\r\n?|\n)`,
      ].join('|'),
      'gu',
    ),
);

/** Every other symbol is a comma. */
const TEXT_BY_SYMBOL: Record<string, string> = {
  '(': '(',
  '[': '(',
  '{': '(',
  ')': ')',
  ']': ')',
  '}': ')',
  '.': '.',
  '!': '.',
  '?': '.',
  ':': ':',
  '&': 'and',
  '+': 'and',
  '/': 'or',
};
const ABBREVIATIONS = new Set('b dr l lb lbs org oz s st tbsp tsp u var vit'.split(' '));
const LINE_BREAK_PATTERN = /\r\n?|\n/;
const LINE_BREAK_HYPHEN_PATTERN = /^[-‐\u00ad]\s+$/;
const RECIPE_LINE_PATTERN = /^[ \t]*[\d¼½¾⅓⅔⅛•*-]/;

/** Splits `text` into words, numbers and punctuation. A hyphenated line break is joined if `knownWords` has the result. */
export function tokenizeLabel(text: string, knownWords?: ReadonlySet<string>): Token[] {
  const isLineBreakSeparator = hasOneItemPerLine(text);
  const tokens: Token[] = [];
  const pattern = getTokenPattern();
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const { 0: source, 1: number, 2: word, index: start } = match;
    const end = start + source.length;
    const previous = tokens.at(-1);
    if (word !== undefined) {
      const joinedWord = previous && joinHyphenatedWord(text, previous, start, word);
      if (joinedWord && knownWords?.has(joinedWord)) Object.assign(previous, { text: joinedWord, end });
      else tokens.push({ text: normalizeWord(word), start, end });
    } else if (number !== undefined) {
      tokens.push({ text: number.replace(/^no\W*|[a-f]$/gi, ''), start, end });
    } else {
      const isWrap = !isLineBreakSeparator && source.trim() === '';
      const endsAbbreviation = source === '.' && ABBREVIATIONS.has(previous?.text ?? '');
      if (!isWrap && !endsAbbreviation) tokens.push({ text: TEXT_BY_SYMBOL[source] ?? ',', start, end });
    }
  }
  return tokens;
}

/** True for a recipe or a list without commas. In other text, a line break is only a wrap. */
function hasOneItemPerLine(text: string): boolean {
  if (!LINE_BREAK_PATTERN.test(text)) return false;
  const lines = text.trim().split(LINE_BREAK_PATTERN);
  if (lines.length === 1) return false;
  const recipeLineCount = lines.filter((line) => RECIPE_LINE_PATTERN.test(line)).length;
  return !text.includes(',') || recipeLineCount * 2 >= lines.length;
}

function joinHyphenatedWord(text: string, head: Token, tailStart: number, tail: string): string | undefined {
  const isHyphenated =
    tailStart - head.end > 1 && LINE_BREAK_HYPHEN_PATTERN.test(text.slice(head.end, tailStart));
  return isHyphenated ? normalizeWord(text.slice(head.start, head.end) + tail) : undefined;
}
