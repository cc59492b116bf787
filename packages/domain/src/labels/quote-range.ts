import type { TextRange } from '../ingredients/types.ts';

export type Quote = { name: string; range: TextRange };

export function quoteRange(text: string, { start, end }: TextRange): Quote {
  return { name: text.slice(start, end), range: { start, end } };
}
