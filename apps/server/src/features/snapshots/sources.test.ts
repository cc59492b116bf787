import { create as createAxios } from 'axios';
import { noop, range, round, sortBy } from 'es-toolkit';

import { createFakeClock } from '../../../../../dev/fakes/clock.ts';
import { buildMedicationRecord } from '../../../../../packages/domain/test/builders.ts';
import { buildChain, buildMenuItemRecord } from '../../../../../packages/domain/test/dining-builders.ts';
import { createOfflineSources } from '../../../../mobile/src/features/offline-catalog/database/offline-sources.ts';
import { downloadSnapshot } from '../../../../mobile/src/features/offline-catalog/download/download-snapshot.ts';
import { createBackendMedicationSource } from '../../../../mobile/src/services/medication-source.ts';
import { createBackendRestaurantSource } from '../../../../mobile/src/services/restaurant-source.ts';
import { createNodeSqlite } from '../../../../mobile/test/node-sqlite.ts';
import { createTestServer, importFiles, toJsonLines } from '../../../test/test-server.ts';
import { publishSnapshot } from '../../catalog/snapshot/publish-snapshot.ts';

// The contracts of the phone's two catalog sources, run against the server and against its snapshot.

const SAMPLE_TOWN = { lat: 10, lng: 10 };
const SET_ID = '0a1b2c3d-0000-4e5f-8a6b-00c7d8e9f000';
const NASHVILLE = { lat: 36.17, lng: -86.78 };

function buildProduct(sourceId, overrides) {
  return buildMedicationRecord({
    sourceId,
    name: 'Samplazole',
    activeIngredientNames: ['SAMPLAZOLE'],
    ...overrides,
  });
}

const CAPSULE = buildProduct('sample:capsule', {
  form: 'CAPSULE',
  packageNdcs: ['12345-678-90'],
  barcodes: ['00012345678905'],
  inactiveIngredientNames: ['GELATIN', 'QUUXIUM "B", 5%', 'TALC', 'GELATIN'],
  uniiByIngredientName: { GELATIN: '2G86QN327L' },
  isDiscontinued: true,
});
const PRODUCTS = [
  CAPSULE,
  buildProduct('sample:tablet-a', { labeler: 'A Labs' }),
  buildProduct('sample:tablet-b', { labeler: 'B Labs', setId: 'another-label' }),
  buildProduct('sample:strong', { strength: '800 mg', setId: null, labeler: null }),
  buildProduct(`${SET_ID}:1`, { name: 'Uuidol', activeIngredientNames: ['UUIDOL'], setId: SET_ID }),
  ...range(45).map((index) =>
    buildProduct(`sample:page-${index}`, {
      name: 'Pagerol',
      activeIngredientNames: ['PAGEROL'],
      strength: `${index + 1} mg`,
    }),
  ),
];
const LOCATIONS = range(130).map((index) => ({
  chainKey: 'sample',
  lat: round(SAMPLE_TOWN.lat + index * 0.0002, 4),
  lng: SAMPLE_TOWN.lng,
  address: `${index} Sample Street`,
  city: null,
  state: null,
  sourceDate: '2026-06-15',
}));
const DISHES = [
  buildMenuItemRecord({
    name: 'Rice',
    ingredientText: 'Rice, water, salt',
    ingredientCompleteness: 'complete',
  }),
  buildMenuItemRecord({ name: 'Bacon Plate' }),
];

const clock = createFakeClock();
const { app, database } = await createTestServer({ clock });
await importFiles(database, {
  'medications.jsonl': toJsonLines(PRODUCTS),
  'chains.jsonl': toJsonLines([buildChain()]),
  'restaurants.jsonl': toJsonLines(LOCATIONS),
  'menu_items.jsonl': toJsonLines(DISHES),
});
const ratedRestaurant = await database
  .selectFrom('restaurants')
  .select('id')
  .where('address', '=', '7 Sample Street')
  .executeTakeFirstOrThrow();
await database
  .insertInto('restaurantRatings')
  .values({ restaurantId: ratedRestaurant.id, rating: 4.5, reviewCount: 2 })
  .execute();
await publishSnapshot(database);

const http = createAxios({ baseURL: await app.listen({ host: '127.0.0.1', port: 0 }), proxy: false });
const services = { http, clock, sqlite: createNodeSqlite(http), idGenerator: { createId: () => 'sample' } };
const online = {
  medicationSource: createBackendMedicationSource(http),
  restaurantSource: createBackendRestaurantSource(http),
};
const offline = createOfflineSources(
  services,
  await downloadSnapshot(services, new AbortController().signal, noop),
);

beforeEach(() => clock.setCurrentDate(new Date(2027, 0, 10)));

describe.each(Object.entries({ online, offline }))('%s MedicationSource', (_name, { medicationSource }) => {
  async function searchIds(term, offset) {
    return (await medicationSource.searchMedications(term, offset)).results.map(
      ({ record }) => record.sourceId,
    );
  }

  test('a prefix finds each formulation once, with its number of labelers', async () => {
    const { results } = await medicationSource.searchMedications('samplaz');

    expect(results.map(({ labelerCount }) => labelerCount).sort()).toEqual([1, 1, 2]);
  });

  test('a strength narrows a search', async () => {
    expect(await searchIds('samplazole 800 mg')).toEqual(['sample:strong']);
  });

  test('a second word narrows a search', async () => {
    expect(await searchIds('samplazole capsule')).toEqual([CAPSULE.sourceId]);
  });

  test('a misspelling is corrected, and reported', async () => {
    expect((await medicationSource.searchMedications('samplazle')).correctedTerm).toBe('samplazole');
  });

  test('pages cover every match once', async () => {
    const pages = await Promise.all([0, 20, 40].map((offset) => searchIds('pagerol', offset)));

    expect(new Set(pages.flat()).size).toBe(45);
  });

  test('SQL in a term stays text', async () => {
    expect(await searchIds(`zzqx'); drop table products; --%"`)).toEqual([]);
  });

  test('the list of all matches has no page limit', async () => {
    expect((await medicationSource.listMatches('pagerol')).matches).toHaveLength(45);
  });

  test('a detail has every field of the imported record', async () => {
    expect((await medicationSource.getIngredients(CAPSULE.sourceId)).record).toEqual(CAPSULE);
  });

  test('a detail lists the products of its formulation', async () => {
    const { equivalentProducts } = await medicationSource.getIngredients('sample:tablet-b');

    expect(equivalentProducts.map(({ labeler }) => labeler)).toEqual(['A Labs', 'B Labs']);
  });

  test('alternatives are the other formulations of the same strength', async () => {
    expect(await medicationSource.listAlternatives(CAPSULE.sourceId)).toMatchObject([
      { sourceId: 'sample:tablet-a', labels: [{ labeler: 'A Labs' }, { labeler: 'B Labs' }] },
    ]);
  });

  test('a discontinued product is no alternative', async () => {
    expect(await medicationSource.listAlternatives('sample:tablet-a')).toEqual([]);
  });

  test.each(['12345-678-90', '1234567890', '012345678905'])('the code %s finds its product', async (code) => {
    expect(await medicationSource.lookUpCode(code)).toMatchObject({
      isExact: true,
      products: [{ sourceId: CAPSULE.sourceId }],
    });
  });

  test.each(['getIngredients', 'listAlternatives'])('%s rejects an unknown id', async (method) => {
    await expect(medicationSource[method]('missing')).rejects.toThrow();
  });
});

describe.each(Object.entries({ online, offline }))('%s RestaurantSource', (_name, { restaurantSource }) => {
  function search(query) {
    return restaurantSource.searchRestaurants({ center: SAMPLE_TOWN, radiusMiles: 5, offset: 0, ...query });
  }

  async function getRiceCompleteness() {
    const { menuItems } = await restaurantSource.getMenu('sample');
    return menuItems.find(({ name }) => name === 'Rice').ingredientList.completeness;
  }

  test('pages list the locations nearest first', async () => {
    const pages = [await search(), await search({ offset: 100 })];

    expect(pages.flatMap(({ restaurants }) => restaurants.map(({ address }) => address))).toEqual(
      LOCATIONS.map(({ address }) => address),
    );
  });

  test('the radius widens when nothing is near', async () => {
    expect((await search({ center: { lat: 10.5, lng: 10 } })).radiusMiles).toBe(50);
  });

  test('a name that no chain has finds nothing', async () => {
    expect((await search({ term: 'zzqx' })).restaurants).toEqual([]);
  });

  test('a minimum rating leaves out unrated restaurants', async () => {
    expect((await search({ minRating: 4 })).restaurants).toMatchObject([
      { id: ratedRestaurant.id, rating: 4.5 },
    ]);
  });

  test('a restaurant is found by its id', async () => {
    expect(await restaurantSource.getRestaurant(ratedRestaurant.id)).toMatchObject({
      name: 'Sample Kitchen',
      address: '7 Sample Street',
    });
  });

  test('a city is found with its state', async () => {
    expect((await restaurantSource.searchCities('portland, me'))[0]).toMatchObject({
      name: 'Portland',
      state: 'ME',
    });
  });

  test('a menu is sorted by name', async () => {
    const { menuItems } = await restaurantSource.getMenu('sample');

    expect(menuItems.map(({ name }) => name)).toEqual(['Bacon Plate', 'Rice']);
  });

  test.each([
    ['complete on the last day of its age limit', new Date(2028, 5, 15), 'complete'],
    ['partial after its age limit', new Date(2028, 5, 16), 'partial'],
  ])('a statement is %s', async (_title, date, expectedCompleteness) => {
    clock.setCurrentDate(date);

    expect(await getRiceCompleteness()).toBe(expectedCompleteness);
  });

  test.each(['getRestaurant', 'getMenu'])('%s rejects an unknown id', async (method) => {
    await expect(restaurantSource[method]('missing')).rejects.toThrow();
  });
});

describe('the offline answer equals the online one', () => {
  async function expectEqualAnswers(request) {
    expect(await request(offline)).toEqual(await request(online));
  }

  test('for the detail of every product', async () => {
    for (const { id } of await database.selectFrom('medications').select('id').execute())
      await expectEqualAnswers(({ medicationSource }) => medicationSource.getIngredients(id));
  });

  test('for the alternatives of every product', async () => {
    for (const { id } of await database.selectFrom('medications').select('id').execute()) {
      await expectEqualAnswers(async ({ medicationSource }) =>
        sortBy(await medicationSource.listAlternatives(id), ['sourceId']),
      );
    }
  });

  test.each([
    'ib',
    'advil',
    'ibuprofin',
    'ibuprofen 200 mg',
    'ibuprofen 7',
    'oral tablet',
    'epi',
    '12345-678',
  ])('for the search "%s"', (term) =>
    expectEqualAnswers(({ medicationSource }) =>
      Promise.all([medicationSource.searchMedications(term), medicationSource.listMatches(term)]),
    ),
  );

  test('for the list of chains', () =>
    expectEqualAnswers(({ restaurantSource }) => restaurantSource.listChains()));

  test('for every menu', async () => {
    for (const { chainKey } of await online.restaurantSource.listChains())
      await expectEqualAnswers(({ restaurantSource }) => restaurantSource.getMenu(chainKey));
  });

  test.each([
    { center: NASHVILLE },
    { center: NASHVILLE, radiusMiles: 2500, hasCompleteDishes: true },
    { term: 'ihop' },
    { offset: 100 },
  ])('for the restaurant search %j', (query) =>
    expectEqualAnswers(({ restaurantSource }) =>
      restaurantSource.searchRestaurants({ radiusMiles: 5, offset: 0, ...query }),
    ),
  );
});
