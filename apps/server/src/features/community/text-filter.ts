import { DEFAULT_DISPLAY_NAME } from '@alpha-gal/api';
import { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

import { ApiError } from '../../http/api-error.ts';

/** Patients need these for symptoms and medications, or they match foods and names, as in cumin and rapeseed. */
const ALLOWED_WORDS = new Set(
  'anal anus ass cock cum dick hooker penis prick rape semen sex testicle tit vagina'.split(' '),
);
const ALLOWED_PHRASES = ['shiitake', 'shitake', 'chinkiang', 'fukujinzuke', 'retardant', 'pussy willow'];

const { blacklistedTerms, whitelistedTerms = [] } = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => ALLOWED_WORDS.has(metadata?.originalWord ?? ''))
  .build();

const matcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...ALLOWED_PHRASES],
});

export function checkTexts(texts: string[]): void {
  if (texts.some((text) => matcher.hasMatch(text)))
    throw new ApiError(422, 'objectionable_text', 'The text contains a word that the filter refuses');
}

/** The name that other members see. */
export function filterDisplayName(displayName: string): string {
  return matcher.hasMatch(displayName) ? DEFAULT_DISPLAY_NAME : displayName;
}
