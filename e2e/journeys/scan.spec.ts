import { openApp, pressButton, test, waitForText } from '../support/fixtures.ts';

test('a shopper checks the label of a product that the catalog lacks, and finds the check again', async ({
  page,
}) => {
  await openApp(page, '/scan');
  await waitForText(page, 'Point at');

  await page.evaluate(() => globalThis.services.camera.scan({ value: '036000291452', symbology: 'upc_a' }));
  await pressButton(page, 'Photograph the label');
  await pressButton(page, 'The text matches');
  await waitForText(page, 'Likely trigger');
  await pressButton(page, 'Scan another');
  await pressButton(page, /Photographed label/);

  await waitForText(page, 'Read from your photo');
});
