import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import { storeMeal, storeReaction } from '../../dev/fakes/stored-log.ts';
import { pressButton, waitForText } from '../support/fixtures.ts';
import { openAppWithLog, SAMPLE_DATE, scrubChart } from '../support/sample-log.ts';
import { defineScreenshot } from '../support/screenshot.ts';

const LONG_ITEM = {
  name: 'Double-Smoked Bacon, Cheddar & Egg Sandwich on a Toasted Everything Croissant',
  restaurantName: 'Sample Brothers’ Steakhouse and Oyster Bar',
  bucketShown: 'avoid',
};

const withoutLog = { prepareStorage: undefined, configureServices: undefined };

defineScreenshot(
  'log-day',
  async (page) => {
    await openAppWithLog(page, '/log');
    await waitForText(page, 'HRV (SDNN)');
  },
  { height: 1100 },
);

defineScreenshot('log-scrub', async (page) => {
  await openAppWithLog(page, '/log');
  await scrubChart(page, 0.525);
});

for (const range of ['7 days', '30 days', 'Year']) {
  defineScreenshot(`log-range-${range.replace(' ', '-').toLowerCase()}`, async (page) => {
    await openAppWithLog(page, '/log', { isPremium: range === 'Year' });
    await pressButton(page, range, 'tab');
    await waitForText(page, /\d bpm/);
  });
}

defineScreenshot('log-empty-offline', async (page) => {
  await openAppWithLog(page, '/log', {
    ...withoutLog,
    configureServices: (services) => services.connectivity.setOnline(false),
  });
  await waitForText(page, 'log your first one');
});

defineScreenshot('log-no-vitals', async (page) => {
  await openAppWithLog(page, '/log', {
    prepareStorage: (storage) => storeMeal(storage, subDays(SAMPLE_DATE, 40), {}),
    configureServices: (services) =>
      Object.assign(services.health, { access: 'requested', getValue: () => null }),
  });
  await waitForText(page, 'No readings yet');
});

defineScreenshot('log-vitals-loading', async (page) => {
  await openAppWithLog(page, '/log', {
    configureServices: (services) => (services.health.getAccess = () => new Promise(() => {})),
  });
  await waitForText(page, 'Chicken tacos');
});

defineScreenshot('log-vitals-denied', async (page) => {
  await openAppWithLog(page, '/log', {
    prepareStorage: (storage) => storeMeal(storage, subHours(SAMPLE_DATE, 2), {}),
    configureServices: (services) =>
      Object.assign(services.health, { access: 'denied', storeName: 'Health Connect' }),
  });
  await waitForText(page, 'Access to vitals is off');
});

defineScreenshot('log-long-names', async (page) => {
  await openAppWithLog(page, '/log', {
    ...withoutLog,
    prepareStorage(storage) {
      storeMeal(storage, subHours(SAMPLE_DATE, 6), LONG_ITEM, { method: 'menu' });
      storeReaction(storage, SAMPLE_DATE, {
        symptoms: ['widespread-hives', 'repeated-vomiting', 'trouble-breathing'],
        severity: 'severe',
        cofactors: ['nsaid', 'tick-bite'],
      });
    },
  });
  await waitForText(page, 'Hives all over');
});

defineScreenshot('log-add', async (page) => {
  await openAppWithLog(page, '/log');
  await pressButton(page, 'Add to your log');
  await waitForText(page, 'An exposure');
});

defineScreenshot('log-vitals-access', async (page) => {
  await openAppWithLog(page, '/vitals');
  await waitForText(page, 'To allow access');
});

defineScreenshot('log-meal-new', async (page) => {
  await openAppWithLog(page, '/log/meal');
  await waitForText(page, 'Tap to log again');
});

defineScreenshot(
  'log-meal-text',
  async (page) => {
    await openAppWithLog(page, '/log/meal');
    await page.getByLabel('What did you eat?').fill('Bacon, mac and cheese and green beans');
  },
  { height: 1300 },
);

defineScreenshot('log-meal-voice', async (page) => {
  await openAppWithLog(page, '/log/meal');
  await pressButton(page, 'Voice', 'tab');
  await pressButton(page, 'Start recording');
  await pressButton(page, 'Stop recording');
});

defineScreenshot('log-meal-voice-denied', async (page) => {
  await openAppWithLog(page, '/log/meal', {
    ...withoutLog,
    configureServices: (services) => (services.speech.access = 'denied'),
  });
  await pressButton(page, 'Voice', 'tab');
  await waitForText(page, 'The microphone is off');
});

defineScreenshot(
  'log-meal-photo',
  async (page) => {
    await openAppWithLog(page, '/log/meal');
    await pressButton(page, 'Photo', 'tab');
    await pressButton(page, 'Gallery');
    await waitForText(page, 'In this meal');
  },
  { height: 1300 },
);

defineScreenshot('log-meal-barcode', async (page) => {
  await openAppWithLog(page, '/log/meal');
  await pressButton(page, 'Barcode', 'tab');
  await pressButton(page, 'Scan the sample barcode');
  await waitForText(page, 'In this meal');
});

defineScreenshot('log-meal-edit', async (page) => {
  await openAppWithLog(page, '/log');
  await pressButton(page, /^Chicken tacos/);
  await waitForText(page, 'Edit meal');
});

defineScreenshot(
  'log-reaction-form',
  async (page) => {
    await openAppWithLog(page, '/log/reaction');
    await pressButton(page, /^Hives$/, 'checkbox');
    await pressButton(page, 'Nausea', 'checkbox');
  },
  { height: 1900 },
);

defineScreenshot(
  'log-reaction-detail',
  async (page) => {
    await openAppWithLog(page, '/log');
    await pressButton(page, /^Hives, stomach pain/);
    await waitForText(page, 'The 12 hours before');
  },
  { height: 1100 },
);

defineScreenshot('log-reaction-saved', async (page) => {
  await openAppWithLog(page, '/log/reaction', withoutLog);
  await pressButton(page, /^Hives$/, 'checkbox');
  await pressButton(page, 'Save');
  await waitForText(page, 'Reaction saved');
});

defineScreenshot('log-meal-earlier', async (page) => {
  await openAppWithLog(page, '/log');
  await pressButton(page, /^Hives, stomach pain/);
  await pressButton(page, 'Add an earlier meal');
  await waitForText(page, 'Tap to log again');
});

defineScreenshot('log-exposure', async (page) => {
  await openAppWithLog(page, '/log/exposure');
  await waitForText(page, 'Tick bite');
});
