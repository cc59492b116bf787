import {
  buildDailyAggregate,
  buildExposure,
  buildMeal,
  buildReaction,
  buildReportContent,
  buildVitals,
  CURRENT_DATE,
} from '../../../test/insight-builders.ts';
import { getDayInterval } from '../../log/index.ts';
import { createExportRange, formatCsvTable, formatDayInterval, formatReportHtml } from '../index.ts';
import { formatCsv } from './format-csv.ts';

function getCsvLines(table, records, overrides) {
  return formatCsvTable(table, buildReportContent(records, overrides)).trim().split('\r\n');
}

function getReportText(records, overrides) {
  return formatReportHtml(buildReportContent(records, overrides))
    .replaceAll(/<[^>]+>/g, ' ')
    .replaceAll(/\s+/g, ' ');
}

function buildContentWithText(text) {
  const item = { name: text, restaurantName: text, bucketShown: 'unknown', ingredientKeys: [] };
  return buildReportContent(
    {
      meals: [buildMeal('2027-01-05T12:00', [], { items: [item], notes: text, symptomNote: text })],
      reactions: [buildReaction('2027-01-05T17:00', { notes: text })],
      exposures: [buildExposure('2027-01-05T13:00', { name: text, notes: text })],
    },
    { patient: { fullName: text, historyLines: [text], otherAllergies: text, medicationLines: [text] } },
  );
}

describe('range', () => {
  const getRange = (firstDay, lastDay) =>
    createExportRange(new Date(`${firstDay}T15:00`), new Date(`${lastDay}T09:00`), CURRENT_DATE);

  test.each([
    ['2027-01-05', '2027-01-05', 'Jan 5, 2027'],
    ['2026-10-30', '2026-11-02', 'Oct 30 – Nov 2, 2026'],
    ['2026-01-11', '2027-01-10', 'Jan 11, 2026 – Jan 10, 2027'],
  ])('%s to %s includes both days', (firstDay, lastDay, expected) => {
    expect(formatDayInterval(getRange(firstDay, lastDay).interval)).toBe(expected);
  });

  test.each([
    ['2026-01-10', '2027-01-10', 'firstDayError'],
    ['2027-01-06', '2027-01-05', 'lastDayError'],
    ['2027-01-06', '2027-01-11', 'lastDayError'],
  ])('%s to %s has a %s', (firstDay, lastDay, errorName) => {
    expect(getRange(firstDay, lastDay)).toHaveProperty(errorName);
  });
});

describe('CSV', () => {
  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '  =1+1', '\t=1', '\n=1', '＝1+1'])(
    '%j is not a formula',
    (text) => {
      expect(formatCsv([[text]])).toBe(`\uFEFF"'${text}"\r\n`);
    },
  );

  test('quotes, commas and line breaks stay in one cell', () => {
    expect(formatCsv([['Café "Olé",\n=2', 'next']])).toBe('\uFEFF"Café ""Olé"",\n=2","next"\r\n');
  });

  test.each([
    ['meals', 4],
    ['exposures', 2],
    ['symptoms', 1],
  ])('the %s table guards its %d cells of user text', (table, expectedCount) => {
    const csv = formatCsvTable(table, buildContentWithText('=1+1'));

    expect(csv.match(/.=1\+1/g)).toEqual(Array(expectedCount).fill("'=1+1"));
  });

  test('meals of the range are listed oldest first, in local time', () => {
    const meals = ['2027-01-06T23:30', '2026-12-11T23:59', '2026-12-12T00:00'].map((time) =>
      buildMeal(time, ['dairy']),
    );

    expect(getCsvLines('meals', { meals }).slice(1)).toEqual([
      '"2026-12-12","00:00",-5,"Soup","caution","Dairy",,"text",,',
      '"2027-01-06","23:30",-5,"Soup","caution","Dairy",,"text",,',
    ]);
  });

  test('a day without readings has empty cells', () => {
    const vitals = buildVitals({ heartRate: [buildDailyAggregate('2027-01-10T12:00', 70.26)] });

    const lines = getCsvLines('vitals', {}, { vitals, interval: getDayInterval(CURRENT_DATE, 2) });

    expect(lines.slice(1)).toEqual(['"2027-01-09",,,,,,', '"2027-01-10",70.3,60.3,80.3,,,']);
  });

  test('the HRV columns name their method', () => {
    expect(getCsvLines('vitals', {}, { vitals: buildVitals() })[0]).toContain('HRV RMSSD average (ms)');
  });
});

describe('report', () => {
  test('user text in any field creates no element', () => {
    const html = formatReportHtml(buildContentWithText('<marquee>"A" & B'));

    expect(html).not.toContain('<marquee');
    expect(html).toContain('&lt;marquee&gt;&quot;A&quot; &amp; B');
  });

  test('a reaction is followed by the meal before it', () => {
    const text = getReportText({
      meals: [buildMeal('2027-01-05T12:30', ['dairy'], { name: 'Tacos' })],
      reactions: [buildReaction('2027-01-05T17:00', { severity: 'mild' })],
    });

    expect(text).toContain('Tue, Jan 5, 2027 at 5:00 PM · mild hives. 4.5 h before Tacos (Dairy) caution');
  });

  test('the summary points to symptom notes, which are not reactions', () => {
    const meals = [buildMeal('2027-01-05T12:00', [], { symptomNote: 'Itchy' })];

    expect(getReportText({ meals })).toContain('Meals with a symptom note: 1');
  });

  test('the summary dates each tick bite', () => {
    const exposures = [buildExposure('2027-01-05T12:00', { kind: 'tick-bite' })];

    expect(getReportText({ exposures })).toContain('Tick bites: Jan 5, 2027');
  });

  test('an entry outside the range is left out', () => {
    expect(getReportText({ meals: [buildMeal('2026-12-01T12:00', [], { name: 'Tacos' })] })).not.toContain(
      'Tacos',
    );
  });

  test('an empty range says so and ends with the disclaimer', () => {
    expect(getReportText({})).toMatch(/Nothing was logged in this period.*Sample disclaimer/);
  });

  test('missing allergies read as not recorded', () => {
    expect(getReportText({})).toContain('Other allergies Not recorded');
  });

  test('the vitals line breaks at a day without readings', () => {
    const hrv = [4, 5, 7].map((day) => buildDailyAggregate(`2027-01-0${day}T12:00`, 45));

    const html = formatReportHtml(buildReportContent({}, { vitals: buildVitals({ hrv }) }));

    expect(html).toMatch(/d="M[\d.,]+L[\d.,]+h0M[\d.,]+h0" fill="none" stroke="hrv"/);
  });
});
