import { openApp, pressButton, waitForText } from '../support/fixtures.ts';
import { defineScreenshot } from '../support/screenshot.ts';

defineScreenshot(
  'emergency',
  async (page) => {
    await openApp(page, '/emergency');
    await waitForText(page, 'Epinephrine products');
  },
  { height: 2600 },
);

defineScreenshot('emergency-timer-and-failed-call', async (page) => {
  await openApp(page, '/emergency', { configureServices: (services) => (services.dialer.canCall = false) });
  await pressButton(page, 'Call 911');
  await pressButton(page, /Dose given/);
});

defineScreenshot('emergency-product', async (page) => {
  await openApp(page, '/emergency');
  await pressButton(page, /EpiPen/);
  await waitForText(page, 'Do not delay epinephrine');
});

defineScreenshot('emergency-number', async (page) => {
  await openApp(page, '/emergency/number');
  await page.getByLabel('Number', { exact: true }).fill('9');
  await pressButton(page, 'Save');
});

defineScreenshot('emergency-after-crash', async (page) => {
  await openApp(page, '/', { configureServices: (services) => (services.storage.getAllKeys = undefined) });
  await waitForText(page, 'Something went wrong');
});
