import { formatCount, type LogEntry, type Meal, type Reaction } from '@alpha-gal/domain';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { millisecondsInHour } from 'date-fns/constants';
import { compact, lowerFirst } from 'es-toolkit';
import type { Href } from 'expo-router';

import {
  COFACTOR_LABELS,
  EXPOSURE_LABELS,
  METHOD_LABELS,
  SEVERITY_LABELS,
  SYMPTOM_LABELS,
} from './labels.ts';

type EntryDescription = { title: string; details: string[]; href: Href };

export function describeEntry({ kind, record }: LogEntry): EntryDescription {
  const params = { id: record.id };
  switch (kind) {
    case 'meal':
      return {
        title: getMealTitle(record),
        details: [record.items[0]?.restaurantName ?? METHOD_LABELS[record.method]],
        href: { pathname: '/log/meal', params },
      };
    case 'reaction':
      return {
        title: getReactionTitle(record),
        details: compact([
          record.severity && SEVERITY_LABELS[record.severity],
          record.symptoms.length === 0 && 'Add symptoms',
          ...record.cofactors.map((cofactor) => COFACTOR_LABELS[cofactor]),
        ]),
        href: { pathname: '/log/reactions/[id]', params },
      };
    case 'exposure':
      return {
        title: record.name.trim() || EXPOSURE_LABELS[record.kind],
        details: [record.name.trim() ? EXPOSURE_LABELS[record.kind] : 'Exposure'],
        href: { pathname: '/log/exposure', params },
      };
  }
}

function getMealTitle({ items }: Meal): string {
  return items.map(({ name }) => name).join(', ');
}

export function getReactionTitle({ symptoms, treatments }: Reaction): string {
  if (symptoms.length === 0) return treatments.includes('epinephrine') ? 'Epinephrine given' : 'Reaction';
  return joinLabels(symptoms.map((symptom) => SYMPTOM_LABELS[symptom]));
}

/** "3 meals". */
export function formatEntryCount(entries: LogEntry[], kind: LogEntry['kind']): string {
  return formatCount(entries.filter((entry) => entry.kind === kind).length, kind);
}

/** "Hives" and "Nausea" give "Hives, nausea". */
export function joinLabels(labels: string[]): string {
  return labels.map((label, index) => (index === 0 ? label : lowerFirst(label))).join(', ');
}

/** "45 min earlier", "6 h earlier" or "5 h 55 min earlier". No line breaks before a unit. */
export function formatDelay(delayMs: number): string {
  const totalMinutes = millisecondsToMinutes(delayMs);
  if (totalMinutes === 0) return 'just before';
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return compact([hours && `${hours}\u00a0h`, minutes && `${minutes}\u00a0min`, 'earlier']).join(' ');
}

/** To the nearest hour, once the delay is that long. */
export function formatRoundedDelay(delayMs: number): string {
  const hours = delayMs / millisecondsInHour;
  return formatDelay(hours < 1 ? delayMs : Math.round(hours) * millisecondsInHour);
}
