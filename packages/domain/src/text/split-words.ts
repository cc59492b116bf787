import { deburr } from 'es-toolkit';

/** Splits `text` into lowercase, unaccented words and numbers. "B12" gives "b" and "12". */
export function splitWords(text: string): string[] {
  return (
    deburr(text)
      .toLowerCase()
      .replaceAll(/['’]/g, '')
      .match(/\p{L}+|\d+(?:\.\d+)?/gu) ?? []
  );
}
