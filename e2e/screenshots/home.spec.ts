import { openApp, waitForText } from '../support/fixtures.ts';
import { defineScreenshot } from '../support/screenshot.ts';

defineScreenshot('home', async (page) => {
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
