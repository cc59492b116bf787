import { openApp, pressButton, waitForText } from '../support/fixtures.ts';
import { defineScreenshot } from '../support/screenshot.ts';

defineScreenshot('premium-pending', async (page) => {
  await openApp(page, '/premium', {
    configureServices: (services) => (services.purchases.nextOutcome = 'pending'),
  });
  await pressButton(page, 'Get Premium');
  await waitForText(page, 'waiting for approval');
});

defineScreenshot('premium-active', async (page) => {
  await openApp(page, '/premium');
  await pressButton(page, 'Get Premium');
  await waitForText(page, 'You have Premium');
});

defineScreenshot('premium-store-unavailable', async (page) => {
  await openApp(page, '/premium', {
    configureServices: (services) => (services.purchases.isAvailable = false),
  });
  await waitForText(page, 'can’t reach the store');
});
