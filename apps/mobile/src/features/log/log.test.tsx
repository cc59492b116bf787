import { act, fireEvent, screen } from '@testing-library/react-native';
import { addHours, addMinutes, subDays, subHours } from 'date-fns';

import { storeExposure, storeMeal, storeReaction } from '../../../../../dev/fakes/stored-log.ts';
import { storeHealthProfile, storeSetting } from '../../../../../dev/fakes/stored-records.ts';
import {
  createOnboardedServices,
  createTestServices,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/render-app.tsx';
import { DISCLAIMER } from '../../ui/index.ts';

const CURRENT_DATE = new Date('2027-01-10T14:00');
const MEAL_FIELD = 'What did you eat?';

let services;

beforeEach(() => {
  services = createOnboardedServices();
  services.clock.setCurrentDate(CURRENT_DATE);
});

function readRecords(collectionName) {
  return services.storage
    .getAllKeys()
    .filter((key) => key.startsWith(`${collectionName}/`))
    .map((key) => JSON.parse(services.storage.getString(key)).value);
}

async function logTextMeal(text) {
  await pressButton('Log a meal');
  await enterText(MEAL_FIELD, text);
  await pressButton('Save');
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe('logging a meal', () => {
  test('offline, a typed meal is stored as local and shown on Home', async () => {
    services.connectivity.setOnline(false);
    await renderApp(services);

    await logTextMeal('bacon and toast');

    await expectText('Bacon, Toast');
    const [meal] = readRecords('meals');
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

    expect(readRecords('meals')[0].eatenAt).toBe('2027-01-09T23:30:00.000Z');
  });

  test('a transcript is split into items', async () => {
    services.speech.transcript = 'I had mac and cheese and iced tea';
    await renderApp(services, '/log/meal');

    await pressButton('Voice', 'tab');
    await pressButton('Start recording');
    await pressButton('Stop recording');
    await pressButton('Save');

    expect(readRecords('meals')).toMatchObject([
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

    expect(readRecords('meals')).toMatchObject([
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

    expect(readRecords('meals')).toMatchObject([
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

    expect(readRecords('meals')).toMatchObject([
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
    expect(readRecords('meals')).toHaveLength(2);
  });

  test('leaving a changed form asks first', async () => {
    await renderApp(services);
    await pressButton('Log a meal');
    await enterText(MEAL_FIELD, 'soup');

    await pressButton('Back');

    await expectText('Discard your changes?');
  });
});

describe('a saved meal', () => {
  test('keeps its bucket through a change of level and an edit', async () => {
    await renderApp(services);
    await logTextMeal('cheese');
    storeHealthProfile(services.storage, 1);
    await restartApp(services);

    await pressButton(/Cheese/);
    await enterText('Notes (optional)', 'At home');
    await pressButton('Save');

    await expectText('Caution');
    expect(readRecords('meals')).toMatchObject([{ notes: 'At home', items: [{ bucketShown: 'caution' }] }]);
  });

  test('comes back when its deletion is undone', async () => {
    storeMeal(services.storage, CURRENT_DATE, { name: 'Lentil soup' });
    await renderApp(services, '/log');
    await pressButton(/Lentil soup/);
    await pressButton('Delete');
    await expectText(/No meals yet/);

    await pressButton('Undo');

    await expectText('Lentil soup');
  });

  test('from the watch stays Unknown, and shows what its name mentions', async () => {
    storeMeal(services.storage, CURRENT_DATE, { name: 'Cheese toast' }, { id: 'watch', method: 'voice' });

    await renderApp(services, '/log/meal?id=watch');

    await expectText(/The name mentions .*dairy/);
    expect(screen.getByText('Unknown')).toBeOnTheScreen();
  });

  test('leaves Home at local midnight', async () => {
    storeMeal(services.storage, CURRENT_DATE, { name: 'Lentil soup' });
    await renderApp(services);
    await expectText('Lentil soup');

    await act(() => services.clock.setCurrentDate(new Date('2027-01-11T00:00')));

    await expectText('Nothing logged today');
  });

  test('from yesterday is one step back in the Day range', async () => {
    storeMeal(services.storage, subDays(CURRENT_DATE, 1), { name: 'Lentil soup' });
    await renderApp(services, '/log');

    await pressButton('Previous day');

    await expectText('Lentil soup');
  });

  test.each(['/', '/log', '/log/meal?id=meal', '/log/reaction', '/log/reactions/reaction'])(
    'shows its verdict with the disclaimer at %s',
    async (path) => {
      storeMeal(services.storage, CURRENT_DATE, { bucketShown: 'avoid' }, { id: 'meal' });
      storeReaction(services.storage, CURRENT_DATE, { id: 'reaction' });

      await renderApp(services, path);

      await expectText('Avoid');
      await expectText(DISCLAIMER);
    },
  );
});

describe('reactions', () => {
  test('symptoms in a second body system offer the emergency screen', async () => {
    await renderApp(services, '/log/reaction');
    await pressButton('Itching', 'checkbox');
    expect(screen.queryByText('Open emergency help')).not.toBeOnTheScreen();

    await pressButton('Nausea', 'checkbox');
    await pressButton('Open emergency help');

    await expectText(/Use epinephrine now/);
  });

  test('the emergency screen opens from the form when storage is full', async () => {
    services.storage.isFull = true;
    await renderApp(services, '/log/reaction');

    await pressButton('Tight throat', 'checkbox');
    await pressButton('Open emergency help');

    await expectText(/Use epinephrine now/);
  });

  test('a dose joins the reaction whose form opened the emergency screen', async () => {
    await renderApp(services, '/log/reaction');
    await pressButton('Tight throat', 'checkbox');
    await pressButton('Open emergency help');
    await pressButton(/Dose given/);

    await pressButton('Close');
    await pressButton('Alcohol', 'checkbox');
    await pressButton('Save');

    expect(readRecords('reactions')).toMatchObject([
      {
        symptoms: ['throat-tightness'],
        treatments: ['epinephrine'],
        doseTimes: [CURRENT_DATE.toISOString()],
        cofactors: ['alcohol'],
      },
    ]);
  });

  test('before onboarding, two doses make one reaction record', async () => {
    services = createTestServices();
    services.clock.setCurrentDate(CURRENT_DATE);
    await renderApp(services, '/emergency');

    await pressButton(/Dose given/);
    await act(() => services.clock.setCurrentDate(addMinutes(CURRENT_DATE, 6)));
    await pressButton('Another dose given');

    expect(readRecords('reactions').map(({ doseTimes }) => doseTimes.length)).toEqual([2]);
  });

  test('with full storage, the dose timer runs and does not claim a record', async () => {
    services.storage.isFull = true;
    await renderApp(services, '/emergency');

    await pressButton(/Dose given/);

    await expectText('5:00');
    expect(screen.queryByText(/in your log/)).not.toBeOnTheScreen();
  });

  test('a night reaction shows the meals and exposures of the evening before', async () => {
    const onsetDate = new Date('2027-01-10T01:00');
    storeReaction(services.storage, onsetDate);
    storeMeal(services.storage, subHours(onsetDate, 6), { name: 'Chili' });
    storeMeal(services.storage, subHours(onsetDate, 13), { name: 'Lentil soup' });
    storeExposure(services.storage, subHours(onsetDate, 10), { name: 'Ibuprofen' });
    await renderApp(services, '/log');

    await pressButton(/Chili, 6 h earlier, and 1 more/);

    expect(await screen.findByRole('button', { name: /Ibuprofen.*10 h earlier/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Chili.*Sat 7:00 PM.*6 h earlier/ })).toBeOnTheScreen();
    expect(screen.queryByText('Lentil soup')).not.toBeOnTheScreen();
  });

  test('a tick bite is logged as a timed exposure', async () => {
    await renderApp(services, '/log');
    await pressButton('Add to your log');
    await pressButton(/An exposure/);

    await pressButton('Tick bite', 'radio');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Tick bite.*2:00 PM/ })).toBeOnTheScreen();
  });
});

describe('check-ins', () => {
  const getNotifications = () => [...services.notifications.scheduled.values()];

  async function logMealWithCheckIns(text) {
    storeSetting(services.storage, 'check-ins-enabled', true);
    await renderApp(services);
    await logTextMeal(text);
  }

  async function toggleCheckIns(isOn) {
    await fireEvent(await screen.findByLabelText('Check in after meals'), 'valueChange', isOn);
  }

  test('are off by default', async () => {
    await renderApp(services);

    await logTextMeal('bacon');

    expect(getNotifications()).toEqual([]);
  });

  test('come 4 hours after the meal once switched on', async () => {
    await renderApp(services, '/log/meal?name=Bacon&bucket=avoid');

    await toggleCheckIns(true);
    await pressButton('Save');

    expect(getNotifications()).toMatchObject([{ date: addHours(CURRENT_DATE, 4) }]);
  });

  test('stay off when notifications are refused', async () => {
    services.notifications.isPermitted = false;
    await renderApp(services, '/log/meal?name=Bacon&bucket=avoid');

    await toggleCheckIns(true);

    await expectText(/Check-ins need notifications/);
    expect(readRecords('check-ins-enabled')).toEqual([]);
  });

  test('show no health detail', async () => {
    await logMealWithCheckIns('bacon');

    const [{ title, body }] = getNotifications();

    expect(`${title} ${body}`).not.toMatch(/bacon|avoid|meal|reaction|symptom|allerg/i);
  });

  test('open the reaction form', async () => {
    await logMealWithCheckIns('bacon');

    await act(() => services.notifications.tap(getNotifications()[0]));

    await expectText('What do you feel?');
  });

  test('are cancelled with their meal', async () => {
    await logMealWithCheckIns('bacon');

    await pressButton(/Bacon/);
    await pressButton('Delete');

    expect(getNotifications()).toEqual([]);
  });

  test('are cancelled when switched off', async () => {
    await logMealWithCheckIns('bacon');

    await pressButton(/Bacon/);
    await toggleCheckIns(false);

    expect(getNotifications()).toEqual([]);
  });
});
