import { gunzipSync } from 'node:zlib';

import { countDishes, countDishGroups, rateMenu } from '@alpha-gal/domain';
import { range } from 'es-toolkit';

import { buildProfile } from '../../../../../packages/domain/test/builders.ts';
import { buildChain } from '../../../../../packages/domain/test/dining-builders.ts';
import { createTestServer, importFiles, toJsonLines } from '../../../test/test-server.ts';

const NASHVILLE = 'lat=36.17&lng=-86.78';

let currentDate;
const { app, database } = await createTestServer({ clock: { getCurrentDate: () => currentDate } });

beforeEach(() => {
  currentDate = new Date(2027, 0, 10);
});

async function getJson(url) {
  return (await app.inject(url)).json();
}

async function findDish(chainKey, name) {
  return (await getJson(`/menuItems?chainKey=${chainKey}`)).menuItems.find((item) => item.name === name);
}

describe('GET /restaurants', () => {
  test('lists the restaurants within the radius, nearest first', async () => {
    const { restaurants } = await getJson(`/restaurants?${NASHVILLE}&radiusMiles=3`);

    const distances = restaurants.map(({ distanceMiles }) => distanceMiles);
    expect(distances.length).toBeGreaterThan(1);
    expect(distances).toEqual(
      distances.filter((distance) => distance <= 3).sort((left, right) => left - right),
    );
  });

  test('carries the cooking fat and the cross-contact note', async () => {
    const { restaurants } = await getJson(`/restaurants?${NASHVILLE}&term=ihop`);

    expect(restaurants[0]).toMatchObject({
      name: 'IHOP',
      cookingFat: 'soybean oil',
      crossContamNote: expect.stringContaining('shared'),
      rating: null,
      reviewCount: 0,
    });
  });

  test('widens the radius when nothing is near', async () => {
    expect((await getJson('/restaurants?lat=36.7&lng=-86.78')).radiusMiles).toBe(50);
  });

  test('an empty area gives an empty list and the widest radius tried', async () => {
    expect(await getJson('/restaurants?lat=0&lng=0')).toEqual({
      restaurants: [],
      radiusMiles: 100,
      nextOffset: null,
    });
  });

  test('without coordinates the list is sorted by name', async () => {
    const names = (await getJson('/restaurants')).restaurants.map(({ name }) => name.toLowerCase());

    expect(names).toHaveLength(100);
    expect(names).toEqual(names.toSorted());
  });

  test('filters by cuisine', async () => {
    const { restaurants } = await getJson(`/restaurants?${NASHVILLE}&radiusMiles=25&cuisine=chicken`);

    expect(new Set(restaurants.map(({ name }) => name))).toEqual(new Set(['Chick-fil-A', 'Popeyes']));
  });

  test('a minimum rating leaves out lower and unrated restaurants', async () => {
    const [first, second] = (await getJson(`/restaurants?${NASHVILLE}`)).restaurants;
    await database
      .insertInto('restaurantRatings')
      .values([
        { restaurantId: first.id, rating: 3, reviewCount: 1 },
        { restaurantId: second.id, rating: 4, reviewCount: 1 },
      ])
      .execute();
    onTestFinished(() => database.deleteFrom('restaurantRatings').execute());

    expect((await getJson(`/restaurants?${NASHVILLE}&minRating=4`)).restaurants).toMatchObject([
      { id: second.id },
    ]);
  });

  test('pages cover every restaurant once', async () => {
    const records = range(150).map((index) => ({
      chainKey: 'wendys',
      lat: 60 + index / 1000,
      lng: -150,
      address: null,
      city: null,
      state: 'AK',
      sourceDate: '2026-01-01',
    }));
    await importFiles(database, { 'restaurants.jsonl': toJsonLines(records) });
    const url = '/restaurants?lat=60&lng=-150&radiusMiles=20';

    const firstPage = await getJson(url);
    const lastPage = await getJson(`${url}&offset=${firstPage.nextOffset}`);

    expect(new Set([...firstPage.restaurants, ...lastPage.restaurants].map(({ id }) => id)).size).toBe(150);
    expect(lastPage.nextOffset).toBeNull();
  });

  test.each([
    ['lat=91&lng=0', 'lat'],
    ['lat=0&lng=-181', 'lng'],
    ['lat=north&lng=0', 'lat'],
    ['lat=&lng=', 'lat'],
    ['lat=36', 'together'],
    [`${NASHVILLE}&radiusMiles=9999`, 'radiusMiles'],
  ])('refuses %s and names the cause', async (query, cause) => {
    const response = await app.inject(`/restaurants?${query}`);

    expect(response.statusCode).toBe(400);
    expect(response.json().error.message).toContain(cause);
  });
});

describe('GET /menuItems', () => {
  test.each([
    ['mcdonalds', 'Small French Fries'],
    ['buffalowildwings', 'Bone-In Wings'],
    ['buffalowildwings', 'Mozzarella Sticks'],
    ['texasroadhouse', 'Baked Potato'],
  ])('%s: %s is Avoid', async (chainKey, name) => {
    expect((await findDish(chainKey, name)).baseBucket).toBe('avoid');
  });

  test('a statement stops being complete after 24 months, without a restart', async () => {
    expect((await findDish('redrobin', 'Bottomless Steamed Broccoli')).baseBucket).toBe('safe');

    currentDate = new Date(2028, 5, 16);

    expect((await findDish('redrobin', 'Bottomless Steamed Broccoli')).baseBucket).toBe('unknown');
  });

  test('a client that accepts gzip gets the same menu compressed', async () => {
    const url = '/menuItems?chainKey=mcdonalds';

    const { headers, rawPayload } = await app.inject({ url, headers: { 'accept-encoding': 'gzip' } });

    expect(headers['content-encoding']).toBe('gzip');
    expect(JSON.parse(gunzipSync(rawPayload))).toEqual(await getJson(url));
  });

  test('a restaurant’s menu is its chain’s', async () => {
    const [{ id, chainKey }] = (await getJson(`/restaurants?${NASHVILLE}`)).restaurants;

    expect(await getJson(`/menuItems?restaurantId=${id}`)).toEqual(
      await getJson(`/menuItems?chainKey=${chainKey}`),
    );
  });
});

test.each(['/restaurants/missing', '/menuItems?chainKey=missing', '/menuItems?restaurantId=missing'])(
  '%s is not found',
  async (url) => {
    expect((await app.inject(url)).statusCode).toBe(404);
  },
);

test.each([
  buildProfile({ level: 1 }),
  buildProfile({ level: 3, tolerated: ['dairy'] }),
  buildProfile({ level: 2, reacts: ['carrageenan'] }),
])('each chain’s summary gives the counts of its menu at level $sensitivityLevel', async (profile) => {
  for (const { chainKey, dishGroups } of (await getJson('/chains')).chains) {
    const { menuItems } = await getJson(`/menuItems?chainKey=${chainKey}`);

    expect(countDishGroups(dishGroups, profile, '2027-01-10')).toEqual(
      countDishes(rateMenu(menuItems, profile, '2027-01-10')),
    );
  }
});

test('the list of chains shows an import at once', async () => {
  await getJson('/chains');

  await importFiles(database, { 'chains.jsonl': toJsonLines([buildChain({ chainKey: 'zenith' })]) });

  expect((await getJson('/chains')).chains.map(({ chainKey }) => chainKey)).toContain('zenith');
});

describe('GET /cities', () => {
  test.each([
    ['nashv', 'Nashville', 'TN'],
    ['Springfield, IL', 'Springfield', 'IL'],
    ['saint louis', 'St. Louis', 'MO'],
    ['Greenville South Carolina', 'Greenville', 'SC'],
  ])('%s finds %s, %s first', async (term, name, state) => {
    expect((await getJson(`/cities?term=${encodeURIComponent(term)}`)).cities[0]).toMatchObject({
      name,
      state,
    });
  });

  test.each(['zzyzzx', '%25'])('%s finds no city', async (term) => {
    expect(await getJson(`/cities?term=${term}`)).toEqual({ cities: [] });
  });
});

test('GET /ingredients lists each ingredient with its risk and source', async () => {
  expect((await getJson('/ingredients')).ingredients).toContainEqual(
    expect.objectContaining({
      key: 'gelatin',
      mammalRisk: 'possible',
      minLevelFlag: 2,
      source: expect.any(Object),
    }),
  );
});
