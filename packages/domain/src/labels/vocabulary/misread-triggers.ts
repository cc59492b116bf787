/**
 * Triggers inside unrecognized words: run together ("skimmilk"), or with look-alike characters
 * ("ge1atin"). Such a word raises a flag and stays unrecognized. Harmless words are never guessed.
 */
export const MISREAD_PATTERNS: { key: string; pattern: RegExp }[] = [
  { key: 'pork', pattern: /p[o0]rk|bac[o0]n|schwein/ },
  { key: 'beef', pattern: /be[e3]f/ },
  { key: 'gelatin', pattern: /ge[il1]at[il1]n(?!i[sz]|ou)|c[o0][il1]{2}agen/ },
  {
    key: 'dairy',
    pattern:
      /(?:m|rn)[il1]{2}k|milch|che[ec]se|ched+[ae]r|moz+arel|whey|casein|[il1]actose|y[o0]gh?urt|butter(?:fat|oil|$)/,
  },
];
