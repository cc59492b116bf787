import { openApp, pressButton, waitForText } from '../support/fixtures.ts';
import { defineScreenshot } from '../support/screenshot.ts';

const UNKNOWN_PRODUCT_PATH = '/check/product?value=036000291452';

async function checkText(page, text) {
  await openApp(page, '/check/label');
  await page.getByLabel('Ingredients', { exact: true }).fill(text);
  await pressButton(page, 'Check ingredients');
  await waitForText(page, 'What the label says');
}

function definePathScreenshot(name, path, expectedText, { height, ...appOptions } = {}) {
  defineScreenshot(
    name,
    async (page) => {
      await openApp(page, path, appOptions);
      await waitForText(page, expectedText);
    },
    { height },
  );
}

definePathScreenshot('scan-start', '/scan', 'Point at');
definePathScreenshot('scan-denied', '/scan', 'Camera access is off', {
  configureServices: (services) => (services.camera.isPermitted = false),
});
definePathScreenshot('scan-label-empty', '/check/label', 'Check ingredients');
definePathScreenshot('scan-label-photo', '/check/label?source=camera', 'The text matches');
definePathScreenshot('scan-label-no-text', '/check/label?source=camera', 'No text in that photo', {
  configureServices: (services) => (services.textRecognition.text = ''),
});
definePathScreenshot('scan-product', '/check/product?value=070470003177', 'Source', { height: 1400 });
definePathScreenshot('scan-product-not-found', UNKNOWN_PRODUCT_PATH, 'Not in our food catalog');
definePathScreenshot('scan-product-offline', UNKNOWN_PRODUCT_PATH, 'Needs connection', {
  configureServices: (services) => services.connectivity.setOnline(false),
});
definePathScreenshot('scan-ingredient-start', '/check/ingredient', 'What’s that ingredient?');

defineScreenshot('scan-product-loading', async (page) => {
  await page.route(/\/products\//, () => {});
  await openApp(page, UNKNOWN_PRODUCT_PATH);
  await waitForText(page, 'Barcode');
});

defineScreenshot('scan-result-avoid', async (page) => {
  await openApp(page, '/check/label?source=camera');
  await pressButton(page, 'The text matches');
});

defineScreenshot('scan-result-safe', (page) => checkText(page, 'Oats, sugar, cocoa butter, salt, glycerin.'));

defineScreenshot('scan-result-unknown', (page) => checkText(page, 'Water, sugar, zorbitan, salt,'));

defineScreenshot('scan-result-finding', async (page) => {
  await checkText(page, 'Sugar, gelatin, citric acid.');
  await pressButton(page, 'gelatin: Caution', 'link');
});

defineScreenshot(
  'scan-recent',
  async (page) => {
    await checkText(page, 'Oats, sugar, cocoa butter, salt.');
    await pressButton(page, 'Scan another');
    await pressButton(page, 'Scan the sample barcode');
    await pressButton(page, 'Back');
    await page.getByLabel('Type the barcode').fill('7047000317');
    await pressButton(page, /^Look up$/);
  },
  { height: 1100 },
);

defineScreenshot('scan-ingredient-result', async (page) => {
  await openApp(page, '/check/ingredient');
  await pressButton(page, 'Gelatin');
  await waitForText(page, 'Caution');
});
