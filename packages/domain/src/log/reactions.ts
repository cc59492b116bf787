import { millisecondsInHour } from 'date-fns/constants';
import { maxBy, union } from 'es-toolkit';

import type { Reaction, Symptom } from './types.ts';

/** A dose this soon after a reaction's onset or previous dose belongs to that reaction. */
const SAME_REACTION_HOURS = 4;

export type BodySystem = 'skin' | 'digestive' | 'respiratory' | 'circulatory';

/** A severe symptom is one for which the emergency screen says to use epinephrine. */
export const SYMPTOM_CLASSES: Record<Symptom, { bodySystem: BodySystem; isSevere: boolean }> = {
  hives: { bodySystem: 'skin', isSevere: false },
  itching: { bodySystem: 'skin', isSevere: false },
  flushing: { bodySystem: 'skin', isSevere: false },
  'face-swelling': { bodySystem: 'skin', isSevere: false },
  'widespread-hives': { bodySystem: 'skin', isSevere: true },
  'stomach-pain': { bodySystem: 'digestive', isSevere: false },
  nausea: { bodySystem: 'digestive', isSevere: false },
  vomiting: { bodySystem: 'digestive', isSevere: false },
  diarrhea: { bodySystem: 'digestive', isSevere: false },
  'severe-stomach-pain': { bodySystem: 'digestive', isSevere: true },
  'repeated-vomiting': { bodySystem: 'digestive', isSevere: true },
  'runny-nose': { bodySystem: 'respiratory', isSevere: false },
  'trouble-breathing': { bodySystem: 'respiratory', isSevere: true },
  'throat-tightness': { bodySystem: 'respiratory', isSevere: true },
  'tongue-swelling': { bodySystem: 'respiratory', isSevere: true },
  faintness: { bodySystem: 'circulatory', isSevere: true },
  confusion: { bodySystem: 'circulatory', isSevere: true },
};

/** True for a severe symptom, symptoms in two body systems, or a reaction that the user calls severe. */
export function isPossibleAnaphylaxis({
  symptoms,
  severity,
}: Pick<Reaction, 'symptoms' | 'severity'>): boolean {
  const classes = symptoms.map((symptom) => SYMPTOM_CLASSES[symptom]);
  const bodySystemCount = new Set(classes.map(({ bodySystem }) => bodySystem)).size;
  return severity === 'severe' || bodySystemCount >= 2 || classes.some(({ isSevere }) => isSevere);
}

export function isSevereReaction(reaction: Reaction): boolean {
  return isPossibleAnaphylaxis(reaction) || reaction.treatments.includes('epinephrine');
}

export function createReaction(id: string, onsetDate: Date): Reaction {
  return {
    id,
    onsetAt: onsetDate.toISOString(),
    symptoms: [],
    severity: null,
    treatments: [],
    doseTimes: [],
    cofactors: [],
    notes: '',
  };
}

export function findOngoingReaction(reactions: Reaction[], currentDate: Date): Reaction | undefined {
  const getLastEventTime = ({ onsetAt, doseTimes }: Reaction): number =>
    Date.parse(doseTimes.at(-1) ?? onsetAt);
  const earliestTime = currentDate.getTime() - SAME_REACTION_HOURS * millisecondsInHour;
  return maxBy(
    reactions.filter((reaction) => getLastEventTime(reaction) >= earliestTime),
    getLastEventTime,
  );
}

export function addEpinephrineDose(reaction: Reaction, doseDate: Date): Reaction {
  return {
    ...reaction,
    treatments: union(reaction.treatments, ['epinephrine']),
    doseTimes: [...reaction.doseTimes, doseDate.toISOString()],
  };
}
