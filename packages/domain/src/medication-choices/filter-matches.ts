import { groupBy, orderBy, upperFirst } from 'es-toolkit';

import { formatStrength } from '../medications/display-names.ts';
import { normalizeStrength } from './normalize-strength.ts';
import type { MedicationSummary, Rated } from './summary.ts';

/** Each field holds the `value` of a `FilterOption`; an absent field admits every product. */
export type MedicationFilter = { verdict?: string; form?: string; strength?: string };
export type FilterField = keyof MedicationFilter;
export type FilterOption = { value: string; label: string; matchCount: number };

type Match = Rated<MedicationSummary>;

const VALUE_GETTERS: Record<FilterField, (match: Match) => string | undefined> = {
  verdict: ({ rating }) => rating?.bucket,
  form: ({ summary }) => getBaseForm(summary.form),
  strength: ({ summary }) =>
    summary.strength
      ?.split(';')
      .map((strength) => normalizeStrength(strength, false))
      .join(';'),
};

export function filterMatches<Item extends Match>(matches: Item[], filter: MedicationFilter): Item[] {
  const fields = (Object.keys(filter) as FilterField[]).filter((field) => filter[field] !== undefined);
  return matches.filter((match) =>
    fields.every(
      (field) =>
        VALUE_GETTERS[field](match) === filter[field] ||
        // A verdict filter must never hide epinephrine.
        (field === 'verdict' && match.summary.isEmergency),
    ),
  );
}

/** Lists the values of `field` among the matches that pass the other filters, the most common first. */
export function listFilterOptions(
  matches: Match[],
  filter: MedicationFilter,
  field: FilterField,
): FilterOption[] {
  const groups = groupBy(
    filterMatches(matches, { ...filter, [field]: undefined }),
    (match) => VALUE_GETTERS[field](match) ?? '',
  );
  const options = Object.entries(groups)
    .filter(([value]) => value !== '')
    .map(([value, group]) => ({
      value,
      label: field === 'strength' ? formatStrength(group[0]?.summary.strength ?? value) : value,
      matchCount: group.length,
    }));
  return orderBy(options, ['matchCount'], ['desc']);
}

/** "TABLET, FILM COATED" gives "Tablet". */
export function getBaseForm(form: string | null): string | undefined {
  const baseForm = form?.toLowerCase().replace(/^for /, '').split(/[,/]/)[0]?.trim();
  return baseForm ? upperFirst(baseForm) : undefined;
}
