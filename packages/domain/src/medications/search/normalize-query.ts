import { uniq } from 'es-toolkit';

import { splitWords } from '../../text/split-words.ts';
import type { MedicationRecord } from '../types.ts';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
const MAX_WORD_COUNT = 8;

const CONNECTOR_WORDS = new Set(['and', 'with', 'for', 'of', 'the']);
const UNIT_WORDS = new Set(['mg', 'mcg', 'ug', 'µg', 'μg', 'g', 'ml', 'iu', 'unit', 'units', 'meq']);
const WORD_BY_ABBREVIATION = new Map([
  ['hcl', 'hydrochloride'],
  ['hbr', 'hydrobromide'],
  ['hctz', 'hydrochlorothiazide'],
]);

/** Names as people type them, with the words that labels use. */
const LABEL_WORDS_BY_PATTERN: [pattern: RegExp, labelWords: string][] = [
  [/\bepi[ -]+pe/gi, 'epipe'],
  [/\b(ny|day|zzz)[ -]+quil/gi, '$1quil'],
  [/\bz[ -]?pac?k\b/gi, 'azithromycin'],
  [/\bparacetamol\b/gi, 'acetaminophen'],
  [/\bbaby aspirin\b/gi, 'aspirin 81'],
];

export type MedicationQuery =
  | { kind: 'ndc'; ndcPrefixes: string[] }
  | { kind: 'text'; searchName: string; words: string[]; numbers: string[] };

export function normalizeQuery(term: string): MedicationQuery {
  const ndcPrefixes = parseNdcPrefixes(term);
  if (ndcPrefixes) return { kind: 'ndc', ndcPrefixes };

  const labelTerm = LABEL_WORDS_BY_PATTERN.reduce(
    (text, [pattern, words]) => text.replace(pattern, words),
    term,
  );
  const tokens = getSearchTokens(labelTerm);
  return {
    kind: 'text',
    searchName: tokens.join(' '),
    words: uniq(tokens.filter((token) => !isNumberToken(token))).slice(0, MAX_WORD_COUNT),
    numbers: uniq(tokens.filter(isNumberToken)),
  };
}

/** Tokenizes queries and indexed names alike, so that the two always agree. */
export function getSearchTokens(text: string): string[] {
  const plainText = text.replaceAll(/(?<=\d),(?=\d{3}\b)/g, '').replaceAll(/(?<![\p{L}\d])\.(?=\d)/gu, '0.');
  return splitWords(plainText)
    .filter((word) => !CONNECTOR_WORDS.has(word) && !UNIT_WORDS.has(word))
    .map((word) =>
      isNumberToken(word) ? String(Number(word)) : toSingular(WORD_BY_ABBREVIATION.get(word) ?? word),
    );
}

export function isNumberToken(token: string): boolean {
  return /^\d/.test(token);
}

function toSingular(word: string): string {
  return word.length > 4 ? word.replace(/(?<![su])s$/, '') : word;
}

/** Returns the 11-digit billing form (5-4-2) of a hyphenated NDC, or of its leading segments. */
export function padNdc(ndc: string): string {
  const [labelerCode = '', productCode, packageCode] = ndc.split('-');
  return (
    labelerCode.padStart(5, '0') +
    (productCode?.padStart(4, '0') ?? '') +
    (packageCode?.padStart(2, '0') ?? '')
  );
}

export function hasNdcPrefix({ packageNdcs }: MedicationRecord, ndcPrefixes: string[]): boolean {
  return packageNdcs.some((ndc) => {
    const paddedNdc = padNdc(ndc);
    return ndcPrefixes.some((prefix) => paddedNdc.startsWith(prefix));
  });
}

/** Returns each padded NDC prefix that `term` can stand for, or null when it is not an NDC. */
export function parseNdcPrefixes(term: string): string[] | null {
  const code = term
    .trim()
    .replace(/^ndc\W*/i, '')
    .replaceAll(/[\s‐-―-]+/g, '-')
    .replace(/-$/, '');
  if (/^\d{4,5}-\d{3,4}(-\d{1,2})?$/.test(code)) return [padNdc(code)];
  if (/^\d{11}$/.test(code)) return [code];
  if (!/^\d{8,10}$/.test(code)) return null;

  // Without hyphens, the layout can be 4-4-2, 5-3-2 or 5-4-1.
  const withLeadingZeroAt = (index: number): string => `${code.slice(0, index)}0${code.slice(index)}`;
  return uniq([withLeadingZeroAt(0), withLeadingZeroAt(5), code.length === 10 ? withLeadingZeroAt(9) : code]);
}
