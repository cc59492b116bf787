import { act, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import { storeMeal, storeReaction } from '../../../../../../dev/fakes/stored-log.ts';
import { storeHealthProfile } from '../../../../../../dev/fakes/stored-records.ts';
import { expectText, logTextMeal, readRecords } from '../../../../test/log.ts';
import {
  createOnboardedServices,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from '../../../../test/render-app.tsx';
import { DISCLAIMER } from '../../../ui/index.ts';

const CURRENT_DATE = new Date('2027-01-10T14:00');

let services;

beforeEach(() => {
  services = createOnboardedServices();
  services.clock.setCurrentDate(CURRENT_DATE);
});

test('a saved meal keeps its bucket through a change of level and an edit', async () => {
  await renderApp(services);
  await logTextMeal('cheese');
  storeHealthProfile(services.storage, 1);
  await restartApp(services);

  await pressButton(/Cheese/);
  await enterText('Notes (optional)', 'At home');
  await pressButton('Save');

  await expectText('Caution');
  expect(readRecords(services, 'meals')).toMatchObject([
    { notes: 'At home', items: [{ bucketShown: 'caution' }] },
  ]);
});

test('a saved meal comes back when its deletion is undone', async () => {
  storeMeal(services.storage, CURRENT_DATE, { name: 'Lentil soup' });
  await renderApp(services, '/log');
  await pressButton(/Lentil soup/);
  await pressButton('Delete');
  await expectText(/No meals yet/);

  await pressButton('Undo');

  await expectText('Lentil soup');
});

test('a saved meal from the watch stays Unknown, and shows what its name mentions', async () => {
  storeMeal(services.storage, CURRENT_DATE, { name: 'Cheese toast' }, { id: 'watch', method: 'voice' });

  await renderApp(services, '/log/meal?id=watch');

  await expectText(/The name mentions .*dairy/);
  expect(screen.getByText('Unknown')).toBeOnTheScreen();
});

test('a saved meal leaves Home at local midnight', async () => {
  storeMeal(services.storage, CURRENT_DATE, { name: 'Lentil soup' });
  await renderApp(services);
  await expectText('Lentil soup');

  await act(() => services.clock.setCurrentDate(new Date('2027-01-11T00:00')));

  await expectText('Nothing logged today');
});

test('a saved meal from yesterday is one step back in the Day range', async () => {
  storeMeal(services.storage, subDays(CURRENT_DATE, 1), { name: 'Lentil soup' });
  await renderApp(services, '/log');

  await pressButton('Previous day');

  await expectText('Lentil soup');
});

test.each(['/', '/log', '/log/meal?id=meal', '/log/reaction', '/log/reactions/reaction'])(
  'a saved meal shows its verdict with the disclaimer at %s',
  async (path) => {
    storeMeal(services.storage, CURRENT_DATE, { bucketShown: 'avoid' }, { id: 'meal' });
    storeReaction(services.storage, CURRENT_DATE, { id: 'reaction' });

    await renderApp(services, path);

    await expectText('Avoid');
    await expectText(DISCLAIMER);
  },
);

test('a reaction’s row names the meal with the worst verdict, not the latest', async () => {
  storeReaction(services.storage, CURRENT_DATE);
  storeMeal(services.storage, subHours(CURRENT_DATE, 6), { name: 'Steak', bucketShown: 'avoid' });
  storeMeal(services.storage, subHours(CURRENT_DATE, 3), { name: 'Salad', bucketShown: 'safe' });

  await renderApp(services, '/log');

  await expectText('Steak, 6 h earlier, and 1 more');
});

test('a screen reader gets the counts of the chart’s entries', async () => {
  storeMeal(services.storage, subHours(CURRENT_DATE, 6), {});
  storeReaction(services.storage, CURRENT_DATE);

  await renderApp(services, '/log');

  expect(await screen.findByRole('img', { name: /1 meal, 1 reaction, 0 exposures/ })).toBeOnTheScreen();
});
