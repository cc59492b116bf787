import { act, fireEvent, screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';

import { storeSetting } from '../../../../../../dev/fakes/stored-records.ts';
import { expectText, logTextMeal, readRecords } from '../../../../test/log.ts';
import {
  createOnboardedServices,
  createTestServices,
  pressButton,
  renderApp,
} from '../../../../test/render-app.tsx';
import { signInServices } from '../../../../test/sign-in.ts';
import { buildMeal, createSyncDevice } from '../../../../test/sync-device.ts';

const CURRENT_DATE = new Date('2027-01-10T14:00');

let services;

beforeEach(() => {
  services = createOnboardedServices();
  services.clock.setCurrentDate(CURRENT_DATE);
});

const getNotifications = () => [...services.notifications.scheduled.values()];

async function logMealWithCheckIns(text) {
  storeSetting(services.storage, 'check-ins-enabled', true);
  await renderApp(services);
  await logTextMeal(text);
}

async function toggleCheckIns(isOn) {
  await fireEvent(await screen.findByLabelText('Check in after meals'), 'valueChange', isOn);
}

test('check-ins are off by default', async () => {
  await renderApp(services);

  await logTextMeal('bacon');

  expect(getNotifications()).toEqual([]);
});

test('check-ins come 4 hours after the meal once switched on', async () => {
  await renderApp(services, '/log/meal?name=Bacon&bucket=avoid');

  await toggleCheckIns(true);
  await pressButton('Save');

  expect(getNotifications()).toMatchObject([{ date: addHours(CURRENT_DATE, 4) }]);
});

test('check-ins stay off when notifications are refused', async () => {
  services.notifications.isPermitted = false;
  await renderApp(services, '/log/meal?name=Bacon&bucket=avoid');

  await toggleCheckIns(true);

  await expectText(/Check-ins need notifications/);
  expect(readRecords(services, 'check-ins-enabled')).toEqual([]);
});

test('check-ins show no health detail', async () => {
  await logMealWithCheckIns('bacon');

  const [{ title, body }] = getNotifications();

  expect(`${title} ${body}`).not.toMatch(/bacon|avoid|meal|reaction|symptom|allerg/i);
});

test('check-ins open the reaction form', async () => {
  await logMealWithCheckIns('bacon');

  await act(() => services.notifications.tap(getNotifications()[0]));

  await expectText('What do you feel?');
});

test('check-ins are cancelled with their meal', async () => {
  await logMealWithCheckIns('bacon');

  await pressButton(/Bacon/);
  await pressButton('Delete');

  expect(getNotifications()).toEqual([]);
});

test('check-ins are cancelled when switched off', async () => {
  await logMealWithCheckIns('bacon');

  await pressButton(/Bacon/);
  await toggleCheckIns(false);

  expect(getNotifications()).toEqual([]);
});

describe('a meal from another phone', () => {
  let otherPhone;

  beforeEach(async () => {
    storeSetting(services.storage, 'check-ins-enabled', true);
    const { user, headers } = await signInServices(services);
    const { http } = createTestServices();
    Object.assign(http.defaults.headers.common, headers);
    otherPhone = createSyncDevice({ user, http, clock: services.clock });
  });

  async function syncMeal(eatenDate) {
    otherPhone.save('meals', { ...buildMeal('meal-1'), eatenAt: eatenDate.toISOString() });
    await otherPhone.sync();
    await renderApp(services);
    await expectText(/Grilled chicken sandwich/);
  }

  test('gets a check-in while its time is ahead', async () => {
    await syncMeal(subHours(CURRENT_DATE, 1));

    expect(getNotifications()).toMatchObject([{ date: addHours(CURRENT_DATE, 3) }]);
  });

  test('gets no check-in once its time has passed', async () => {
    await syncMeal(subHours(CURRENT_DATE, 5));

    expect(getNotifications()).toEqual([]);
  });

  test('loses its check-in when that phone deletes it', async () => {
    await syncMeal(subHours(CURRENT_DATE, 1));
    await screen.unmount();
    otherPhone.remove('meals', 'meal-1');
    await otherPhone.sync();

    await renderApp(services);

    await expectText('Nothing logged today');
    expect(getNotifications()).toEqual([]);
  });
});
