import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { subDays } from 'date-fns/subDays';
import { range } from 'es-toolkit';

import { storeMeal, storeReaction } from '../../../../../dev/fakes/stored-log.ts';
import { storeRecord, storeSetting } from '../../../../../dev/fakes/stored-records.ts';
import { expectText } from '../../../test/log.ts';
import { createOnboardedServices, enterText, pressButton, renderApp } from '../../../test/render-app.tsx';
import { DISCLAIMER } from '../../ui/index.ts';

const CURRENT_DATE = new Date('2027-01-10T14:00');

let services;

beforeEach(() => {
  services = createOnboardedServices();
  services.clock.setCurrentDate(CURRENT_DATE);
  storeSetting(services.storage, 'premium-until', '2028-01-01T00:00:00.000Z');
});

/** One meal a day from yesterday backwards; a reaction follows the newest `reactionCount`. */
function storeDairyMeals(mealCount, reactionCount = 0) {
  for (const index of range(mealCount)) {
    const date = subDays(CURRENT_DATE, index + 1);
    storeMeal(services.storage, date, { name: `Pizza ${index}`, ingredientKeys: ['dairy'] });
    if (index < reactionCount) storeReaction(services.storage, addHours(date, 5));
  }
}

function readStorage() {
  return Object.fromEntries(
    services.storage.getAllKeys().map((key) => [key, services.storage.getString(key)]),
  );
}

function readRecord(key) {
  return JSON.parse(services.storage.getString(key) ?? '{}').value;
}

test.each(['/trends', '/trends/entries?id=all-meals', '/calibration', '/export'])(
  'after Premium has expired, %s is locked',
  async (url) => {
    storeSetting(services.storage, 'premium-until', '2027-01-01T00:00:00.000Z');

    await renderApp(services, url);

    await expectText('Unlock with Premium');
  },
);

describe('trends', () => {
  test('an empty log offers to log a meal', async () => {
    await renderApp(services, '/trends');

    await expectText('Nothing to count yet');
  });

  test('counts carry the disclaimer and deny a cause', async () => {
    storeDairyMeals(6, 4);

    await renderApp(services, '/trends');

    await expectText('Counts, not causes');
    await expectText(DISCLAIMER);
  });

  test('a small sample states the minimum instead of a count', async () => {
    storeDairyMeals(2, 2);

    await renderApp(services, '/trends');

    await expectText(/at least 3 logged meals. Too few to count: Dairy/);
  });

  test('an ingredient opens the meals behind each side of its count', async () => {
    storeDairyMeals(6, 4);
    await renderApp(services, '/trends');

    await pressButton(/Dairy.*Followed by a reaction 4 of 6 times/);
    await expectText('Pizza 0');
    await pressButton('No reaction (2)', 'tab');

    await expectText('Pizza 5');
    expect(screen.queryByText('Pizza 0')).toBeNull();
  });

  test('a screen reader gets a summary of the weekly chart', async () => {
    storeDairyMeals(6, 4);

    await renderApp(services, '/trends');

    const name = /1 of 14 weeks had a reaction. The most was 4, in the week of January 3/;
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });

  test('the year includes a reaction that 90 days leave out', async () => {
    storeReaction(services.storage, subDays(CURRENT_DATE, 364));
    await renderApp(services, '/trends');

    await pressButton('Year', 'tab');

    expect(await screen.findByRole('heading', { name: '1 reaction' })).toBeOnTheScreen();
  });
});

describe('calibration', () => {
  const UNSURE = 'I’m not sure';

  async function answerQuestions(dairyAnswer, additivesAnswer = UNSURE) {
    await renderApp(services, '/calibration');
    await pressButton('Start the review');
    for (const answer of [dairyAnswer, UNSURE, additivesAnswer, UNSURE, 'No']) {
      await pressButton(answer, 'radio');
      await pressButton('Continue');
    }
  }

  test('a declined proposal changes nothing', async () => {
    await answerQuestions(/had symptoms/);
    await expectText(/You said that you have reacted to dairy/);

    await pressButton('Keep my settings');

    expect(readRecord('tolerances/dairy')).toBeUndefined();
  });

  test('only the selected proposals are saved', async () => {
    await answerQuestions(/had symptoms/, /stay away/);

    await pressButton(/Dairy: record a reaction/, 'checkbox');
    await pressButton('Accept 1 change');

    expect(readRecord('health-profile/current').value.sensitivityLevel).toBe(3);
    expect(readRecord('tolerances/dairy')).toBeUndefined();
  });

  test('a recorded reaction keeps the note of the tolerance that it replaces', async () => {
    const tolerance = { id: 'dairy', status: 'tolerated', note: 'Hard cheese', observedOn: '2026-05-01' };
    storeRecord(services.storage, 'tolerances', tolerance);
    await answerQuestions(/had symptoms/);

    await pressButton('Accept 1 change');

    expect(readRecord('tolerances/dairy')).toMatchObject({ status: 'reacts', note: 'Hard cheese' });
  });

  test('a lowering is saved only after the clinician question', async () => {
    storeDairyMeals(5);
    await answerQuestions(/No symptoms/);
    await pressButton(/Dairy: mark as tolerated/, 'checkbox');
    await pressButton('Accept 1 change');
    expect(readRecord('tolerances/dairy')).toBeUndefined();

    await pressButton('Yes, my clinician agreed');

    expect(readRecord('tolerances/dairy').status).toBe('tolerated');
  });
});

describe('export', () => {
  async function shareReport() {
    const button = await screen.findByRole('button', { name: 'Share PDF report' });
    await waitFor(() => expect(button).toBeEnabled());
    await userEvent.press(button);
  }

  async function getSharedReport() {
    await shareReport();
    await waitFor(() => expect(services.sharing.sharedPdfs).toHaveLength(1));
    return services.sharing.sharedPdfs[0];
  }

  test('offline, the report holds the log, medications, labelled vitals and the disclaimer', async () => {
    storeDairyMeals(1, 1);
    storeRecord(services.storage, 'typed-medications', { id: '1', name: 'Sample drops', note: '' });
    services.health.access = 'requested';
    services.connectivity.setOnline(false);
    await renderApp(services, '/export');

    const { fileName, html } = await getSharedReport();

    expect(fileName).toBe('Alpha-gal report 2026-10-13 to 2027-01-10.pdf');
    for (const text of ['Pizza 0', 'Hives', 'Sample drops', 'HRV (SDNN)', DISCLAIMER])
      expect(html).toContain(text);
  });

  test('deselected vitals are not in the report', async () => {
    services.health.access = 'requested';
    await renderApp(services, '/export');

    await pressButton(/Include vitals/, 'checkbox');

    expect((await getSharedReport()).html).not.toContain('HRV');
  });

  test('a report is shared while access to vitals is denied', async () => {
    services.health.access = 'denied';
    await renderApp(services, '/export');

    expect((await getSharedReport()).html).toContain('Not included.');
  });

  test('sharing vitals stores nothing', async () => {
    services.health.access = 'requested';
    await renderApp(services, '/export');
    const storedValues = readStorage();

    await pressButton(/Daily vitals/);

    await waitFor(() => expect(services.sharing.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]));
    expect(readStorage()).toEqual(storedValues);
  });

  test('a custom range limits the spreadsheet', async () => {
    storeDairyMeals(3);
    await renderApp(services, '/export');
    await pressButton('Custom', 'tab');
    await enterText('First day', 'Jan 8, 2027');
    await enterText('Last day', 'Jan 8, 2027');

    await pressButton(/^Meals/);

    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
    expect(services.sharing.sharedFiles[0].text.match(/Pizza \d/g)).toEqual(['Pizza 1']);
  });

  test('a reversed range shows its error and cannot be shared', async () => {
    await renderApp(services, '/export');
    await pressButton('Custom', 'tab');

    await enterText('Last day', 'Jan 8, 2026');

    await expectText('The last day can’t be before the first.');
    expect(screen.getByRole('button', { name: 'Share PDF report' })).toBeDisabled();
  });

  test('a failed share is reported', async () => {
    services.sharing.canShare = false;
    await renderApp(services, '/export');

    await shareReport();

    await expectText(/Couldn’t make the file/);
  });
});
