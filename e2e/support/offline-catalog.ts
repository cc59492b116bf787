import { storeSetting } from '../../dev/fakes/stored-records.ts';
import { openApp, pressButton, waitForText } from './fixtures.ts';

export function openOfflineScreen(page, configureServices) {
  return openApp(page, '/profile/offline', {
    prepareStorage: (storage) => storeSetting(storage, 'premium-until', '2099-01-01T00:00:00.000Z'),
    configureServices,
  });
}

export async function installSnapshot(page) {
  await openOfflineScreen(page);
  await pressButton(page, /^Download/);
  await waitForText(page, 'Remove from this phone');
}

/** Navigates inside the app, since the preview keeps the database in memory. */
export async function searchOffline(page, term) {
  await page.evaluate(() => globalThis.services.connectivity.setOnline(false));
  await pressButton(page, 'Back');
  await pressButton(page, /Search a medication/);
  await page.getByRole('searchbox').fill(term);
}
