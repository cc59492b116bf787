import { expect } from '@playwright/test';

import { pressButton, test, waitForText } from '../support/fixtures.ts';
import { openAppWithYear, shareReport } from '../support/sample-year.ts';

test('a trend opens its entries, and the report shows the same count', async ({ page }) => {
  await openAppWithYear(page, '/trends');
  await pressButton(page, /Carrageenan Followed by a reaction 4 of 6 times/);
  await waitForText(page, 'Almond milk shake');
  await pressButton(page, 'Back');

  await pressButton(page, /Export/);
  await page.setContent(await shareReport(page));

  await expect(page.getByRole('row', { name: 'Carrageenan 4 of 6' })).toBeVisible();
  await waitForText(page, 'Palms first, then <both> arms & neck.');
});

test('a spreadsheet covers the range that the trends showed', async ({ page }) => {
  await openAppWithYear(page, '/trends');
  await pressButton(page, 'Year', 'tab');
  await pressButton(page, 'Export');

  await pressButton(page, /^Symptoms/);

  const text = await page.waitForFunction(() => globalThis.services.sharing.sharedFiles[0]?.text);
  const [, ...rows] = (await text.jsonValue()).trim().split('\r\n');
  expect(rows).toHaveLength(11);
});
