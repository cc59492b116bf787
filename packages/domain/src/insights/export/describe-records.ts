import { format } from 'date-fns/format';

import type { Meal, Reaction } from '../../log/types.ts';
import { getTriggers } from '../outcomes.ts';
import type { ExportLabels } from './types.ts';

/** Some labels contain commas. */
export const LIST_SEPARATOR = '; ';

/** A field that the user left out is an empty string. */
type ReactionTexts = Record<'symptoms' | 'severity' | 'treatments' | 'doseTimes' | 'cofactors', string>;

export function describeReactionFields(reaction: Reaction, labels: ExportLabels): ReactionTexts {
  return {
    symptoms: reaction.symptoms.map((key) => labels.symptoms[key]).join(LIST_SEPARATOR),
    severity: reaction.severity ? labels.severities[reaction.severity] : '',
    treatments: reaction.treatments.map((key) => labels.treatments[key]).join(LIST_SEPARATOR),
    doseTimes: reaction.doseTimes.map((time) => format(time, 'p')).join(LIST_SEPARATOR),
    cofactors: reaction.cofactors.map((key) => labels.cofactors[key]).join(LIST_SEPARATOR),
  };
}

export function formatTriggerNames(meal: Pick<Meal, 'items'>): string {
  return getTriggers(meal)
    .map(({ name }) => name)
    .join(LIST_SEPARATOR);
}
