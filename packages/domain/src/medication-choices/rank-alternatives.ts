import { orderBy } from 'es-toolkit';

import type { MedicationRecord } from '../medications/types.ts';
import type { Rating, SensitivityProfile } from '../rating/types.ts';
import { getBaseForm } from './filter-matches.ts';
import { rateDigest } from './ingredient-digest.ts';
import type { Alternative } from './summary.ts';

export type RatedAlternative = { summary: Alternative; rating: Rating };

export type AlternativeRanking = {
  /** False when every formulation has a finding, and `alternatives` are those with the fewest. */
  isTriggerFree: boolean;
  alternatives: RatedAlternative[];
};

export function rankAlternatives(
  record: MedicationRecord,
  candidates: Alternative[],
  profile: SensitivityProfile,
): AlternativeRanking {
  const rated = candidates.map((summary) => ({ summary, rating: rateDigest(summary.digest, profile) }));
  const hasOtherBaseForm = ({ summary }: RatedAlternative): boolean =>
    getBaseForm(summary.form) !== getBaseForm(record.form);
  const countLabelers = ({ summary }: RatedAlternative): number => summary.labelerCount;

  const triggerFree = rated.filter(({ rating }) => rating.bucket === 'safe');
  if (triggerFree.length > 0) {
    const alternatives = orderBy(
      triggerFree,
      [hasOtherBaseForm, ({ rating }) => rating.findings.length, countLabelers],
      ['asc', 'asc', 'desc'],
    );
    return { isTriggerFree: true, alternatives };
  }

  const alternatives = orderBy(
    rated,
    [
      ({ rating }) => rating.bucket === 'avoid',
      // An incomplete list has few findings only because it omits ingredients.
      ({ rating }) => rating.completeness !== 'complete',
      ({ rating }) => countConcerns(rating),
      ({ rating }) => !rating.isTraceOnly,
      hasOtherBaseForm,
      countLabelers,
    ],
    ['asc', 'asc', 'asc', 'asc', 'asc', 'desc'],
  );
  return { isTriggerFree: false, alternatives };
}

function countConcerns({ findings, unrecognizedNames }: Rating): number {
  return findings.filter(({ bucket }) => bucket !== 'safe').length + unrecognizedNames.length;
}
