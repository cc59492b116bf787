import { openApp, pressButton, waitForText } from '../support/fixtures.ts';
import { defineScreenshot } from '../support/screenshot.ts';

const LOCATED = { configureServices: (services) => (services.location.permission = 'granted') };
const DENIED = { configureServices: (services) => (services.location.permission = 'denied') };

async function openNearbyList(page) {
  await openApp(page, '/dining', LOCATED);
  await waitForText(page, 'Within 5 mi of you');
}

defineScreenshot('dining-start', async (page) => {
  await openApp(page, '/dining');
  await waitForText(page, 'Restaurants A to Z');
});

defineScreenshot('dining-list', openNearbyList);

defineScreenshot('dining-denied', async (page) => {
  await openApp(page, '/dining', DENIED);
  await waitForText(page, 'Restaurants A to Z');
});

defineScreenshot('dining-cities', async (page) => {
  await openApp(page, '/dining', DENIED);
  await page.getByRole('searchbox').fill('red');
  await waitForText(page, 'Redding, CA');
});

defineScreenshot('dining-empty', async (page) => {
  await openApp(page, '/dining', {
    configureServices: (services) =>
      Object.assign(services.location, { permission: 'granted', position: { lat: 47.6, lng: -122.3 } }),
  });
  await waitForText(page, 'No restaurants here yet');
});

defineScreenshot('dining-offline', async (page) => {
  await openApp(page, '/dining', { configureServices: (services) => services.connectivity.setOnline(false) });
  await waitForText(page, 'Needs connection');
});

defineScreenshot('dining-loading', async (page) => {
  await page.route(/restaurants\?/, () => {});
  await openApp(page, '/dining', LOCATED);
  await page.getByRole('progressbar', { name: 'Loading restaurants' }).waitFor();
});

defineScreenshot('dining-filter', async (page) => {
  await openNearbyList(page);
  await pressButton(page, 'Cuisine');
});

defineScreenshot('dining-map', async (page) => {
  await openNearbyList(page);
  await pressButton(page, 'Map');
});

defineScreenshot('dining-map-sheet', async (page) => {
  await openNearbyList(page);
  await page.getByRole('searchbox').fill('starbucks');
  await pressButton(page, 'Map');
  await pressButton(page, /Starbucks, /);
  await waitForText(page, 'See the menu');
});

defineScreenshot('dining-restaurant', async (page) => {
  await openNearbyList(page);
  await pressButton(page, /Dunkin/);
  await waitForText(page, 'without drinks');
});

for (const chainKey of ['buffalowildwings', 'ihop', 'steaknshake']) {
  defineScreenshot(`dining-chain-${chainKey}`, async (page) => {
    await openApp(page, `/chains/${chainKey}`);
    await waitForText(page, 'The chain’s US menu');
  });
}

for (const [name, chainKey, dishName] of [
  ['avoid', 'mcdonalds', 'Small French Fries'],
  ['unknown', 'buffalowildwings', 'Bacon Patty Melt'],
]) {
  defineScreenshot(`dining-dish-${name}`, async (page) => {
    await openApp(page, `/chains/${chainKey}`);
    await page.getByRole('searchbox').fill(dishName);
    await pressButton(page, dishName);
    await waitForText(page, 'Published ingredients');
  });
}

defineScreenshot('dining-chef-card', async (page) => {
  await openApp(page, '/chef-card');
  await waitForText(page, 'I cannot eat');
});

defineScreenshot('dining-menu-filtered', async (page) => {
  await openApp(page, '/chains/buffalowildwings');
  await pressButton(page, /^\d+ Unknown$/, 'checkbox');
});
