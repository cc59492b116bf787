import { openApp, waitForText } from '../support/fixtures.ts';
import { openAppWithLog } from '../support/sample-log.ts';
import { defineScreenshot } from '../support/screenshot.ts';

defineScreenshot(
  'home',
  async (page) => {
    await openAppWithLog(page, '/');
    await waitForText(page, 'HRV (SDNN)');
  },
  { height: 1100 },
);

defineScreenshot('home-first-launch', async (page) => {
  await openApp(page);
  await waitForText(page, '5 of 5 left');
});

defineScreenshot('home-offline-unreadable-record', async (page) => {
  await openApp(page, '/', {
    prepareStorage: (storage) => storage.setString('tolerances/dairy', '{"formatV'),
    configureServices: (services) => services.connectivity.setOnline(false),
  });
  await waitForText(page, 'couldn’t be read');
});
