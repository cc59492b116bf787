import { add } from 'date-fns/add';
import { range } from 'es-toolkit';

import { storeExposure, storeMeal, storeReaction } from '../../dev/fakes/stored-log.ts';
import { storeRecord, storeSetting } from '../../dev/fakes/stored-records.ts';
import { pressButton } from './fixtures.ts';
import { openAppWithLog, SAMPLE_DATE, storePremium } from './sample-log.ts';

const DINNERS = [
  { name: 'Salmon with rice' },
  {
    name: 'Chicken tacos',
    bucketShown: 'caution',
    ingredientKeys: ['dairy'],
    restaurantName: 'Sample Cantina',
  },
  { name: 'Turkey sandwich', bucketShown: 'safe', ingredientKeys: ['natural-flavor'] },
  { name: 'Lentil soup' },
];
const SHAKE = { name: 'Almond milk shake', bucketShown: 'safe', ingredientKeys: ['carrageenan'] };
const REACTION_DAYS_AGO = [3, 16, 18, 45, 71, 73, 131, 170, 236, 239, 322];
const REACTIONS = [
  {
    symptoms: ['hives', 'stomach-pain'],
    severity: 'moderate',
    treatments: ['antihistamine'],
    cofactors: ['exercise'],
  },
  { symptoms: ['itching'], severity: 'mild', notes: 'Woke me up. Palms first, then <both> arms & neck.' },
  { symptoms: ['hives'], severity: 'mild', cofactors: ['alcohol', 'exercise'] },
  {
    symptoms: ['widespread-hives', 'faintness'],
    severity: 'severe',
    treatments: ['epinephrine', 'emergency-care'],
    cofactors: ['nsaid'],
  },
];

const getTime = (daysAgo, hoursBefore) => add(SAMPLE_DATE, { hours: -24 * daysAgo - hoursBefore });

/** A year of entries, with three weeks left out. */
function storeSampleYear(storage) {
  for (const daysAgo of [...range(0, 190), ...range(211, 365)]) {
    storeMeal(storage, getTime(daysAgo, 13.5), { name: 'Rolled oats', bucketShown: 'safe' });
    storeMeal(storage, getTime(daysAgo, 3), DINNERS[daysAgo % DINNERS.length]);
  }
  for (const daysAgo of [3, 16, 30, 45, 58, 71]) storeMeal(storage, getTime(daysAgo, 5), SHAKE);
  for (const [index, daysAgo] of REACTION_DAYS_AGO.entries())
    storeReaction(
      storage,
      getTime(daysAgo, [-1.5, -2, 0.5, -4][index % 4]),
      REACTIONS[index % REACTIONS.length],
    );
  storeExposure(storage, getTime(45, 1), { name: 'Ibuprofen 200 mg' });
  storeExposure(storage, getTime(24, 8), { kind: 'tick-bite' });
  storeRecord(storage, 'typed-medications', { id: '1', name: 'Sample antihistamine', note: 'as needed' });
  storeSetting(storage, 'medical-details', {
    fullName: 'Sam Sample',
    otherAllergies: '',
    contactName: '',
    contactPhone: '',
  });
  storePremium(storage);
}

export async function openAppWithYear(page, path, options) {
  await openAppWithLog(page, path, { prepareStorage: storeSampleYear, ...options });
}

/** `answers` holds the name of one option for each question. */
export async function answerCalibration(page, answers) {
  await pressButton(page, 'Start the review');
  for (const answer of answers) {
    await pressButton(page, answer, 'radio');
    await pressButton(page, 'Continue');
  }
}

/** Shares the report, and returns the HTML that the sharing service received. */
export async function shareReport(page) {
  await pressButton(page, 'Share PDF report');
  const html = await page.waitForFunction(() => globalThis.services.sharing.sharedPdfs[0]?.html);
  return html.jsonValue();
}
