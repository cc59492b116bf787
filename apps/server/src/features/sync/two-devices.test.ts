import { create as createAxios } from 'axios';
import { range } from 'es-toolkit';

import { startTemporaryServer } from '../../../../../dev/server/start-dev-server.ts';
import { createTestAccount } from '../../../../../dev/server/test-accounts.ts';
import { currentAccount } from '../../../../mobile/src/features/account/records.ts';
import { createSyncScheduler } from '../../../../mobile/src/features/account/sync/sync-scheduler.ts';
import { buildMeal, collections, createSyncDevice } from '../../../../mobile/test/sync-device.ts';
import { simulateSync } from '../../../../mobile/test/sync-simulation.ts';

// The phone's sync engine against the real server. It needs no React Native, so it runs here on Node.

const EARLIER = new Date('2027-01-01T12:00:00.000Z');
const LATER = new Date('2027-01-02T12:00:00.000Z');

const server = await startTemporaryServer();
afterAll(server.stop);

let user, http;
beforeEach(async () => {
  const account = await createTestAccount(createAxios({ baseURL: server.url, proxy: false }));
  user = account.user;
  http = createAxios({ baseURL: server.url, proxy: false, headers: account.headers });
});

function createDevice(currentDate = EARLIER) {
  return createSyncDevice({ user, http, clock: { getCurrentDate: () => currentDate } });
}

function buildTolerance(status) {
  return { id: 'gelatin', status, note: '', observedOn: '2027-01-01' };
}

function buildHealthProfile(sensitivityLevel, anaphylaxisHistory = 'no') {
  return {
    id: 'current',
    value: { sensitivityLevel, anaphylaxisHistory, disclaimerAcceptedAt: EARLIER.toISOString() },
  };
}

async function readServerRecords(collectionName) {
  return (await http.get(`/${collectionName}`)).data.records;
}

test.each(range(1, 11))(
  'two devices converge on the latest edits under the faults of seed %i',
  async (seed) => {
    await expect(simulateSync(server.url, seed)).resolves.toBeGreaterThan(0);
  },
);

test('one refused entry does not block the others', async () => {
  const device = createDevice();
  for (const id of ['a', 'b', 'invalid/id', 'c']) device.save('meals', buildMeal(id));

  await device.sync();

  expect(device.getRecords('meals').map(({ syncState }) => syncState)).toEqual([
    'synced',
    'synced',
    'failed',
    'synced',
  ]);
});

test('entries that together exceed the body limit are all uploaded', async () => {
  const device = createDevice();
  for (const index of range(200)) device.save('meals', buildMeal(`meal-${index}`, '語'.repeat(2000)));

  await device.sync();

  expect(await readServerRecords('meals')).toHaveLength(200);
});

test('a record saved again after its deletion stays, even with a slow clock', async () => {
  const [fastDevice, slowDevice] = [createDevice(LATER), createDevice(EARLIER)];
  fastDevice.remove('tolerances', 'gelatin');
  await fastDevice.sync();
  await slowDevice.sync();

  slowDevice.save('tolerances', buildTolerance('reacts'));
  await slowDevice.sync();

  expect(await readServerRecords('tolerances')).toMatchObject([{ status: 'reacts' }]);
});

test('a reply that arrives after signing out is not stored', async () => {
  const firstDevice = createDevice();
  firstDevice.save('meals', buildMeal('a'));
  await firstDevice.sync();
  const device = createDevice();
  http.interceptors.response.use((response) => {
    if (response.config.url === '/meals') device.store.dispatch(currentAccount.remove());
    return response;
  });

  await expect(device.sync()).rejects.toThrow('signInId changed');

  expect(device.getRecords('meals')).toEqual([]);
});

test("a Wi-Fi portal's page does not mark an entry as synced", async () => {
  const device = createDevice();
  await device.sync();
  device.save('meals', buildMeal('a'));
  http.defaults.adapter = async (config) => ({ config, status: 200, headers: {}, data: '<html></html>' });

  await expect(device.sync()).rejects.toThrow();

  expect(device.getRecords('meals')[0].syncState).toBeUndefined();
});

describe.each([
  ['the account', LATER, EARLIER],
  ['the phone', EARLIER, LATER],
])('the first sync, when %s has the later change', (_title, accountDate, phoneDate) => {
  /** Returns the merged record, after checking that the phone and the server agree on it. */
  async function mergeRecords(collectionName, accountRecord, phoneRecord) {
    const [accountDevice, phone] = [createDevice(accountDate), createDevice(phoneDate)];
    if (accountRecord) accountDevice.save(collectionName, accountRecord);
    else accountDevice.remove(collectionName, phoneRecord.id);
    await accountDevice.sync();
    phone.save(collectionName, phoneRecord);
    await phone.sync();
    expect(phone.getRecords(collectionName)).toMatchObject(await readServerRecords(collectionName));
    return phone.getRecords(collectionName)[0];
  }

  test.each([
    [2, 4],
    [4, 2],
  ])('keeps the higher of level %i in the account and %i on the phone', async (accountLevel, phoneLevel) => {
    const { value } = await mergeRecords(
      'health-profile',
      buildHealthProfile(accountLevel),
      buildHealthProfile(phoneLevel),
    );

    expect(value.sensitivityLevel).toBe(4);
  });

  test("combines the phone's higher level with the account's history of anaphylaxis", async () => {
    const { value } = await mergeRecords(
      'health-profile',
      buildHealthProfile(1, 'yes'),
      buildHealthProfile(3, 'no'),
    );

    expect(value).toMatchObject({ sensitivityLevel: 3, anaphylaxisHistory: 'yes' });
  });

  test.each([
    ['reacts', 'tolerated'],
    ['tolerated', 'reacts'],
    [null, 'reacts'],
  ])('keeps "reacts" from %s in the account and %s on the phone', async (accountStatus, phoneStatus) => {
    const accountRecord = accountStatus && buildTolerance(accountStatus);

    const { status } = await mergeRecords('tolerances', accountRecord, buildTolerance(phoneStatus));

    expect(status).toBe('reacts');
  });
});

test('a "reacts" entry kept from an earlier account applies on the phone, and is not uploaded', async () => {
  const [accountDevice, phone] = [createDevice(LATER), createDevice()];
  accountDevice.save('tolerances', buildTolerance('tolerated'));
  await accountDevice.sync();
  const keptEntry = { ...buildTolerance('reacts'), updatedAt: EARLIER.toISOString(), syncState: 'synced' };
  phone.store.dispatch(collections.tolerances.replace([keptEntry]));

  await phone.sync();

  expect(phone.getRecords('tolerances')).toMatchObject([{ status: 'reacts' }]);
  expect(await readServerRecords('tolerances')).toMatchObject([{ status: 'tolerated' }]);
});

describe('the scheduler', () => {
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
    return vi.useRealTimers;
  });

  test('retries a failing sync without end, at intervals that grow to at most five minutes', async () => {
    const attemptTimes = [];
    const scheduler = createSyncScheduler(() => Promise.reject(attemptTimes.push(Date.now())), vi.fn());

    scheduler.requestSync();
    await vi.advanceTimersByTimeAsync(24 * 3_600_000);

    const intervals = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
    expect(intervals[0]).toBeLessThanOrEqual(2000);
    expect(intervals.at(-1)).toBeGreaterThanOrEqual(150_000);
    expect(intervals.length).toBeGreaterThanOrEqual(24 * 12);
  });

  test('answers the requests made during a sync with one more sync', async () => {
    const sync = vi.fn(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    const scheduler = createSyncScheduler(sync, vi.fn());

    for (let index = 0; index < 5; index++) scheduler.requestSync();
    await vi.advanceTimersByTimeAsync(60_000);

    expect(sync).toHaveBeenCalledTimes(2);
  });
});
