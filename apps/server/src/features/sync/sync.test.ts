import { waitForBlockedQuery } from '../../../test/database-locks.ts';
import { createTestServer } from '../../../test/test-server.ts';
import { createSignedInUser } from '../../../test/test-users.ts';
import { writeChanges } from './queries.ts';

const EARLIER = '2027-01-01T12:00:00.000Z';
const LATER = '2027-01-01T13:00:00.000Z';

const FIELDS_BY_COLLECTION = {
  'health-profile': {
    value: { sensitivityLevel: 3, anaphylaxisHistory: 'no', disclaimerAcceptedAt: EARLIER },
  },
  tolerances: { status: 'reacts', note: '', observedOn: '2027-01-01' },
  meals: {
    eatenAt: '2019-01-01T12:00:00.000Z',
    method: 'text',
    items: [{ name: 'Rice', bucketShown: 'unknown', ingredientKeys: [] }],
    notes: '',
    symptomNote: null,
  },
  reactions: {
    onsetAt: EARLIER,
    symptoms: [],
    severity: null,
    treatments: [],
    doseTimes: [],
    cofactors: [],
    notes: '',
  },
  exposures: { occurredAt: EARLIER, kind: 'tick-bite', name: '', notes: '' },
};

const { app, database, dependencies } = await createTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(dependencies);
});

function buildMeal(fields = {}) {
  return { ...FIELDS_BY_COLLECTION.meals, id: 'meal-1', updatedAt: EARLIER, ...fields };
}

function pushChanges({ headers }, body, collectionName = 'meals') {
  return app.inject({ method: 'POST', url: `/${collectionName}`, headers, body });
}

async function pullChanges({ headers }, query = {}, collectionName = 'meals') {
  return (await app.inject({ url: `/${collectionName}`, headers, query })).json();
}

describe.each(Object.entries(FIELDS_BY_COLLECTION))('/%s', (collectionName, fields) => {
  const record = { ...fields, id: 'current', updatedAt: EARLIER };
  let otherUser;
  beforeEach(async () => {
    otherUser = await createSignedInUser(dependencies);
    await pushChanges(user, { records: [record] }, collectionName);
  });

  test.each(['GET', 'POST'])('%s without a token answers 401', async (method) => {
    expect((await app.inject({ method, url: `/${collectionName}` })).statusCode).toBe(401);
  });

  test('another user cannot read a record', async () => {
    expect((await pullChanges(otherUser, { userId: user.id }, collectionName)).records).toEqual([]);
  });

  test('another user cannot read a record through a conflict on its id', async () => {
    const response = await pushChanges(otherUser, { records: [record] }, collectionName);

    expect(response.json().records).toEqual([]);
  });

  test('another user cannot overwrite a record by its id', async () => {
    await pushChanges(
      otherUser,
      { records: [{ ...record, userId: user.id, updatedAt: LATER }] },
      collectionName,
    );

    expect((await pullChanges(user, {}, collectionName)).records).toEqual([record]);
  });

  test('another user cannot delete a record', async () => {
    await pushChanges(otherUser, { deletions: [{ id: record.id, updatedAt: LATER }] }, collectionName);

    expect((await pullChanges(user, {}, collectionName)).records).toEqual([record]);
  });
});

describe('writes', () => {
  test('a repeated write changes nothing', async () => {
    await pushChanges(user, { records: [buildMeal()] });
    const firstPage = await pullChanges(user);

    await pushChanges(user, { records: [buildMeal()] });

    expect(await pullChanges(user)).toEqual(firstPage);
  });

  test.each([EARLIER, LATER])(
    'a write at %s that is not later gets the stored record back',
    async (updatedAt) => {
      const storedMeal = buildMeal({ notes: 'stored', updatedAt: LATER });
      await pushChanges(user, { records: [storedMeal] });

      const response = await pushChanges(user, { records: [buildMeal({ notes: 'stale', updatedAt })] });

      expect(response.json()).toEqual({ records: [storedMeal], deletions: [] });
    },
  );

  test('a delayed write does not undo a later deletion', async () => {
    const deletions = [{ id: 'meal-1', updatedAt: LATER }];
    await pushChanges(user, { deletions });

    await pushChanges(user, { records: [buildMeal()] });

    expect(await pullChanges(user)).toMatchObject({ records: [], deletions });
  });

  test('any text in a note comes back unchanged', async () => {
    const meal = buildMeal({ notes: `'); drop table users; -- "\\ \0 🥩 \ud83e` });

    await pushChanges(user, { records: [meal] });

    expect((await pullChanges(user)).records).toEqual([meal]);
  });

  test('a field outside the schema, such as a heart rate, is not stored', async () => {
    await pushChanges(user, { records: [buildMeal({ heartRate: 72 })] });

    const rows = await database
      .selectFrom('syncedRecords')
      .select('record')
      .where('userId', '=', user.id)
      .execute();

    expect(rows).toEqual([{ record: buildMeal() }]);
  });

  test.each([
    ['an invalid field', { records: [buildMeal({ items: [] })] }, /records\/0\/items/],
    ['an id with a NUL', { records: [buildMeal({ id: 'a\0' })] }, /records\/0\/id/],
    ['a repeated id', { records: [buildMeal(), buildMeal()] }, /each id at most once/],
    ['a misspelled list', { meals: [buildMeal()] }, /meals/],
    [
      '201 records',
      { records: Array.from({ length: 201 }, (_, index) => buildMeal({ id: `${index}` })) },
      /200/,
    ],
  ])('a write with %s is refused with its cause', async (_title, body, expectedMessage) => {
    const response = await pushChanges(user, body);

    expect(response.statusCode).toBe(400);
    expect(response.json().error.message).toMatch(expectedMessage);
  });
});

describe('reads', () => {
  test('pages return each record once', async () => {
    const records = ['a', 'b', 'c'].map((id) => buildMeal({ id }));
    await pushChanges(user, { records });

    const firstPage = await pullChanges(user, { limit: '2' });
    const secondPage = await pullChanges(user, { limit: '2', cursor: String(firstPage.cursor) });

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect([...firstPage.records, ...secondPage.records]).toEqual(records);
  });

  test.each([{ limit: '501' }, { cursor: '-1' }, { cursor: 'x' }, { cursor: '1e20' }])(
    'the query %j is refused',
    async (query) => {
      expect((await pullChanges(user, query)).error.code).toBe('invalid_request');
    },
  );

  test('a cursor does not skip a transaction that commits after a later one has started', async () => {
    await pushChanges(user, { records: [buildMeal({ id: 'first' })] });
    const slowTransaction = await database.startTransaction().execute();
    const scope = { userId: user.id, collectionName: 'meals' };
    await writeChanges(slowTransaction, scope, { records: [buildMeal({ id: 'slow' })], deletions: [] });
    const laterWrite = pushChanges(user, { records: [buildMeal({ id: 'later' })] }).then();
    await waitForBlockedQuery(database);

    const firstPage = await pullChanges(user);
    await slowTransaction.commit().execute();
    await laterWrite;
    const secondPage = await pullChanges(user, { cursor: String(firstPage.cursor) });

    expect([...firstPage.records, ...secondPage.records].map(({ id }) => id)).toEqual([
      'first',
      'slow',
      'later',
    ]);
  });
});
