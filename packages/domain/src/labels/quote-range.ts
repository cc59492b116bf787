import type { TextRange } from '../ingredients/types.ts';

export function quoteRange(text: string, { start, end }: TextRange): { name: string; range: TextRange } {
  return { name: text.slice(start, end), range: { start, end } };
}
