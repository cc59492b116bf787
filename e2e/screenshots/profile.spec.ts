import { storeRecord } from '../../dev/fakes/stored-records.ts';
import { openApp, pressButton, waitForText } from '../support/fixtures.ts';
import { defineScreenshot } from '../support/screenshot.ts';

function storeTolerances(storage) {
  storeRecord(storage, 'tolerances', {
    id: 'gelatin',
    status: 'tolerated',
    note: 'Capsules are fine',
    observedOn: '2026-10-02',
  });
  storeRecord(storage, 'tolerances', {
    id: 'carrageenan',
    status: 'reacts',
    note: '',
    observedOn: '2026-12-14',
  });
}

defineScreenshot(
  'profile',
  async (page) => {
    await openApp(page, '/profile', { prepareStorage: storeTolerances });
    await waitForText(page, 'Capsules are fine');
  },
  { height: 1500 },
);

defineScreenshot('profile-ingredient-picker', async (page) => {
  await openApp(page, '/profile');
  await pressButton(page, 'Add an ingredient');
  await waitForText(page, 'Choose an ingredient');
});

defineScreenshot('profile-tolerance-save-failed', async (page) => {
  await openApp(page, '/profile/tolerance?ingredientKey=gelatin', {
    configureServices: (services) => (services.storage.isFull = true),
  });
  await pressButton(page, /I tolerate it/, 'radio');
  await pressButton(page, 'Save');
});

defineScreenshot('profile-discard-changes', async (page) => {
  await openApp(page, '/profile');
  await pressButton(page, /Level 2/);
  await pressButton(page, /Level 3/, 'radio');
  await pressButton(page, 'Back');
  await waitForText(page, 'Discard your changes?');
});

defineScreenshot('profile-inexact-alarm', async (page) => {
  await openApp(page, '/profile', {
    configureServices: (services) => (services.notifications.isExactAlarmPermitted = false),
  });
  await page.getByRole('link', { name: 'Open Settings' }).scrollIntoViewIfNeeded();
});
