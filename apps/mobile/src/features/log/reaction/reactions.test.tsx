import { act, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';

import { storeExposure, storeMeal, storeReaction } from '../../../../../../dev/fakes/stored-log.ts';
import { expectText, MEAL_FIELD, readRecords } from '../../../../test/log.ts';
import {
  createOnboardedServices,
  createTestServices,
  enterText,
  pressButton,
  renderApp,
} from '../../../../test/render-app.tsx';

const CURRENT_DATE = new Date('2027-01-10T14:00');

let services;

beforeEach(() => {
  services = createOnboardedServices();
  services.clock.setCurrentDate(CURRENT_DATE);
});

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

  expect(readRecords(services, 'reactions')).toMatchObject([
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

  expect(readRecords(services, 'reactions').map(({ doseTimes }) => doseTimes.length)).toEqual([2]);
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

async function logItching() {
  await renderApp(services);
  await pressButton('Log a reaction');
  await pressButton('Itching', 'checkbox');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Itching' });
}

test('saving a new reaction shows what came before it', async () => {
  storeMeal(services.storage, subHours(CURRENT_DATE, 6), { name: 'Chili' });

  await logItching();

  expect(screen.getByRole('button', { name: /Chili.*6 h earlier/ })).toBeOnTheScreen();
});

test('Back from a saved reaction skips its form', async () => {
  await logItching();

  await pressButton('Back');

  await expectText('Nothing logged today');
});

test('an earlier meal that is added from a reaction shows under it', async () => {
  await logItching();

  await pressButton(/Add an earlier meal/);
  await enterText('When did you eat?', 'Jan 10, 2027, 9:00 AM');
  await enterText(MEAL_FIELD, 'sausage');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Sausage.*5 h earlier/ })).toBeOnTheScreen();
});
