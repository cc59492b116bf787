import { expect } from '@playwright/test';

import { storeSetting } from '../../dev/fakes/stored-records.ts';
import { openApp, pressButton, test, waitForText } from '../support/fixtures.ts';

test('a fresh install leads from onboarding to an ibuprofen verdict', async ({ page }) => {
  await openApp(page, '/', { level: null });
  await pressButton(page, 'I understand and accept');
  await pressButton(page, /Level 2/, 'radio');
  await pressButton(page, 'Continue');
  await pressButton(page, 'No, never', 'radio');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Not now');

  await pressButton(page, /Search a medication/);
  await page.getByRole('searchbox').fill('ibuprofen');
  await pressButton(page, /Review: gelatin/);

  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
  await waitForText(page, 'Usually made from cow or pig');
});

test('the paywall sheet opens for a sixth product and closes again', async ({ page }) => {
  await openApp(page, '/medications', {
    prepareStorage: (storage) =>
      storeSetting(storage, 'search-quota', { date: '2027-01-10', medicationIds: [...'abcde'] }),
    configureServices: (services) => services.clock.setCurrentDate(new Date(2027, 0, 10, 12)),
  });
  await page.getByRole('searchbox').fill('ibuprofen');

  await pressButton(page, /Ibuprofen/);
  await expect(page.getByText('No searches left today')).toBeInViewport();
  await pressButton(page, 'Not now');

  await expect(page.getByText('No searches left today')).toBeHidden();
});

test('a scanned gelatin capsule leads to alternatives and a shared pharmacist note', async ({ page }) => {
  await openApp(page, '/medications');
  await pressButton(page, 'Scan the bottle');
  await waitForText(page, 'Point at the maker’s barcode');
  await page.evaluate(() => globalThis.services.camera.scan({ value: '050428373330', symbology: 'upc_a' }));

  await pressButton(page, /Same drug, no known trigger/);
  await waitForText(page, 'Your pharmacist decides on a switch');
  await pressButton(page, 'Ask your pharmacist');
  await pressButton(page, 'Share this note');

  const [note] = await page.evaluate(() => globalThis.services.sharing.sharedTexts);
  expect(note).toContain('Gelatin (possible trigger)');
});
