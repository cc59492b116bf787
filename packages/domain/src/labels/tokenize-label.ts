import { normalizeWord } from './normalize-word.ts';
import type { Token } from './types.ts';

const LETTER = String.raw`[\p{L}\p{M}\ufffd\u{1f300}-\u{1faff}]`;
const TOKEN_PATTERN = new RegExp(
  [
    // An E number with its letter suffix, as in "E150d", gives the suffix no token of its own.
    String.raw`(?<number>(?:[Nn][Oo]\.?\s{0,3})?\d+(?:\.\d+)?(?:[a-f]\b)?%?|[¼½¾⅓⅔⅛])`,
    // Digits inside a word keep it whole, so that the halves of "ge1atin" are never matched.
    String.raw`(?<word>(?![Ee]\d)${LETTER}+(?:['’\x60´\u00ad\u200b\d]${LETTER}+)*|[Ee])`,
    String.raw`&(?:quot|amp|lt|gt);`,
    String.raw`[,;.!?:()[\]{}&+/•·●▪■|…\n]`,
    // A dash between spaces separates items, unless it hangs as in "mono - and diglycerides".
    String.raw`(?<=\s)[-–—](?=\s)(?!\s+(?:[Aa][Nn][Dd]\b|&))`,
  ].join('|'),
  'gu',
);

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
  '&amp;': 'and',
  '+': 'and',
  '/': 'or',
};
const ABBREVIATIONS = new Set([
  'vit',
  'org',
  'b',
  'l',
  's',
  'u',
  'st',
  'dr',
  'var',
  'oz',
  'lb',
  'lbs',
  'tsp',
  'tbsp',
]);
const LINE_BREAK_HYPHEN_PATTERN = /^[-‐\u00ad]\s+$/;
const RECIPE_LINE_PATTERN = /^[ \t]*[\d¼½¾⅓⅔⅛•*-]/;

/** Splits `text` into words, numbers and punctuation. `knownWords` decides which hyphens split a word. */
export function tokenizeLabel(text: string, knownWords?: ReadonlySet<string>): Token[] {
  const isLineBreakSeparator = hasOneItemPerLine(text);
  const tokens: Token[] = [];
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const [source, number, word] = match;
    const start = match.index;
    const end = start + source.length;
    const previous = tokens.at(-1);
    if (word !== undefined) {
      const joinedWord = previous && joinHyphenatedWord(text, previous, { text: word, start, end });
      if (joinedWord && knownWords?.has(joinedWord.text)) tokens[tokens.length - 1] = joinedWord;
      else tokens.push({ text: normalizeWord(word), start, end });
    } else if (number !== undefined) {
      tokens.push({ text: number.replace(/^no\W*|[a-f]$/gi, ''), start, end });
    } else if (source === '\n') {
      if (isLineBreakSeparator && !/-\r?$/.test(text.slice(Math.max(0, start - 2), start)))
        tokens.push({ text: ',', start, end });
    } else if (source !== '.' || !ABBREVIATIONS.has(previous?.text ?? '')) {
      tokens.push({ text: TEXT_BY_SYMBOL[source] ?? ',', start, end });
    }
  }
  return tokens;
}

/** Elsewhere a line break is only the place where the package wraps its text. */
function hasOneItemPerLine(text: string): boolean {
  if (!text.includes('\n')) return false;
  const lines = text.trim().split('\n');
  const recipeLineCount = lines.filter((line) => RECIPE_LINE_PATTERN.test(line)).length;
  return !text.includes(',') || recipeLineCount * 2 >= lines.length;
}

function joinHyphenatedWord(text: string, head: Token, tail: Token): Token | undefined {
  if (tail.start - head.end < 2 || !LINE_BREAK_HYPHEN_PATTERN.test(text.slice(head.end, tail.start))) {
    return undefined;
  }
  const word = text.slice(head.start, head.end) + tail.text;
  return { text: normalizeWord(word), start: head.start, end: tail.end };
}
