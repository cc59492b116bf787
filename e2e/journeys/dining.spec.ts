import { expect } from '@playwright/test';

import { openApp, pressButton, test, waitForText } from '../support/fixtures.ts';

test('the map leads from a pin to a menu and the chef card', async ({ page }) => {
  await openApp(page, '/dining');
  await pressButton(page, 'Use my location');
  await waitForText(page, 'Within 5 mi of you');
  await page.getByRole('searchbox').fill('popeyes');
  await pressButton(page, 'Map');

  await pressButton(page, /^Popeyes, /);
  await pressButton(page, 'See the menu');
  await waitForText(page, 'Fried in beef tallow');
  await pressButton(page, 'Show chef card');

  await expect(page.getByRole('heading', { name: 'I cannot eat' })).toBeVisible();
});

test('after the map is dragged, "Search this area" moves the list there', async ({ page }) => {
  await openApp(page, '/dining');
  await pressButton(page, 'Use my location');
  await waitForText(page, 'Within 5 mi of you');
  await pressButton(page, 'Map');

  await page.mouse.move(40, 700);
  await page.mouse.down();
  await page.mouse.move(140, 640, { steps: 3 });
  await page.mouse.up();
  await pressButton(page, 'Search this area');
  await pressButton(page, /^List$/);

  await expect(page.getByText(/of the map’s center/)).toBeVisible();
});

test('the map moves to a searched chain that lies outside its view', async ({ page }) => {
  await openApp(page, '/dining');
  await pressButton(page, 'Use my location');
  await waitForText(page, 'Within 5 mi of you');
  await pressButton(page, 'Map');

  await page.getByRole('searchbox').fill('popeyes');

  await expect(page.getByRole('button', { name: /^Popeyes, / }).first()).toBeInViewport();
});
