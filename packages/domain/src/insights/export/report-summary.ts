import { format } from 'date-fns/format';
import { countBy } from 'es-toolkit';

import { groupEntriesByDay } from '../../log/entries.ts';
import { LOOKBACK_HOURS } from '../../log/preceding-entries.ts';
import { SYMPTOMS } from '../../log/types.ts';
import { countReactionOutcomes, type MealOutcome } from '../outcomes.ts';
import { MIN_SAMPLE_SIZE, type Trends } from '../trends.ts';
import { LIST_SEPARATOR } from './describe-records.ts';
import { type Markup, markup } from './markup.ts';
import type { ExportLabels } from './types.ts';

type CountRow = { label: string; value: string | number };

export function renderSummary(trends: Trends, labels: ExportLabels): Markup {
  const { entries, reactions } = trends;
  if (entries.length === 0) return markup`<h2>Summary</h2><p>Nothing was logged in this period.</p>`;

  const records = reactions.map(({ entry }) => entry.record);
  const totals = [
    { label: 'Reactions', value: records.length },
    { label: 'Rated severe', value: records.filter(({ severity }) => severity === 'severe').length },
    {
      label: 'With epinephrine',
      value: records.filter(({ treatments }) => treatments.includes('epinephrine')).length,
    },
    { label: 'Meals logged', value: entries.filter(({ kind }) => kind === 'meal').length },
    { label: 'Days with entries', value: groupEntriesByDay(entries).length },
  ];
  const symptomCounts = countBy(
    records.flatMap(({ symptoms }) => symptoms),
    (symptom) => symptom,
  );
  const symptomTexts = SYMPTOMS.filter((symptom) => symptom in symptomCounts)
    .sort((left, right) => symptomCounts[right] - symptomCounts[left])
    .map((symptom) => `${labels.symptoms[symptom]} (${symptomCounts[symptom]})`);
  const cofactorTexts = (trends.cofactors ?? []).map(
    (count) => `${labels.cofactors[count.cofactor]} (${count.reactions.length})`,
  );
  const symptomNoteCount = entries.filter(
    ({ kind, record }) => kind === 'meal' && record.symptomNote?.trim(),
  ).length;
  const tickBiteDays = entries
    .filter(({ kind, record }) => kind === 'exposure' && record.kind === 'tick-bite')
    .map(({ time }) => format(time, 'PP'));
  return markup`<h2>Summary</h2>
    <div class="columns totals">${totals.map(({ label, value }) => markup`<div><b>${value.toLocaleString('en-US')}</b>${label}</div>`)}</div>
    ${symptomTexts.length > 0 && markup`<p><b>Symptoms:</b> ${symptomTexts.join(LIST_SEPARATOR)}</p>`}
    ${cofactorTexts.length > 0 && markup`<p><b>Cofactors:</b> ${cofactorTexts.join(LIST_SEPARATOR)}</p>`}
    ${tickBiteDays.length > 0 && markup`<p><b>Tick bites:</b> ${tickBiteDays.join(LIST_SEPARATOR)}</p>`}
    ${symptomNoteCount > 0 && markup`<p><b>Meals with a symptom note:</b> ${symptomNoteCount}, in the full log and not counted as reactions</p>`}
    ${records.length > 0 && renderCounts(trends)}`;
}

function renderCounts({ ingredients, uncountedIngredients, outcomes, delays }: Trends): Markup {
  const createOutcomeRow = (label: string, mealOutcomes: MealOutcome[]): CountRow => ({
    label,
    value: `${countReactionOutcomes(mealOutcomes)} of ${mealOutcomes.length}`,
  });
  const ingredientRows = [
    ...ingredients.map((count) => createOutcomeRow(count.ingredient.name, count.outcomes)),
    createOutcomeRow('All meals', outcomes),
  ];
  const delayRows = delays?.map(({ label, reactions }) => ({ label, value: reactions.length }));
  const uncountedNames = uncountedIngredients.map(({ name }) => name).join(LIST_SEPARATOR);
  return markup`<div class="columns">
      ${outcomes.length >= MIN_SAMPLE_SIZE && renderCountTable(`Meals followed by a reaction within ${LOOKBACK_HOURS} hours`, ingredientRows)}
      ${delayRows ? renderCountTable('Reactions by time since the last meal', delayRows) : markup`<div></div>`}
    </div>
    <p class="caption">Counts need at least ${MIN_SAMPLE_SIZE} meals or reactions. They show timing, not cause: one reaction counts for every meal and ingredient before it. ${uncountedNames && `In too few meals to count: ${uncountedNames}.`}</p>`;
}

function renderCountTable(title: string, rows: CountRow[]): Markup {
  return markup`<div><h3>${title}</h3><table class="counts">${rows.map(
    ({ label, value }) => markup`<tr><td>${label}</td><td class="nowrap">${value}</td></tr>`,
  )}</table></div>`;
}
