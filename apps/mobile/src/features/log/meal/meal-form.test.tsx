import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { storeMeal } from '../../../../../../dev/fakes/stored-log.ts';
import { expectText, logTextMeal, MEAL_FIELD, readRecords } from '../../../../test/log.ts';
import {
  createOnboardedServices,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from '../../../../test/render-app.tsx';

const CURRENT_DATE = new Date('2027-01-10T14:00');

let services;

beforeEach(() => {
  services = createOnboardedServices();
  services.clock.setCurrentDate(CURRENT_DATE);
});

test('offline, a typed meal is stored as local and shown on Home', async () => {
  services.connectivity.setOnline(false);
  await renderApp(services);

  await logTextMeal('bacon and toast');

  await expectText('Bacon, Toast');
  const [meal] = readRecords(services, 'meals');
  expect(meal).toMatchObject({ method: 'text', eatenAt: CURRENT_DATE.toISOString() });
  expect(meal.syncState).toBeUndefined();
});

test('a meal is in storage when the press on Save returns', async () => {
  await renderApp(services, '/log/meal');
  await enterText(MEAL_FIELD, 'oatmeal');

  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  services.storage.isFull = true;
  await restartApp(services);

  await expectText('Oatmeal');
});

test('a failed save says so and keeps the form', async () => {
  services.storage.isFull = true;
  await renderApp(services);

  await logTextMeal('oatmeal');

  await expectText(/Couldn’t save/);
  expect(screen.getByLabelText(MEAL_FIELD)).toHaveDisplayValue('oatmeal');
});

test('typed food is Unknown until the list is confirmed complete', async () => {
  await renderApp(services, '/log/meal');
  await enterText(MEAL_FIELD, 'rice');
  await expectText('Unknown');

  await pressButton(/That’s every ingredient/, 'checkbox');

  await expectText('Safe');
});

test('an item that is too long names the limit and cannot be saved', async () => {
  await renderApp(services, '/log/meal');

  await enterText(MEAL_FIELD, 'rice '.repeat(50));

  await expectText(/up to 200 characters/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a meal is saved at the chosen time', async () => {
  await renderApp(services, '/log/meal');
  await enterText(MEAL_FIELD, 'soup');

  await enterText('When did you eat?', 'Jan 9, 2027, 6:30 PM');
  await pressButton('Save');

  expect(readRecords(services, 'meals')[0].eatenAt).toBe('2027-01-09T23:30:00.000Z');
});

test('a transcript is split into items', async () => {
  services.speech.transcript = 'I had mac and cheese and iced tea';
  await renderApp(services, '/log/meal');

  await pressButton('Voice', 'tab');
  await pressButton('Start recording');
  await pressButton('Stop recording');
  await pressButton('Save');

  expect(readRecords(services, 'meals')).toMatchObject([
    { method: 'voice', items: [{ name: 'Mac and cheese', bucketShown: 'caution' }, { name: 'Iced tea' }] },
  ]);
});

test('leaving the Voice tab turns the microphone off', async () => {
  await renderApp(services, '/log/meal');
  await pressButton('Voice', 'tab');
  await pressButton('Start recording');

  await pressButton('Text', 'tab');

  expect(services.speech.isRecording).toBe(false);
});

test.each([
  ['denied', /The microphone is off/],
  ['unsupported', /without sending it away/],
])('when speech is %s, the Text tab opens and says why', async (access, expectedMessage) => {
  services.speech.access = access;
  await renderApp(services, '/log/meal');

  await pressButton('Voice', 'tab');

  await expectText(expectedMessage);
  expect(screen.getByRole('tab', { name: 'Text' })).toBeSelected();
});

test('a photographed label becomes one rated item', async () => {
  services.textRecognition.text = 'INGREDIENTS: Flour, lard, salt.';
  await renderApp(services, '/log/meal');

  await pressButton('Photo', 'tab');
  await pressButton('Gallery');
  await enterText('Product name (optional)', 'Tortillas');
  await pressButton('Save');

  expect(readRecords(services, 'meals')).toMatchObject([
    { method: 'photo', items: [{ name: 'Tortillas', bucketShown: 'avoid' }] },
  ]);
});

test('a product that is scanned twice is added once', async () => {
  await renderApp(services, '/log/meal');
  await pressButton('Barcode', 'tab');
  await pressButton('Scan the sample barcode');
  await expectText('In this meal');

  await enterText('Type the barcode', services.camera.sampleCode.value);
  await pressButton('Look up');
  await pressButton('Save');

  expect(readRecords(services, 'meals')).toMatchObject([
    { method: 'barcode', items: [{ barcode: services.camera.sampleCode.value.padStart(14, '0') }] },
  ]);
});

test.each([
  [true, /isn’t in our catalog/],
  [false, /needs a connection/],
])('an unlisted barcode leads to typing, online: %s', async (isOnline, expectedMessage) => {
  services.connectivity.setOnline(isOnline);
  await renderApp(services, '/log/meal');

  await pressButton('Barcode', 'tab');
  await enterText('Type the barcode', '012345678905');
  await pressButton('Look up');

  await expectText(expectedMessage);
  expect(screen.getByLabelText(MEAL_FIELD)).toBeOnTheScreen();
});

test('an item from another screen is saved with the bucket that it was given', async () => {
  await renderApp(
    services,
    '/log/meal?name=Bacon+fries&bucket=caution&method=menu&menuItemId=m1&ingredientKeys=dairy',
  );

  await expectText('Caution');
  await pressButton('Save');

  expect(readRecords(services, 'meals')).toMatchObject([
    {
      method: 'menu',
      items: [{ name: 'Bacon fries', bucketShown: 'caution', menuItemId: 'm1', ingredientKeys: ['dairy'] }],
    },
  ]);
});

test('a link with an invalid bucket shows Unknown', async () => {
  await renderApp(services, '/log/meal?name=Fries&bucket=great');

  await expectText('Unknown');
});

test('a recent meal is logged again in two taps', async () => {
  storeMeal(services.storage, subDays(CURRENT_DATE, 1), { name: 'Lentil soup' });
  await renderApp(services);

  await pressButton('Log a meal');
  await pressButton(/Lentil soup/);

  await expectText('just now · Typed');
  expect(readRecords(services, 'meals')).toHaveLength(2);
});

test('leaving a changed form asks first', async () => {
  await renderApp(services);
  await pressButton('Log a meal');
  await enterText(MEAL_FIELD, 'soup');

  await pressButton('Back');

  await expectText('Discard your changes?');
});
