import { openApp, waitForText } from '../support/fixtures.ts';
import { defineScreenshot } from '../support/screenshot.ts';

defineScreenshot('watch-status-installed', async (page) => {
  await openApp(page, '/profile', {
    configureServices: (services) => services.watchLink.setStatus('installed'),
  });
  await waitForText(page, 'Installed.');
  await page.getByText('Apple Watch').scrollIntoViewIfNeeded();
});

defineScreenshot('watch-status-update-needed', async (page) => {
  await openApp(page, '/profile', {
    configureServices: (services) => services.watchLink.receiveMessage('{"name":"meal-logged","version":2}'),
  });
  await waitForText(page, 'Update this app');
  await page.getByText('Apple Watch').scrollIntoViewIfNeeded();
});
