import type { PhraseList } from './types.ts';

/** Returns every phrase that has one entry of `heads` followed by one entry of `tails`. */
export function combineWords(heads: PhraseList, tails: PhraseList): PhraseList {
  const splitList = (phrases: PhraseList): string[] => phrases.split(',').map((phrase) => phrase.trim());
  return splitList(heads)
    .flatMap((head) => splitList(tails).map((tail) => `${head} ${tail}`))
    .join(',');
}
