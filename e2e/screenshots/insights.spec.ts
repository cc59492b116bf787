import { subDays } from 'date-fns/subDays';
import { range } from 'es-toolkit';

import { storeMeal } from '../../dev/fakes/stored-log.ts';
import { pressButton, test, waitForText } from '../support/fixtures.ts';
import { SAMPLE_DATE, storePremium } from '../support/sample-log.ts';
import { answerCalibration, openAppWithYear, shareReport } from '../support/sample-year.ts';
import { defineScreenshot } from '../support/screenshot.ts';

const NO_SYMPTOMS_ANSWERS = [...Array(4).fill(/No symptoms/), /^No$/];

const withEmptyLog = { prepareStorage: storePremium, configureServices: undefined };
const withoutReactions = {
  level: 4,
  prepareStorage(storage) {
    storePremium(storage);
    for (const daysAgo of range(1, 9))
      storeMeal(storage, subDays(SAMPLE_DATE, daysAgo), { ingredientKeys: ['dairy'] });
  },
};

for (const name of ['trends', 'calibration', 'export']) {
  defineScreenshot(`insights-${name}-locked`, async (page) => {
    await openAppWithYear(page, `/${name}`, { prepareStorage: undefined });
    await waitForText(page, 'Unlock with Premium');
  });
}

defineScreenshot(
  'insights-trends',
  async (page) => {
    await openAppWithYear(page, '/trends');
    await waitForText(page, 'Counts, not causes');
  },
  { height: 2400 },
);

defineScreenshot('insights-trends-year', async (page) => {
  await openAppWithYear(page, '/trends');
  await pressButton(page, 'Year', 'tab');
});

defineScreenshot(
  'insights-trends-small-sample',
  async (page) => {
    await openAppWithYear(page, '/trends', withoutReactions);
    await pressButton(page, '30 days', 'tab');
  },
  { height: 1400 },
);

defineScreenshot('insights-trends-empty', async (page) => {
  await openAppWithYear(page, '/trends', withEmptyLog);
  await waitForText(page, 'Nothing to count yet');
});

defineScreenshot('insights-trends-entries', async (page) => {
  await openAppWithYear(page, '/trends');
  await pressButton(page, /Carrageenan/);
  await waitForText(page, 'Almond milk shake');
});

defineScreenshot('insights-calibration-question', async (page) => {
  await openAppWithYear(page, '/calibration');
  await answerCalibration(page, []);
  await pressButton(page, /stay away/, 'radio');
});

defineScreenshot('insights-calibration-stricter', async (page) => {
  await openAppWithYear(page, '/calibration');
  await answerCalibration(page, [/had symptoms/, ...NO_SYMPTOMS_ANSWERS.slice(1)]);
});

defineScreenshot(
  'insights-calibration-lowering',
  async (page) => {
    await openAppWithYear(page, '/calibration', withoutReactions);
    await answerCalibration(page, NO_SYMPTOMS_ANSWERS);
  },
  { height: 1100 },
);

defineScreenshot('insights-calibration-unchanged', async (page) => {
  await openAppWithYear(page, '/calibration', { level: 3 });
  await answerCalibration(page, NO_SYMPTOMS_ANSWERS);
});

defineScreenshot('insights-export', async (page) => {
  await openAppWithYear(page, '/export');
  await waitForText(page, 'Daily vitals');
});

defineScreenshot('insights-export-empty', async (page) => {
  await openAppWithYear(page, '/export', withEmptyLog);
  await pressButton(page, 'Custom', 'tab');
});

defineScreenshot('insights-export-invalid-range', async (page) => {
  await openAppWithYear(page, '/export');
  await pressButton(page, 'Custom', 'tab');
  await page.getByLabel('Last day').fill('Jan 8, 2026');
  await page.getByLabel('Last day').blur();
  await waitForText(page, 'can’t be before the first');
});

for (const [name, rangeLabel, options] of [
  ['empty', '30 days', withEmptyLog],
  ['month', '30 days'],
  ['year', 'Year'],
]) {
  test(`insights-report-${name}`, async ({ page }) => {
    await openAppWithYear(page, '/export', options);
    await pressButton(page, rangeLabel, 'tab');
    await page.setContent(await shareReport(page));
    await page.pdf({ path: `screenshots/insights-report-${name}.pdf`, format: 'Letter' });
  });
}
