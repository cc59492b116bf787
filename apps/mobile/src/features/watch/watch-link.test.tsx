import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { storeRecord, storeSetting } from '../../../../../dev/fakes/stored-records.ts';
import mealLogged from '../../../../../packages/watch-core/Fixtures/meal-logged.json';
import mealStored from '../../../../../packages/watch-core/Fixtures/meal-stored.json';
import {
  createOnboardedServices,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/render-app.tsx';
import { signInServices, signOutFromProfile } from '../../../test/sign-in.ts';
import { ServicesContext } from '../../services/index.ts';
import { WatchStatusRow } from './index.ts';

const MEAL_ID = mealLogged.payload.id;
const MEAL_MESSAGE = JSON.stringify(mealLogged);
const NEWER_MESSAGE = JSON.stringify({ ...mealLogged, version: 2 });
const MEAL_PATH = `/log/meal?id=${MEAL_ID}`;
/** The import runs on every screen, and this one is quick to render. */
const PLAIN_PATH = '/emergency/number';

let services;

beforeEach(() => {
  services = createOnboardedServices();
  services.clock.setCurrentDate(new Date('2027-01-10T18:00:00Z'));
  services.watchLink.setStatus('installed');
});

function receiveMessage(json) {
  return act(() => services.watchLink.receiveMessage(json));
}

function readStoredMeals() {
  return services.storage
    .getAllKeys()
    .filter((key) => key.startsWith('meals/'))
    .map((key) => JSON.parse(services.storage.getString(key)).value);
}

function getSentMessages() {
  return services.watchLink.sentMessages.map((json) => JSON.parse(json));
}

async function openImportedMeal() {
  services.watchLink.receiveMessage(MEAL_MESSAGE);
  await renderApp(services, PLAIN_PATH);
  await restartApp(services, MEAL_PATH);
}

describe('a meal from the watch', () => {
  test('is stored as unknown, ready to sync, and acknowledged', async () => {
    await renderApp(services, PLAIN_PATH);

    await receiveMessage(MEAL_MESSAGE);

    expect(readStoredMeals()).toEqual([
      {
        id: MEAL_ID,
        eatenAt: '2027-01-10T17:30:00Z',
        updatedAt: '2027-01-10T18:00:00.000Z',
        method: 'voice',
        items: [
          { name: 'Mac and cheese', bucketShown: 'unknown', ingredientKeys: [] },
          { name: 'Café au lait', bucketShown: 'unknown', ingredientKeys: [] },
        ],
        notes: '',
        symptomNote: null,
      },
    ]);
    expect(getSentMessages()).toEqual([mealStored]);
    expect(services.watchLink.listMessages()).toEqual([]);
  });

  test('is imported at launch when it arrived while the app was closed', async () => {
    services.watchLink.receiveMessage(MEAL_MESSAGE);

    await renderApp(services, PLAIN_PATH);

    expect(readStoredMeals()).toHaveLength(1);
  });

  test('shows what its name mentions', async () => {
    await openImportedMeal();

    expect(await screen.findAllByText('The name mentions dairy')).not.toHaveLength(0);
  });

  test('is stored once and acknowledged again when it is resent after a restart', async () => {
    await renderApp(services, PLAIN_PATH);
    await receiveMessage(MEAL_MESSAGE);
    await restartApp(services, PLAIN_PATH);

    await receiveMessage(MEAL_MESSAGE);

    expect(readStoredMeals()).toHaveLength(1);
    expect(getSentMessages()).toEqual([mealStored, mealStored]);
  });

  test('keeps its own time when it arrives after a later meal', async () => {
    const laterMeal = { id: 'watch-later', eatenAt: '2027-01-10T17:45:00Z', itemNames: ['Tea'] };
    await renderApp(services, PLAIN_PATH);

    await receiveMessage(JSON.stringify({ ...mealLogged, payload: laterMeal }));
    await receiveMessage(MEAL_MESSAGE);

    expect(readStoredMeals()).toMatchObject([
      { id: laterMeal.id, eatenAt: laterMeal.eatenAt },
      { id: MEAL_ID, eatenAt: mealLogged.payload.eatenAt },
    ]);
  });

  test('keeps the user’s edit when it is resent', async () => {
    await openImportedMeal();
    await enterText('Notes (optional)', 'Half a portion');
    await pressButton('Save');

    await receiveMessage(MEAL_MESSAGE);

    expect(readStoredMeals()).toMatchObject([{ notes: 'Half a portion' }]);
  });

  test('stays deleted when it is resent after a restart', async () => {
    await openImportedMeal();
    await pressButton('Delete');
    await restartApp(services, PLAIN_PATH);

    await receiveMessage(MEAL_MESSAGE);

    expect(readStoredMeals()).toEqual([]);
    expect(getSentMessages()).toEqual([mealStored, mealStored]);
  });

  test('stays deleted when it is resent after signing out', async () => {
    await signInServices(services);
    await openImportedMeal();
    await pressButton('Delete');
    await restartApp(services, '/profile');
    await signOutFromProfile();

    await receiveMessage(MEAL_MESSAGE);

    expect(readStoredMeals()).toEqual([]);
  });

  test('is not acknowledged when the storage is full', async () => {
    await renderApp(services, PLAIN_PATH);
    services.storage.isFull = true;

    await receiveMessage(MEAL_MESSAGE);

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(getSentMessages()).toEqual([]);
  });

  test('is imported at the next launch after a failed write', async () => {
    await renderApp(services, PLAIN_PATH);
    services.storage.isFull = true;
    await receiveMessage(MEAL_MESSAGE);
    services.storage.isFull = false;

    await restartApp(services, PLAIN_PATH);

    expect(readStoredMeals()).toHaveLength(1);
  });

  test('gets no check-in on the phone, while a meal logged on the phone does', async () => {
    await openImportedMeal();
    storeRecord(services.storage, 'meals', { ...readStoredMeals()[0], id: 'phone-meal' });
    await restartApp(services, MEAL_PATH);

    await fireEvent(await screen.findByLabelText('Check in after meals'), 'valueChange', true);

    expect([...services.notifications.scheduled.keys()]).toEqual(['check-in/phone-meal']);
  });
});

describe('an unreadable message', () => {
  test.each([
    ['malformed', MEAL_MESSAGE.slice(0, -5)],
    ['newer', NEWER_MESSAGE],
  ])('that is %s is not acknowledged, and blocks no other meal', async (_title, json) => {
    services.watchLink.receiveMessage(json);
    services.watchLink.receiveMessage(MEAL_MESSAGE);

    await renderApp(services, PLAIN_PATH);

    expect(readStoredMeals()).toHaveLength(1);
    expect(getSentMessages()).toEqual([mealStored]);
  });

  test('of a newer version stays in the inbox', async () => {
    await renderApp(services, PLAIN_PATH);

    await receiveMessage(NEWER_MESSAGE);

    expect(services.watchLink.listMessages()).toMatchObject([{ json: NEWER_MESSAGE }]);
  });
});

describe('the settings', () => {
  test('reach a watch app that is installed later', async () => {
    services.watchLink.setStatus('not-installed');
    storeSetting(services.storage, 'check-ins-enabled', true);
    await renderApp(services, PLAIN_PATH);

    await act(() => services.watchLink.setStatus('installed'));

    expect(JSON.parse(services.watchLink.context).payload).toEqual({
      apiUrl: process.env.TEST_API_URL,
      emergencyNumber: '911',
      areCheckInsEnabled: true,
    });
  });

  test('follow a change of the emergency number', async () => {
    await renderApp(services, PLAIN_PATH);

    await enterText('Number', '999');
    await pressButton('Save');

    expect(JSON.parse(services.watchLink.context).payload.emergencyNumber).toBe('999');
  });
});

describe('the status row', () => {
  beforeEach(() =>
    render(
      <ServicesContext value={services}>
        <WatchStatusRow />
      </ServicesContext>,
    ),
  );

  test.each([
    ['unsupported', /needs an iPhone/],
    ['not-paired', /No watch is paired/],
    ['not-installed', /Install Alpha-Gal/],
    ['installed', /^Installed/],
  ])('describes the status %s', async (status, expected) => {
    await act(() => services.watchLink.setStatus(status));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('asks for an update when a newer message waits', async () => {
    await receiveMessage(NEWER_MESSAGE);

    expect(screen.getByText(/Update this app/)).toBeOnTheScreen();
  });
});
