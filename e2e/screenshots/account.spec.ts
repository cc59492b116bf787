import { storeRecord, storeSetting } from '../../dev/fakes/stored-records.ts';
import { createTestEmail, readMailedCode } from '../../dev/server/test-accounts.ts';
import { openApp, pressButton, waitForText } from '../support/fixtures.ts';
import { defineScreenshot } from '../support/screenshot.ts';
import { createApiClient, openSignedInApp } from '../support/sign-in.ts';

async function requestCode(page, email = createTestEmail()) {
  await openApp(page, '/sign-in');
  await page.getByLabel('Email').fill(email);
  await pressButton(page, 'Send code');
  return email;
}

function storeMeals(storage) {
  for (const [id, name] of [
    ['meal-1', 'Rolled oats'],
    ['refused/id', 'Chicken tacos'],
  ]) {
    const items = [{ name, bucketShown: 'unknown', ingredientKeys: [] }];
    const eatenAt = new Date().toISOString();
    storeRecord(storage, 'meals', { id, eatenAt, method: 'text', items, notes: '', symptomNote: null });
  }
}

function expireSession(storage, { user }) {
  storeSetting(storage, 'account', { user, signInId: user.id, isExpired: true });
}

function disconnect(services) {
  services.connectivity.setOnline(false);
}

defineScreenshot('account-email', async (page) => {
  await openApp(page, '/sign-in');
  await waitForText(page, 'Send code');
});

defineScreenshot('account-email-failed', async (page) => {
  await requestCode(page, 'dana@example.invalid');
  await waitForText(page, 'We couldn’t send the email');
});

defineScreenshot('account-code', async (page) => {
  await requestCode(page);
  await page.getByRole('textbox', { name: 'Code' }).fill('482');
});

defineScreenshot('account-code-incorrect', async (page) => {
  await requestCode(page);
  await page.getByRole('textbox', { name: 'Code' }).fill('482913');
  await waitForText(page, 'That code isn’t right');
});

defineScreenshot('account-name', async (page) => {
  const email = await requestCode(page);
  await waitForText(page, 'Check your email');
  await page.getByRole('textbox', { name: 'Code' }).fill(await readMailedCode(createApiClient(), email));
  await waitForText(page, 'What should we call you?');
});

defineScreenshot(
  'account-profile',
  async (page) => {
    await openSignedInApp(page, '/profile', { displayName: 'Dana' });
    await waitForText(page, 'Backed up');
  },
  { height: 1500 },
);

defineScreenshot('account-profile-refused', async (page) => {
  await openSignedInApp(page, '/profile', { prepareStorage: storeMeals });
  await waitForText(page, '1 change couldn’t sync');
});

defineScreenshot('account-log-refused', async (page) => {
  await openSignedInApp(page, '/log', { prepareStorage: storeMeals });
  await waitForText(page, 'Couldn’t sync');
  await page.getByText('Couldn’t sync').scrollIntoViewIfNeeded();
});

defineScreenshot('account-expired', async (page) => {
  await openSignedInApp(page, '/profile', { prepareStorage: expireSession });
  await waitForText(page, 'Your sign-in has expired');
});

defineScreenshot('account-expired-email', async (page) => {
  await openSignedInApp(page, '/sign-in', { prepareStorage: expireSession });
  await waitForText(page, 'Sign in again');
});

defineScreenshot('account-sign-out-unsynced', async (page) => {
  await openSignedInApp(page, '/profile', { prepareStorage: storeMeals, configureServices: disconnect });
  await pressButton(page, 'Sign out');
  await waitForText(page, 'haven’t synced');
});

defineScreenshot('account-delete', async (page) => {
  await openSignedInApp(page, '/account/delete');
  await waitForText(page, 'Delete your account?');
});

defineScreenshot('account-delete-failed', async (page) => {
  await openSignedInApp(page, '/account/delete', { configureServices: disconnect });
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my account');
  await waitForText(page, 'Nothing was removed');
});

defineScreenshot('account-erase', async (page) => {
  await openApp(page, '/profile');
  await pressButton(page, /Erase what stays/);
  await waitForText(page, 'Erase everything you saved?');
});
