import { add } from 'date-fns/add';

import { storeExposure, storeMeal, storeReaction } from '../../dev/fakes/stored-log.ts';
import { storeSetting } from '../../dev/fakes/stored-records.ts';
import { openApp, waitForText } from './fixtures.ts';

/** Midnight in the browser's time zone. */
const SAMPLE_DAY = new Date('2027-01-10T00:00-05:00');
const SCRUB_HOLD_MS = 400;

const getTime = (daysAgo, hours, minutes) => add(SAMPLE_DAY, { hours: hours - 24 * daysAgo, minutes });

export const SAMPLE_DATE = getTime(0, 21, 14);

export function storePremium(storage) {
  storeSetting(storage, 'premium-until', '2099-01-01T00:00:00.000Z');
}

function storeSampleLog(storage) {
  const tacos = {
    name: 'Chicken tacos',
    bucketShown: 'caution',
    ingredientKeys: ['dairy'],
    restaurantName: 'Sample Cantina',
  };
  storeMeal(storage, getTime(0, 12, 35), tacos, { method: 'menu' });
  storeExposure(storage, getTime(0, 9, 45), { name: 'Ibuprofen 200 mg' });
  storeReaction(storage, getTime(0, 18, 30), {
    symptoms: ['hives', 'stomach-pain'],
    severity: 'moderate',
    treatments: ['antihistamine'],
    cofactors: ['exercise'],
  });
  for (let daysAgo = 0; daysAgo < 200; daysAgo += 1) {
    storeMeal(
      storage,
      getTime(daysAgo, 7, 40),
      { name: 'Rolled oats', bucketShown: 'safe' },
      { method: 'barcode' },
    );
    if (daysAgo % 2 === 1)
      storeMeal(storage, getTime(daysAgo, 18, 10), { name: 'Salmon with rice' }, { method: 'voice' });
    if (daysAgo % 41 === 4) storeReaction(storage, getTime(daysAgo, 1, 20));
  }
}

/** Opens the app on the evening of `SAMPLE_DATE`, with months of entries and a connected health store. */
export async function openAppWithLog(page, path, { isPremium, ...options } = {}) {
  await page.clock.install({ time: SAMPLE_DATE });
  await openApp(page, path, {
    prepareStorage(storage) {
      storeSampleLog(storage);
      if (isPremium) storePremium(storage);
    },
    configureServices: (services) => (services.health.access = 'requested'),
    ...options,
  });
}

/** Holds the pointer on the day chart, at `fraction` of its time axis. */
export async function scrubChart(page, fraction) {
  await waitForText(page, /\d bpm/);
  const start = await page.getByText('12 AM').first().boundingBox();
  const end = await page.getByText('12 AM').last().boundingBox();
  const x = start.x + (end.x + end.width / 2 - start.x) * fraction;
  await page.mouse.move(x - 10, start.y - 80);
  await page.mouse.down();
  await page.clock.runFor(SCRUB_HOLD_MS);
  await page.mouse.move(x, start.y - 80, { steps: 3 });
}
