import { expect } from '@playwright/test';

import { openApp, pressButton, test, waitForText } from '../support/fixtures.ts';
import { openAppWithLog, scrubChart } from '../support/sample-log.ts';

test('a typed meal survives a reload, and a reaction looks back at it', async ({ page }) => {
  await openAppWithLog(page, '/', { prepareStorage: undefined });
  await pressButton(page, 'Log a meal');
  await page.getByLabel('What did you eat?').fill('bacon and toast');
  await pressButton(page, 'Save');
  await waitForText(page, 'Meal saved');
  await page.reload();

  await pressButton(page, 'See log', 'link');
  await pressButton(page, 'Add to your log');
  await pressButton(page, /A reaction/);
  await pressButton(page, 'Itching', 'checkbox');
  await pressButton(page, 'Save');

  await waitForText(page, 'The 12 hours before');
  await expect(page.getByRole('button', { name: /^Bacon, Toast/ })).toBeVisible();
});

test('the cursor reads both vitals and names the meal under it', async ({ page }) => {
  await openAppWithLog(page, '/log');

  await scrubChart(page, 0.525);

  await waitForText(page, '12:35 PM · Chicken tacos');
  await expect(page.getByText(/\d+ (bpm|ms) average/)).toHaveCount(2);
});

test('a confirmation leaves at the next touch, so that it covers no emergency warning', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Log a meal');
  await page.getByLabel('What did you eat?').fill('toast');
  await pressButton(page, 'Save');
  await waitForText(page, 'Meal saved');

  await pressButton(page, 'Log a reaction');
  await pressButton(page, 'Hives all over', 'checkbox');

  expect(await page.getByText('Meal saved').count()).toBe(0);
});
