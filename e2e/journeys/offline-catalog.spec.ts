import { pressButton, test, waitForText } from '../support/fixtures.ts';
import { installSnapshot, searchOffline } from '../support/offline-catalog.ts';

test('a premium guest downloads the database, and checks a medication in airplane mode', async ({ page }) => {
  await installSnapshot(page);

  await searchOffline(page, 'ibuprofin');
  await pressButton(page, /Review: gelatin/);

  await waitForText(page, 'Usually made from cow or pig');
});
