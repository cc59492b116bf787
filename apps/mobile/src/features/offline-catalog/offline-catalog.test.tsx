import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { storeRecord, storeSetting } from '../../../../../dev/fakes/stored-records.ts';
import { createNodeSqlite } from '../../../test/node-sqlite.ts';
import {
  createOnboardedServices,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/render-app.tsx';

const SCREEN_URL = '/profile/offline';
/** A curated ibuprofen 200 mg gelatin capsule. */
const CAPSULE_ID = 'd4569486-e581-4671-b32c-1903abfa726e:1';
const CAPSULE_URL = `/medications/${encodeURIComponent(CAPSULE_ID)}`;
const AGE_NOTICE = /This copy was saved/;

function createServices({ isPremium = true } = {}) {
  const services = createOnboardedServices();
  if (isPremium) storeSetting(services.storage, 'premium-until', '2099-01-01T00:00:00.000Z');
  return { ...services, sqlite: createNodeSqlite(services.http) };
}

async function createInstalledServices() {
  const services = createServices();
  await renderApp(services, SCREEN_URL);
  await pressButton(/^Download/);
  await screen.findByText('Remove from this phone');
  return services;
}

function editManifest(services, changes) {
  services.http.interceptors.response.use((response) => {
    if (response.config.url === '/snapshots/current') Object.assign(response.data, changes);
    return response;
  });
}

/** Installs a snapshot that is older than the server's, and opens the screen that offers the update. */
async function createOutdatedServices() {
  const services = await createInstalledServices();
  const { data: manifest } = await act(() => services.http.get('/snapshots/current'));
  const [fileName] = services.sqlite.listFiles();
  const builtAt = '2026-12-01T12:00:00.000Z';
  storeSetting(services.storage, 'offline-snapshot', {
    ...manifest,
    fileName,
    builtAt,
    checksum: '0'.repeat(64),
  });
  await restartApp(services, SCREEN_URL);
  return services;
}

/** Makes each download write half of its file, and then wait for its cancellation. */
function stallDownloads({ sqlite }, fileBytes) {
  sqlite.downloadFile = (_url, fileName, { signal, onProgress }) =>
    new Promise((_resolve, reject) => {
      sqlite.files.set(fileName, new Uint8Array(1));
      onProgress(fileBytes / 2);
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });
}

async function restartOffline(services, url) {
  await act(() => services.connectivity.setOnline(false));
  await restartApp(services, url);
}

async function searchIbuprofenOffline(services) {
  await restartOffline(services, '/medications');
  await enterText('Search a medication', 'ibuprofen');
}

async function expectOfflineSearch(services) {
  await searchIbuprofenOffline(services);
  expect(await screen.findAllByText('Review: gelatin')).not.toHaveLength(0);
}

describe('the download', () => {
  test('needs Premium', async () => {
    await renderApp(createServices({ isPremium: false }), SCREEN_URL);

    await pressButton('Unlock with Premium');

    expect(await screen.findByText('Take the database with you')).toBeOnTheScreen();
  });

  test('shows its progress, and a cancelled one leaves no file', async () => {
    const services = createServices();
    stallDownloads(services, (await services.http.get('/snapshots/current')).data.fileBytes);
    await renderApp(services, SCREEN_URL);
    await pressButton(/^Download/);
    await screen.findByText('50%');

    await pressButton('Cancel');

    await screen.findByRole('button', { name: /^Download/ });
    expect(services.sqlite.listFiles()).toEqual([]);
  });

  test('is refused without enough space', async () => {
    const services = createServices();
    services.sqlite.freeBytes = 1000;
    await renderApp(services, SCREEN_URL);

    await pressButton(/^Download/);

    expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
  });

  test('of a newer format asks for an app update', async () => {
    const services = createServices();
    editManifest(services, { formatVersion: 999 });

    await renderApp(services, SCREEN_URL);

    expect(await screen.findByText('Update the app first')).toBeOnTheScreen();
  });

  test('is removed with its file', async () => {
    const services = await createInstalledServices();

    await pressButton('Remove from this phone');
    await pressButton('Yes, remove it');

    await waitFor(() => expect(services.sqlite.listFiles()).toEqual([]));
  });
});

describe('an update', () => {
  test('replaces the previous file', async () => {
    const services = await createOutdatedServices();
    const [previousFileName] = services.sqlite.listFiles();

    await pressButton(/^Update/);

    await screen.findByText('The offline database is ready.');
    expect(services.sqlite.listFiles()).toEqual([expect.not.stringContaining(previousFileName)]);
  });

  test('that is corrupt leaves the previous database working', async () => {
    const services = await createOutdatedServices();
    services.http.interceptors.response.use((response) => {
      if (response.config.url.endsWith('/file')) response.data[response.data.length - 1] ^= 1;
      return response;
    });

    await pressButton(/^Update/);

    await screen.findByText('The download was damaged');
    await expectOfflineSearch(services);
  });

  test('that loses its connection leaves the previous database working', async () => {
    const services = await createOutdatedServices();
    services.http.interceptors.response.use((response) => {
      if (response.config.url.endsWith('/file')) throw new AxiosError('aborted', 'ECONNRESET');
      return response;
    });

    await pressButton(/^Update/);

    await screen.findByText('The download stopped');
    await expectOfflineSearch(services);
  });

  test('that a restart interrupts leaves the previous database working', async () => {
    const services = await createOutdatedServices();
    stallDownloads(services, 0);

    await pressButton(/^Update/);

    await waitFor(() => expect(services.sqlite.listFiles()).toHaveLength(2));
    await expectOfflineSearch(services);
  });
});

describe('with the database', () => {
  test('a search in airplane mode states the age of its data', async () => {
    await searchIbuprofenOffline(await createInstalledServices());

    expect(await screen.findByText(AGE_NOTICE)).toBeOnTheScreen();
  });

  test('a filter works in airplane mode', async () => {
    await searchIbuprofenOffline(await createInstalledServices());

    await pressButton('No known trigger', 'checkbox');

    expect(await screen.findByText(/\d+ of \d+ matches/)).toBeOnTheScreen();
  });

  test('a bottle code leads to its product’s alternatives in airplane mode', async () => {
    await restartOffline(await createInstalledServices(), '/medications/code');
    await enterText('NDC', '0363-0003-20');
    await pressButton('Look up');

    await pressButton(/alternative/i);

    expect(await screen.findByText(/\d+ versions with no known trigger/)).toBeOnTheScreen();
  });

  test('restaurants and their menus open in airplane mode', async () => {
    const services = await createInstalledServices();
    services.location.permission = 'granted';
    await restartOffline(services, '/dining');

    await pressButton(/1201 Broadway/);

    expect(await screen.findByText('Apple Slices')).toBeOnTheScreen();
  });

  test('a server that never answers is not waited for', async () => {
    const services = await createInstalledServices();
    services.medicationSource.searchMedications = () => new Promise(() => {});
    await restartApp(services, '/medications');

    await enterText('Search a medication', 'ibuprofen');

    expect(await screen.findByText(AGE_NOTICE)).toBeOnTheScreen();
  });

  test('a product that the server has delisted is not served from it', async () => {
    const services = await createInstalledServices();
    const { getIngredients } = services.medicationSource;
    services.medicationSource.getIngredients = () => getIngredients('delisted');

    await restartApp(services, CAPSULE_URL);

    expect(await screen.findByText('No longer in our catalog')).toBeOnTheScreen();
  });

  test('a product that it lacks does not read as "not found"', async () => {
    await restartOffline(await createInstalledServices(), '/medications/newer-product');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  test('a saved product’s newer ingredients win over it', async () => {
    const services = await createOutdatedServices();
    const { record, ingredientList } = await act(() => services.medicationSource.getIngredients(CAPSULE_ID));
    record.inactiveIngredientNames.push('Newcomer');
    ingredientList.unrecognizedNames.push({ name: 'Newcomer', role: 'inactive' });
    const saved = { id: CAPSULE_ID, record, ingredientList, acknowledgedNames: [], isDelisted: false };
    storeRecord(services.storage, 'saved-medications', saved);

    await restartOffline(services, CAPSULE_URL);

    await screen.findByText(AGE_NOTICE);
    expect(screen.getAllByText(/Newcomer/)).not.toHaveLength(0);
  });

  test('the end of Premium pauses it and deletes nothing', async () => {
    const services = await createInstalledServices();
    storeSetting(services.storage, 'premium-until', '2020-01-01T00:00:00.000Z');

    await searchIbuprofenOffline(services);

    await screen.findByText('Needs connection');
    await restartApp(services, SCREEN_URL);
    expect(await screen.findByText('Paused')).toBeOnTheScreen();
  });
});
