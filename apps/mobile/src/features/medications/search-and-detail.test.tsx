import { act, screen, userEvent } from '@testing-library/react-native';

import { createFakeMedicationSource } from '../../../../../dev/fakes/medication-source.ts';
import { storeRecord, storeSetting } from '../../../../../dev/fakes/stored-records.ts';
import {
  createOnboardedServices,
  createTestServices,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/render-app.tsx';
import { DISCLAIMER } from '../../ui/index.ts';

function createSampleServices(options) {
  return { ...createOnboardedServices(options), medicationSource: createFakeMedicationSource() };
}

function exhaustQuota(services) {
  services.clock.setCurrentDate(new Date(2027, 0, 10, 23, 59));
  storeSetting(services.storage, 'search-quota', { date: '2027-01-10', medicationIds: [...'abcde'] });
}

async function search(services, term) {
  await renderApp(services, '/medications');
  await enterText('Search a medication', term);
}

describe('a detail', () => {
  test('gives the verdict, the reason, the source and the disclaimer', async () => {
    await renderApp(createSampleServices(), '/medications/sample-gelatin');

    expect(await screen.findByRole('heading', { name: 'Review' })).toBeOnTheScreen();
    expect(screen.getByText(/Usually made from cow or pig/)).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /Source: Commins/ })).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  test('that is flagged says not to stop a treatment', async () => {
    await renderApp(createSampleServices(), '/medications/sample-gelatin');

    expect(await screen.findByText('Don’t stop or refuse a treatment')).toBeOnTheScreen();
  });

  test('of heparin says not to refuse it before giving the reason', async () => {
    await renderApp(createSampleServices(), '/medications/sample-urgent');

    const [firstText] = await screen.findAllByText(/Don’t stop or refuse|Why, at your level/);

    expect(firstText).toHaveTextContent(/Don’t stop or refuse/);
  });

  test('follows a recorded reaction', async () => {
    const services = createSampleServices({ level: 1 });
    storeRecord(services.storage, 'tolerances', {
      id: 'dairy',
      status: 'reacts',
      note: '',
      observedOn: '2027-01-02',
    });

    await renderApp(services, '/medications/sample-trace');

    expect(await screen.findByRole('heading', { name: 'Flagged' })).toBeOnTheScreen();
  });

  test('that is safe at the level says what may come from mammals', async () => {
    await renderApp(createSampleServices(), '/medications/sample-trace');

    expect(
      await screen.findByText('At your level. 2 ingredients may come from mammals. Trace ingredients only.'),
    ).toBeOnTheScreen();
  });

  test('with an incomplete list is unknown', async () => {
    await renderApp(createSampleServices(), '/medications/sample-partial');

    expect(await screen.findByRole('heading', { name: 'Unknown' })).toBeOnTheScreen();
  });

  test('of an NSAID has a note that leaves the verdict alone', async () => {
    await renderApp(createSampleServices(), '/medications/sample-plain');

    expect(await screen.findByText(/NSAID/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'No known trigger' })).toBeOnTheScreen();
  });

  test('links to the label', async () => {
    const services = createSampleServices();
    await renderApp(services, '/medications/sample-plain');

    await pressButton(/Read the full label/);

    expect(services.linkOpener.openedUrls).toEqual([expect.stringMatching(/dailymed.*setid=sample/)]);
  });

  test('does not open before onboarding', async () => {
    await renderApp(createTestServices(), '/medications/sample-plain');

    expect(await screen.findByText('I understand and accept')).toBeOnTheScreen();
  });
});

describe('the quota', () => {
  test('is kept across a restart', async () => {
    const services = createSampleServices();
    await renderApp(services, '/medications/sample-plain');
    await screen.findByText('This product');

    await restartApp(services);

    expect(await screen.findByText('4 of 5 left')).toBeOnTheScreen();
  });

  test('resets at midnight while the app stays open', async () => {
    const services = createSampleServices();
    exhaustQuota(services);
    await renderApp(services);
    await screen.findByText('0 of 5 left');

    await act(() => services.clock.setCurrentDate(new Date(2027, 0, 11)));

    expect(await screen.findByText('5 of 5 left')).toBeOnTheScreen();
  });

  test('also holds for a deep link', async () => {
    const services = createSampleServices();
    exhaustQuota(services);

    await renderApp(services, '/medications/sample-plain');

    expect(await screen.findByText('No searches left today')).toBeOnTheScreen();
  });

  test('is not used by a detail that fails to load', async () => {
    const services = createOnboardedServices();
    services.connectivity.setOnline(false);
    await renderApp(services, '/medications/any');
    await screen.findByText('Needs connection');

    await restartApp(services);

    expect(await screen.findByText('5 of 5 left')).toBeOnTheScreen();
  });

  test('never blocks an emergency product found by search', async () => {
    const services = createOnboardedServices();
    exhaustQuota(services);
    await search(services, 'epipen');

    await userEvent.press((await screen.findAllByRole('button', { name: /EpiPen/ }))[0]);

    expect(await screen.findByText('Do not delay epinephrine')).toBeOnTheScreen();
  });
});

describe('a search', () => {
  test('without a result says what the catalog covers', async () => {
    await search(createOnboardedServices(), 'zzyzx');

    expect(await screen.findByText(/It covers \d+ US medical products/)).toBeOnTheScreen();
  });

  test('offline needs a connection, and runs by itself on reconnect', async () => {
    const services = createOnboardedServices();
    services.connectivity.setOnline(false);
    await search(services, 'ibuprofen');
    await screen.findByText('Needs connection');

    await act(() => services.connectivity.setOnline(true));

    expect(await screen.findByText('Ingredients differ by manufacturer')).toBeOnTheScreen();
  });

  test('that was made before shows offline with its age', async () => {
    const services = createOnboardedServices();
    services.clock.setCurrentDate(new Date(2027, 0, 10, 12));
    await search(services, 'ibuprofen');
    await screen.findByText('Ingredients differ by manufacturer');
    await screen.unmount();
    services.connectivity.setOnline(false);
    services.clock.setCurrentDate(new Date(2027, 0, 10, 14));

    await search(services, 'ibuprofen');

    expect(await screen.findByText(/saved 2 h ago/)).toBeOnTheScreen();
  });
});
