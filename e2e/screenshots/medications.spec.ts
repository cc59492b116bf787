import { storeRecord, storeSetting } from '../../dev/fakes/stored-records.ts';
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

/** Opens the curated gelatin capsule with NDC 0363-0003-20. */
async function openCapsule(page, options) {
  await openApp(page, '/medications/code?value=0363-0003-20&symbology=typed', options);
  await waitForText(page, 'This product');
}

async function openMyMedications(page) {
  await openCapsule(page, {
    prepareStorage: (storage) =>
      storeRecord(storage, 'typed-medications', {
        id: 'a',
        name: 'Fish oil 1,000 mg',
        note: 'With breakfast',
      }),
  });
  await pressButton(page, 'Save to My medications');
  await page.goto(`${process.env.TEST_PREVIEW_URL}/medications/saved`);
}

defineScreenshot('medications-filter-sheet', async (page) => {
  await searchMedications(page, 'ibuprofen');
  await pressButton(page, 'No known trigger', 'checkbox');
  await pressButton(page, 'Strength');
  await waitForText(page, 'Any strength');
});

defineScreenshot('medications-filter-empty', async (page) => {
  await searchMedications(page, 'creon');
  await pressButton(page, 'No known trigger', 'checkbox');
  await waitForText(page, 'None fits these filters');
});

for (const level of [2, 4]) {
  defineScreenshot(`medications-alternatives-level-${level}`, async (page) => {
    await openCapsule(page, { level });
    await pressButton(page, /\d (alternative|other version)/);
    await waitForText(page, 'Your pharmacist decides');
  });
}

defineScreenshot('medications-alternatives-none', async (page) => {
  await searchMedications(page, 'erbitux');
  await pressButton(page, /Erbitux/);
  await pressButton(page, /No (other version|alternatives)/);
});

defineScreenshot(
  'medications-note',
  async (page) => {
    await openCapsule(page);
    await pressButton(page, 'Ask your pharmacist');
    await waitForText(page, 'suitable switch');
  },
  { height: 1700 },
);

for (const [name, path, text] of [
  ['scan', '/medications/scan', 'Point at the maker’s barcode'],
  ['code-pharmacy', '/medications/code?value=7004512&symbology=code128', 'pharmacy’s own barcode'],
  ['code-unknown', '/medications/code?value=99999-999-99&symbology=typed', 'Not in our catalog'],
  ['code-candidates', '/medications/code?value=0363-0003-99&symbology=typed', 'Is this yours?'],
  ['saved-empty', '/medications/saved', 'Nothing saved yet'],
  ['typed', '/medications/typed', 'Type in a medication'],
  ['card-details', '/medical-card/details', 'Your details'],
]) {
  defineScreenshot(`medications-${name}`, async (page) => {
    await openApp(page, path);
    await waitForText(page, text);
  });
}

defineScreenshot('medications-saved-list', async (page) => {
  await openMyMedications(page);
  await waitForText(page, 'Not rated');
});

defineScreenshot('medications-saved-changed', async (page) => {
  await openCapsule(page);
  await pressButton(page, 'Save to My medications');
  await page.route(/medications\/[^/]+%3A1$/, async (route) => {
    const json = await (await route.fetch()).json();
    json.record.inactiveIngredientNames.splice(-1, 1, 'LACTOSE MONOHYDRATE');
    await route.fulfill({ json });
  });
  await page.reload();
  await waitForText(page, 'The listed ingredients changed');
});

defineScreenshot('medications-refill', async (page) => {
  await openMyMedications(page);
  await pressButton(page, 'Check my refill');
  await page.getByLabel('Type the NDC').fill('59779-291-10');
  await pressButton(page, 'Look up');
  await waitForText(page, 'Different ingredients');
});

defineScreenshot(
  'medications-card',
  async (page) => {
    await openApp(page, '/medical-card', {
      prepareStorage: (storage) =>
        storeSetting(storage, 'medical-details', {
          fullName: 'Sam Sample',
          otherAllergies: 'Penicillin',
          contactName: 'Alex Sample',
          contactPhone: '(555) 010-0199',
        }),
    });
    await waitForText(page, 'High-risk products');
  },
  { height: 2100 },
);
