import { storeSetting } from '../../dev/fakes/stored-records.ts';
import { openApp, pressButton, waitForText } from '../support/fixtures.ts';
import { defineScreenshot } from '../support/screenshot.ts';

async function searchMedications(page, term, options) {
  await openApp(page, '/medications', options);
  await page.getByRole('searchbox').fill(term);
}

defineScreenshot('medications-search-start', async (page) => {
  await openApp(page, '/medications');
  await waitForText(page, 'Which medication?');
});

defineScreenshot('medications-search-results', async (page) => {
  await searchMedications(page, 'ibuprofen');
  await waitForText(page, 'Ingredients differ by manufacturer');
});

defineScreenshot('medications-search-loading', async (page) => {
  await page.route(/term=/, () => {});
  await searchMedications(page, 'ibuprofen');
});

defineScreenshot('medications-search-empty', async (page) => {
  await searchMedications(page, 'zzyzx');
  await waitForText(page, 'Not in our catalog');
});

defineScreenshot('medications-search-offline', async (page) => {
  await searchMedications(page, 'ibuprofen', {
    configureServices: (services) => services.connectivity.setOnline(false),
  });
  await waitForText(page, 'Needs connection');
});

defineScreenshot('medications-search-error', async (page) => {
  await page.route(/term=/, (route) => route.fulfill({ status: 500 }));
  await searchMedications(page, 'ibuprofen');
  await waitForText(page, 'Something went wrong');
});

defineScreenshot('medications-paywall', async (page) => {
  await searchMedications(page, 'ibuprofen', {
    prepareStorage: (storage) =>
      storeSetting(storage, 'search-quota', { date: '2027-01-10', medicationIds: [...'abcde'] }),
    configureServices: (services) => services.clock.setCurrentDate(new Date(2027, 0, 10, 12)),
  });
  await pressButton(page, /Ibuprofen/);
});

for (const [name, verdict] of [
  ['review', /Review: gelatin/],
  ['no-trigger', /No known trigger/],
]) {
  defineScreenshot(
    `medications-detail-${name}`,
    async (page) => {
      await searchMedications(page, 'ibuprofen');
      await pressButton(page, verdict);
      await waitForText(page, 'This product');
    },
    { height: 2000 },
  );
}
