import { expect } from '@playwright/test';

import { createTestEmail, readMailedCode } from '../../dev/server/test-accounts.ts';
import { openApp, pressButton, test, waitForText } from '../support/fixtures.ts';
import { createApiClient } from '../support/sign-in.ts';

test('a guest signs in, stays signed in over a restart, and deletes the account', async ({ page }) => {
  const email = createTestEmail();
  await openApp(page, '/profile');
  await pressButton(page, 'Sign in');
  await page.getByLabel('Email').fill(email);
  await pressButton(page, 'Send code');
  await waitForText(page, 'Check your email');
  await page.keyboard.type(await readMailedCode(createApiClient(), email));
  await page.getByLabel('Display name').fill('Dana');
  await pressButton(page, 'Save');
  await waitForText(page, 'Backed up');

  await page.reload();
  await waitForText(page, 'Dana');
  await pressButton(page, 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my account');

  await waitForText(page, 'Your account has been deleted.');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});
