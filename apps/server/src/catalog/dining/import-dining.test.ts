import { buffer } from 'node:stream/consumers';

import { chainRecordSchema, menuItemRecordSchema, restaurantRecordSchema } from '@alpha-gal/api';
import { CURATED_CHAINS, CURATED_MENU_ITEMS, CURATED_RESTAURANTS } from '@alpha-gal/catalog';
import { findIngredient } from '@alpha-gal/domain';
import { ZipFile } from 'yazl';

import { buildChain, buildMenuItemRecord } from '../../../../../packages/domain/test/dining-builders.ts';
import { createTestServer, importFiles, toJsonLines } from '../../../test/test-server.ts';
import { normalizeChainName } from './chain-names.ts';
import { diningSection } from './index.ts';

const { app, database } = await createTestServer();

const MENUSTAT_HEADER = 'Year,Restaurant,Item_Name,Item_Description,Food_Category,Customizable_Builds\n';

beforeEach(() => database.deleteFrom('menuItems').where('source', '=', 'menu_items').execute());

async function getMenuItems(chainKey) {
  return (await app.inject(`/menuItems?chainKey=${chainKey}`)).json().menuItems;
}

function selectPlaces() {
  return database.selectFrom('restaurants').selectAll().where('source', '=', 'alltheplaces').execute();
}

function buildFeature(properties = {}, coordinates = [-100, 40]) {
  return {
    type: 'Feature',
    properties: { '@place_id': '1', brand: 'Wendy’s', 'addr:country': 'US', ...properties },
    geometry: coordinates && { type: 'Point', coordinates },
  };
}

function toGeoJson(features) {
  return JSON.stringify({
    type: 'FeatureCollection',
    dataset_attributes: { '@spider': 'sample', 'spider:collection_time': '2026-12-05T10:00:00' },
    features,
  });
}

function importPlaces(features) {
  return importFiles(database, { 'sample.geojson': toGeoJson(features) }, { allowsRemovals: true });
}

describe('the curated records', () => {
  test.each([
    ['chain', CURATED_CHAINS, chainRecordSchema],
    ['restaurant', CURATED_RESTAURANTS, restaurantRecordSchema],
    ['menu item', CURATED_MENU_ITEMS, menuItemRecordSchema],
  ])('every %s matches its schema', (_name, records, schema) => {
    expect(schema.array().parse(records)).toEqual(records);
  });

  test('every disclosed ingredient is in the reference', () => {
    const disclosures = CURATED_CHAINS.flatMap(({ dishDisclosures = [] }) => dishDisclosures);

    expect(disclosures.filter(({ ingredient }) => !findIngredient(ingredient.key))).toEqual([]);
  });
});

describe('JSON Lines', () => {
  test('a dish of an unknown chain is rejected with its line', async () => {
    const records = [
      buildMenuItemRecord({ chainKey: 'wendys' }),
      buildMenuItemRecord({ chainKey: 'missing' }),
    ];

    const { rejections } = await importFiles(database, { 'menu_items.jsonl': toJsonLines(records) });

    expect(rejections).toEqual([
      { location: 'menu_items.jsonl line 2', cause: expect.stringContaining('missing') },
    ]);
  });

  test.each(['Jalapen\u0303o Bites', 'Jalapeño\u00a0Bites'])(
    'the name %j is the same dish as its plain spelling',
    async (name) => {
      const records = ['Jalapeño Bites', name].map((name) =>
        buildMenuItemRecord({ chainKey: 'wendys', name }),
      );

      const { rejections } = await importFiles(database, { 'menu_items.jsonl': toJsonLines(records) });

      expect(rejections).toMatchObject([{ cause: expect.stringContaining('duplicate id') }]);
    },
  );

  test('an imported chain does not replace a curated disclosure', async () => {
    await importFiles(database, { 'chains.jsonl': toJsonLines([buildChain({ chainKey: 'popeyes' })]) });

    const { chain } = (await app.inject('/menuItems?chainKey=popeyes')).json();

    expect(chain.fryingFat.name).toBe('beef tallow');
  });

  test('a new disclosure changes the dishes that were imported before it', async () => {
    await importFiles(database, {
      'chains.jsonl': toJsonLines([buildChain()]),
      'menu_items.jsonl': toJsonLines([buildMenuItemRecord({ name: 'Fries' })]),
    });
    const { fryingFat } = CURATED_CHAINS.find(({ chainKey }) => chainKey === 'popeyes');

    await importFiles(database, { 'chains.jsonl': toJsonLines([buildChain({ fryingFat })]) });

    expect(await getMenuItems('sample')).toMatchObject([{ name: 'Fries', baseBucket: 'avoid' }]);
  });

  test('a rating survives another import of its restaurant', async () => {
    const files = { 'restaurants.jsonl': toJsonLines([{ ...CURATED_RESTAURANTS[0], lat: 10, lng: 10 }]) };
    await importFiles(database, files);
    const [{ id }] = (await app.inject('/restaurants?lat=10&lng=10')).json().restaurants;
    await database
      .insertInto('restaurantRatings')
      .values({ restaurantId: id, rating: 4.5, reviewCount: 2 })
      .execute();

    await importFiles(database, files);

    expect((await app.inject(`/restaurants/${id}`)).json()).toMatchObject({ rating: 4.5, reviewCount: 2 });
  });
});

describe('MenuStat', () => {
  function importRows(rows) {
    return importFiles(
      database,
      { 'menustat.csv': MENUSTAT_HEADER + rows.join('\n') },
      { allowsRemovals: true },
    );
  }

  test('a description is not read as ingredients', async () => {
    await importRows(['2018,Stat Diner,Club,"Turkey, bacon",Sandwiches,']);

    expect(await getMenuItems('statdiner')).toMatchObject([{ name: 'Club', baseBucket: 'unknown' }]);
  });

  test('the parts of a combo are left out', async () => {
    await importRows(['2018,Stat Diner,Club,,,', '2018,Stat Diner,Cola,,,Accompanying Item']);

    expect(await getMenuItems('statdiner')).toHaveLength(1);
  });

  test('a dish of several years is imported once, with the latest', async () => {
    await importRows(['2018,Stat Diner,Club,,,', '2017,Stat Diner,Club,,,']);

    expect(await getMenuItems('statdiner')).toMatchObject([{ sourceDate: '2018-01-01' }]);
  });

  test('it does not replace a dish that another source describes', async () => {
    await importFiles(database, {
      'menu_items.jsonl': toJsonLines([buildMenuItemRecord({ chainKey: 'arbys', ingredientText: 'beef' })]),
    });

    await importRows(["2018,Arby's,Sample Dish,,,"]);

    expect(await getMenuItems('arbys')).toMatchObject([{ baseBucket: 'avoid' }]);
  });
});

describe('All The Places', () => {
  test('a collection time after the features fails the import', async () => {
    const { features, dataset_attributes } = JSON.parse(toGeoJson([buildFeature()]));
    const files = { 'sample.geojson': JSON.stringify({ features, dataset_attributes }) };

    await expect(importFiles(database, files)).rejects.toMatchObject({
      cause: { cause: { message: expect.stringContaining('must precede features') } },
    });
  });

  test('a feature becomes a location of the chain with its brand', async () => {
    await importPlaces([
      buildFeature({ '@addr:street_address': '1 Main St', 'addr:state': 'Kansas', phone: '+1 555-0100' }),
    ]);

    expect(await selectPlaces()).toMatchObject([
      {
        chainKey: 'wendys',
        lat: 40,
        address: '1 Main St',
        state: 'KS',
        phone: '+1 555-0100',
        sourceDate: '2026-12-05',
      },
    ]);
  });

  test.each([
    ['closed', buildFeature({ '@place_id': '2', end_date: '2026-01-01' })],
    ['unopened', buildFeature({ '@place_id': '2', opening_date: '2099-01-01' })],
    ['abroad', buildFeature({ '@place_id': '2', 'addr:country': 'CA' })],
    ['without geometry', buildFeature({ '@place_id': '2' }, null)],
  ])('a place that is %s is left out', async (_name, feature) => {
    await importPlaces([buildFeature(), feature]);

    expect(await selectPlaces()).toHaveLength(1);
  });

  test('a location keeps its id when its coordinates are corrected', async () => {
    await importPlaces([buildFeature()]);
    const [{ id }] = await selectPlaces();

    await importPlaces([buildFeature({}, [-100.01, 40.01])]);

    expect(await selectPlaces()).toMatchObject([{ id, lat: 40.01 }]);
  });

  test('a curated location is not listed twice', async () => {
    const { lat, lng } = CURATED_RESTAURANTS.find(({ chainKey }) => chainKey === 'wendys');

    await importPlaces([buildFeature({}, [lng + 0.0002, lat])]);

    expect(await selectPlaces()).toEqual([]);
  });

  test('out-of-range coordinates are rejected with the feature’s number', async () => {
    const { rejections } = await importPlaces([
      buildFeature(),
      buildFeature({ '@place_id': '2' }, [40, -100]),
    ]);

    expect(rejections).toEqual([
      { location: 'sample.geojson feature 2', cause: expect.stringContaining('lat') },
    ]);
  });

  test('a truncated file changes nothing', async () => {
    await importPlaces([buildFeature()]);
    const truncatedText = toGeoJson([buildFeature({ '@place_id': '2' })]).slice(0, -2);

    await expect(importFiles(database, { 'sample.geojson': truncatedText })).rejects.toThrow(
      'changed nothing',
    );
  });

  test('the archive is read only for known chains', async () => {
    const archive = new ZipFile();
    archive.addBuffer(Buffer.from(toGeoJson([buildFeature()])), 'output/wendys_us.geojson');
    archive.addBuffer(
      Buffer.from(toGeoJson([buildFeature({ brand: 'Sample Bank' })])),
      'output/bank.geojson',
    );
    archive.addBuffer(Buffer.alloc(0), 'output/popeyes.geojson');
    archive.end();

    await importFiles(database, { 'alltheplaces.zip': await buffer(archive.outputStream) });

    expect(await selectPlaces()).toMatchObject([{ chainKey: 'wendys' }]);
  });
});

test.each([
  ['Panera Bread', 'Panera'],
  ['Sonic Drive-In', 'SONIC'],
  ['Cracker Barrel Old Country Store', 'Cracker Barrel'],
  ['Dunkin’ Donuts', "Dunkin'"],
  ['Outback Steakhouse', 'outback'],
])('%s and %s name one chain', (left, right) => {
  expect(normalizeChainName(left)).toBe(normalizeChainName(right));
});

test('the downloads are MenuStat and the latest All The Places run', async () => {
  vi.stubGlobal('fetch', async () => Response.json({ output_url: 'https://example.test/output.zip' }));
  onTestFinished(() => vi.unstubAllGlobals());

  expect(await diningSection.listDownloads()).toMatchObject([
    { fileName: 'menustat-2018.csv' },
    { url: 'https://example.test/output.zip', fileName: 'alltheplaces.zip' },
  ]);
});
