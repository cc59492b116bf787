import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { millisecondsInHour } from 'date-fns/constants';
import { compact, uniq } from 'es-toolkit';

import { groupEntriesByDay, type LogEntry } from '../../log/entries.ts';
import { getMealBucket } from '../../log/meals.ts';
import { LOOKBACK_HOURS } from '../../log/preceding-entries.ts';
import type { Meal, Reaction } from '../../log/types.ts';
import type { ReactionContext } from '../outcomes.ts';
import { describeReactionFields, formatTriggerNames } from './describe-records.ts';
import { type Markup, markup } from './markup.ts';
import type { ExportLabels } from './types.ts';

export function renderReactions(reactions: ReactionContext[], labels: ExportLabels): Markup {
  if (reactions.length === 0) return markup`<h2>Reactions</h2><p>No reaction was logged in this period.</p>`;
  return markup`<h2>Reactions, with the ${LOOKBACK_HOURS} hours before each</h2>${renderLegend()}${reactions.map(
    (reaction) => renderReaction(reaction, labels),
  )}`;
}

function renderReaction({ entry, precedingEntries }: ReactionContext, labels: ExportLabels): Markup {
  const { symptoms, severity, treatments, doseTimes, cofactors } = describeReactionFields(
    entry.record,
    labels,
  );
  const details = compact([
    treatments && `Treatment: ${treatments}.`,
    doseTimes && `Epinephrine given at ${doseTimes}.`,
    cofactors && `Cofactors: ${cofactors}.`,
  ]);
  const rows = precedingEntries.map((preceding) => {
    const delayHours = ((entry.time - preceding.time) / millisecondsInHour).toFixed(1);
    return markup`<tr><td class="secondary">${delayHours} h before</td>${renderEntryCells(preceding, labels)}</tr>`;
  });
  return markup`<div class="reaction unbroken">
    <h3>${format(entry.time, "EEE, PP 'at' p")} · ${severity || 'Severity not recorded'}</h3>
    <p>${symptoms || 'Symptoms not recorded'}. ${details.join(' ')}${renderNote('Note', entry.record.notes)}</p>
    ${rows.length > 0 ? markup`<table>${rows}</table>` : markup`<p class="caption">No meal or exposure was logged before it.</p>`}
  </div>`;
}

export function renderFullLog(entries: LogEntry[], labels: ExportLabels): Markup | false {
  if (entries.length === 0) return false;
  const rows = groupEntriesByDay(entries).flatMap((day) =>
    day.entries.map(
      (entry, index) => markup`<tr class="${index === 0 && 'first'}">
        <td class="nowrap">${index === 0 && format(day.startTime, 'EEE, PP')}</td>
        <td class="nowrap secondary">${lightFormat(entry.time, 'h:mm a')}</td>${renderEntryCells(entry, labels)}</tr>`,
    ),
  );
  return markup`<h2>Full log, newest first</h2>${renderLegend()}<table class="log">
    <thead><tr><th>Date</th><th>Time</th><th>Entry</th><th>Rating</th></tr></thead>
    <tbody>${rows}</tbody></table>`;
}

function renderLegend(): Markup {
  return markup`<p class="caption legend">Ingredients in parentheses may come from mammals. Ratings are at the patient’s own level, so a Safe meal can contain them.</p>`;
}

/** The description cell and the rating cell. */
function renderEntryCells({ kind, record }: LogEntry, labels: ExportLabels): Markup {
  switch (kind) {
    case 'meal':
      return renderMealCells(record, labels);
    case 'reaction':
      return markup`<td colspan="2">${renderReactionLine(record, labels)}</td>`;
    case 'exposure': {
      const title = compact([labels.exposures[record.kind], record.name.trim()]).join(': ');
      return markup`<td colspan="2">${title}${renderNote('Note', record.notes)}</td>`;
    }
  }
}

function renderMealCells(meal: Meal, labels: ExportLabels): Markup {
  const bucket = getMealBucket(meal);
  const itemNames = meal.items.map(({ name }) => name).join(', ');
  const restaurantNames = uniq(compact(meal.items.map(({ restaurantName }) => restaurantName))).join(', ');
  const triggerNames = formatTriggerNames(meal);
  return markup`<td>${itemNames}${restaurantNames && ` at ${restaurantNames}`}
    ${triggerNames && markup`<span class="secondary">(${triggerNames})</span>`}
    ${renderNote('Note', meal.notes)}${renderNote('Symptoms', meal.symptomNote ?? '')}</td>
    <td class="nowrap ${bucket}">${labels.buckets[bucket]}</td>`;
}

function renderReactionLine(reaction: Reaction, labels: ExportLabels): Markup {
  const { symptoms, severity } = describeReactionFields(reaction, labels);
  return markup`<b>Reaction${severity && ` (${severity.toLowerCase()})`}${symptoms && `: ${symptoms}`}</b>`;
}

function renderNote(label: string, text: string): Markup | false {
  return text.trim() !== '' && markup`<br><span class="note">${label}: ${text.trim()}</span>`;
}
