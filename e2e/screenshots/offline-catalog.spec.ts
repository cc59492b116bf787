import { storeSetting } from '../../dev/fakes/stored-records.ts';
import { openApp, pressButton, waitForText } from '../support/fixtures.ts';
import { installSnapshot, openOfflineScreen, searchOffline } from '../support/offline-catalog.ts';
import { defineScreenshot } from '../support/screenshot.ts';

defineScreenshot('offline-catalog-free', async (page) => {
  await openApp(page, '/profile/offline');
  await waitForText(page, 'Unlock with Premium');
});

defineScreenshot('offline-catalog-downloading', async (page) => {
  await openOfflineScreen(page, (services) => {
    services.sqlite.downloadFile = (_url, _fileName, { onProgress }) =>
      new Promise(() => onProgress(900_000));
  });
  await pressButton(page, /^Download/);
  await waitForText(page, /[1-9]\d%/);
});

defineScreenshot('offline-catalog-failed', async (page) => {
  await openOfflineScreen(page, (services) => (services.sqlite.freeBytes = 0));
  await pressButton(page, /^Download/);
  await waitForText(page, 'Not enough space');
});

defineScreenshot('offline-catalog-ready', installSnapshot);

defineScreenshot('offline-catalog-update', async (page) => {
  const manifest = await (await fetch(`${process.env.TEST_API_URL}/snapshots/current`)).json();
  await openApp(page, '/profile/offline', {
    prepareStorage(storage) {
      storeSetting(storage, 'premium-until', '2099-01-01T00:00:00.000Z');
      storeSetting(storage, 'offline-snapshot', {
        ...manifest,
        checksum: '0'.repeat(64),
        builtAt: '2026-12-01T12:00:00.000Z',
        fileName: 'previous',
      });
    },
    configureServices: (services) => services.sqlite.files.set('previous', new Uint8Array()),
  });
  await waitForText(page, 'An update is available');
});

defineScreenshot('offline-catalog-needs-connection', async (page) => {
  await openOfflineScreen(page, (services) => services.connectivity.setOnline(false));
  await waitForText(page, 'Needs connection');
});

defineScreenshot('offline-catalog-search', async (page) => {
  await installSnapshot(page);
  await searchOffline(page, 'ibuprofen');
  await waitForText(page, 'This copy was saved');
});
