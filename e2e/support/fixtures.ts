import { expect, test as baseTest } from '@playwright/test';

import { createFakeKeyValueStorage } from '../../dev/fakes/key-value-storage.ts';
import { storeHealthProfile } from '../../dev/fakes/stored-records.ts';

export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.addInitScript((apiUrl) => (globalThis.apiUrl = apiUrl), process.env.TEST_API_URL);
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

/**
 * Opens the app at `path`. `level: null` is a fresh install. `prepareStorage` runs here, on the phone's
 * storage; `configureServices` runs in the browser, on the fakes, before the app starts.
 */
export async function openApp(page, path = '/', { level = 2, prepareStorage, configureServices } = {}) {
  const storedValues = {};
  const storage = createFakeKeyValueStorage(storedValues);
  if (level !== null) storeHealthProfile(storage, level);
  prepareStorage?.(storage);
  await page.addInitScript((values) => {
    if (localStorage.length === 0) Object.assign(localStorage, values);
  }, storedValues);
  if (configureServices) await page.addInitScript(`globalThis.configureServices = ${configureServices}`);
  await page.goto(process.env.TEST_PREVIEW_URL + path);
}

export async function pressButton(page, name, role = 'button') {
  await page.getByRole(role, { name }).first().click();
}

/** Waits for visible text; screens lower in the stack keep theirs, hidden. */
export async function waitForText(page, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}
