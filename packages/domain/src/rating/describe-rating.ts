import { uniq } from 'es-toolkit';

import { isTrigger } from '../ingredients/reference.ts';
import { formatCount } from '../text/format-count.ts';
import type { Rating } from './types.ts';

/** Returns the sentences that accompany a verdict, on screen and in anything shared. */
export function describeRating(rating: Rating): string[] {
  const sentences: string[] = [];
  const triggerNames = uniq(
    rating.findings.filter(({ ingredient }) => isTrigger(ingredient)).map(({ name }) => name.toLowerCase()),
  );

  if (rating.bucket === 'safe' && triggerNames.length > 0) {
    sentences.push(`At your level. ${formatCount(triggerNames.length, 'ingredient')} may come from mammals.`);
  }
  // An unknown part of the list could hold more than traces.
  if (rating.isTraceOnly && rating.completeness === 'complete' && rating.unrecognizedNames.length === 0) {
    sentences.push('Trace ingredients only.');
  }
  if (rating.completeness === 'partial') sentences.push('The ingredient list is incomplete.');
  if (rating.completeness === 'none') sentences.push('No ingredient list is available.');
  if (rating.unrecognizedNames.length > 0) {
    sentences.push(`We don’t recognize ${formatCount(rating.unrecognizedNames.length, 'ingredient')}.`);
  }
  return sentences;
}
