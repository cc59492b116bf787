import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { compact } from 'es-toolkit';

import { formatCount } from '../../text/format-count.ts';
import { createTrends } from '../trends.ts';
import { formatDayInterval } from './export-range.ts';
import { markup } from './markup.ts';
import { renderFullLog, renderReactions } from './report-entries.ts';
import { renderPatient } from './report-patient.ts';
import { renderStyleSheet } from './report-style.ts';
import { renderSummary } from './report-summary.ts';
import { renderVitals } from './report-vitals.ts';
import type { ReportContent } from './types.ts';

const TITLE = 'Alpha-gal reaction and meal report';

/** A whole HTML document for printing. It loads no resource and runs no script. */
export function formatReportHtml(content: ReportContent): string {
  const { records, interval, currentDate, patient, labels, colors } = content;
  const trends = createTrends(records, interval, currentDate);
  const dayCount = differenceInCalendarDays(interval.endTime, interval.startTime);
  const subtitle = compact([
    patient.fullName.trim(),
    formatDayInterval(interval),
    formatCount(dayCount, 'day'),
  ]);
  const reactionTimes = trends.reactions.map(({ entry }) => entry.time);

  return markup`<!doctype html><html lang="en">
    <head><meta charset="utf-8"><title>${TITLE}</title>${renderStyleSheet(colors)}</head>
    <body>
      <h1>${TITLE}</h1>
      <p class="lead">${subtitle.join(' · ')}</p>
      <p class="caption">Logged by the patient in Alpha-Gal Safety, and not reviewed by a clinician. Created ${format(currentDate, 'PP')}.</p>
      ${renderSummary(trends, labels)}
      ${renderPatient(patient)}
      ${renderReactions(trends.reactions, labels)}
      ${renderVitals(content, reactionTimes)}
      ${renderFullLog(trends.entries, labels)}
      <footer>
        <p><b>${labels.disclaimer}</b></p>
        <p class="caption">The log may be incomplete. A rating is the one that the app showed when the meal was logged, at the patient’s own sensitivity level; Unknown means that not every ingredient was known. Times are in the time zone of the phone that created this report.</p>
      </footer>
    </body></html>`.html;
}
