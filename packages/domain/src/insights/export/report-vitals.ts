import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { setHours } from 'date-fns/setHours';
import { round } from 'es-toolkit';

import { getIntervalFraction, type TimeInterval } from '../../log/history.ts';
import { getValueAxis, splitAtGaps, type VitalAggregate } from '../../log/vitals.ts';
import { formatCount } from '../../text/format-count.ts';
import { type Markup, markup } from './markup.ts';
import type { ReportContent } from './types.ts';

/** In SVG user units. */
const CHART = { width: 530, height: 96 };
const PLOT = { left: 26, width: 486, top: 6, height: 66 };
const PLOT_BOTTOM = PLOT.top + PLOT.height;
const MAX_TICK_COUNT = 7;

type ChartSeries = { title: string; color: string; aggregates: VitalAggregate[] };

export function renderVitals(content: ReportContent, reactionTimes: number[]): Markup {
  const { vitals, colors } = content;
  if (!vitals) return markup`<h2>Daily vitals</h2><p>Not included.</p>`;
  const { heartRate, hrv } = vitals.aggregates;
  if (heartRate.length + hrv.length === 0)
    return markup`<h2>Daily vitals</h2><p>No readings in this period.</p>`;

  const seriesList = [
    { title: 'Heart rate, bpm', color: colors.heartRate, aggregates: heartRate },
    { title: `HRV (${vitals.hrvMethod}), ms`, color: colors.hrv, aggregates: hrv },
  ];
  return markup`<div class="unbroken"><h2>Daily vitals</h2>
    ${seriesList.map((series) => renderChart(series, content, reactionTimes))}
    <p class="caption">Daily averages from ${vitals.storeName}. A gap is a day without readings, and a triangle marks a reaction. SDNN and RMSSD are not comparable.</p>
  </div>`;
}

function renderChart(
  { title, color, aggregates }: ChartSeries,
  { interval, colors }: ReportContent,
  reactionTimes: number[],
): Markup {
  const heading = markup`<h3><span style="color: ${color}">${title}</span> <span class="caption">· ${formatCount(aggregates.length, 'day')} with readings</span></h3>`;
  if (aggregates.length === 0) return heading;

  const { min, max } = getValueAxis(aggregates);
  const getY = (value: number): number => round(PLOT_BOTTOM - ((value - min) / (max - min)) * PLOT.height, 1);
  const getPoint = ({ startTime, endTime, average }: VitalAggregate): string =>
    `${getX((startTime + endTime) / 2, interval)},${getY(average)}`;

  const gridLines = [min, (min + max) / 2, max].map(
    (value) => markup`<path d="M${PLOT.left},${getY(value)}h${PLOT.width}" stroke="${colors.border}"/>
      <text x="${PLOT.left - 5}" y="${getY(value) + 3}" text-anchor="end">${value}</text>`,
  );
  // With a round cap, the final zero-length line draws a single day as a dot.
  const linePath = splitAtGaps(aggregates).map((segment) => `M${segment.map(getPoint).join('L')}h0`);
  const markerPath = reactionTimes.map((time) => `M${getX(time, interval)},${PLOT_BOTTOM + 2}l3,6h-6z`);
  return markup`${heading}<svg viewBox="0 0 ${CHART.width} ${CHART.height}" role="img" aria-label="${title}">
    ${gridLines}${renderDateTicks(interval)}
    <path d="${linePath}" fill="none" stroke="${color}" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round"/>
    <path d="${markerPath}" fill="${colors.text}"/>
  </svg>`;
}

function renderDateTicks(interval: TimeInterval): Markup[] {
  const days = eachDayOfInterval({ start: interval.startTime, end: interval.endTime - 1 });
  const step = Math.ceil(days.length / MAX_TICK_COUNT);
  return days
    .filter((_day, index) => index % step === 0)
    .map((day) => {
      const x = getX(setHours(day, 12).getTime(), interval);
      return markup`<text x="${x}" y="${PLOT_BOTTOM + 19}" text-anchor="middle">${format(day, 'MMM d')}</text>`;
    });
}

function getX(time: number, interval: TimeInterval): number {
  return round(PLOT.left + getIntervalFraction(time, interval) * PLOT.width, 1);
}
