import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { CURATED_PRODUCTS } from '@alpha-gal/catalog';
import { computeCheckDigit } from '@alpha-gal/domain';
import { range } from 'es-toolkit';
import { ZipFile } from 'yazl';

import { createTestServer, importFiles } from '../../../test/test-server.ts';
import { productSection } from './index.ts';
import { findUsdaDownload } from './usda-download.ts';

const { database } = await createTestServer();

const HEADER =
  'fdc_id,brand_owner,brand_name,gtin_upc,ingredients,branded_food_category,modified_date,available_date';
const CRACKER_ROW = '1,Sample Foods,,036000291452,"WHEAT FLOUR, SALT",Crackers,2024-01-05,2024-02-01';
const SOUP_ROW = '2,Sample Foods,Sample,4006381333931,"WATER, JALAPEÑO",Soup,2023-03-04,2023-04-01';
const CLEAN_CSV = createCsv(CRACKER_ROW, SOUP_ROW);
const FOOD_CSV = 'fdc_id,data_type,description\n1,branded_food,"CRACKERS, PLAIN"\n';

function createCsv(...rows) {
  return [HEADER, ...rows, ''].join('\n');
}

function createZip(contentsByName) {
  const zipFile = new ZipFile();
  for (const [name, contents] of Object.entries(contentsByName))
    zipFile.addBuffer(Buffer.from(contents), name);
  zipFile.end();
  return buffer(zipFile.outputStream);
}

function importCsv(csv) {
  return importFiles(database, { 'branded_food.csv': csv });
}

async function selectImportedRecords() {
  const rows = await database
    .selectFrom('products')
    .select('record')
    .where('source', '=', 'usda')
    .orderBy('id')
    .execute();
  return rows.map(({ record }) => record);
}

function deleteImportedRecords() {
  return database.deleteFrom('products').where('source', '=', 'usda').execute();
}

beforeEach(deleteImportedRecords);

test('a row becomes a product with its name from food.csv', async () => {
  await importFiles(database, { 'branded_food.csv': createCsv(CRACKER_ROW), 'food.csv': FOOD_CSV });

  expect(await selectImportedRecords()).toEqual([
    {
      gtin: '00036000291452',
      name: 'CRACKERS, PLAIN',
      brand: 'Sample Foods',
      category: 'Crackers',
      ingredientText: 'WHEAT FLOUR, SALT',
      sourceDate: '2024-01-05',
      source: { title: 'USDA FoodData Central', url: 'https://fdc.nal.usda.gov/food-details/1/nutrients' },
    },
  ]);
});

test('the official zip imports its two files and ignores the others', async () => {
  const zip = await createZip({
    'release/food_nutrient.csv': 'id,amount\n1,2\n',
    'release/branded_food.csv': CLEAN_CSV,
    'release/food.csv': FOOD_CSV,
  });

  await importFiles(database, { 'FoodData_Central_branded_food_csv_2026-10-30.zip': zip });

  expect(await selectImportedRecords()).toMatchObject([{ name: 'CRACKERS, PLAIN' }, { name: null }]);
});

test('the newest row of a barcode wins, whatever its position and leading zeros', async () => {
  await importCsv(
    createCsv(
      '3,A,,36000291452,LARD,,2025-01-01,2025-02-01',
      '9,A,,0036000291452,OIL,,2020-01-01,2020-02-01',
    ),
  );

  expect(await selectImportedRecords()).toMatchObject([{ ingredientText: 'LARD' }]);
});

test('a file of several batches imports every row', async () => {
  const rows = range(4500).map((index) => {
    const digits = String(90_000_000_000 + index);
    return `${index},A,,${digits}${computeCheckDigit(digits)},SALT,,2025-01-01,`;
  });

  const { summaries } = await importCsv(createCsv(...rows));

  expect(summaries).toMatchObject([{ importedCount: 4500, rejectedCount: 0 }]);
});

test.each([
  ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
  ['CRLF line ends', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['empty rows', `\n${createCsv(CRACKER_ROW, ',,,,,,,', '', SOUP_ROW)}`],
  ['an upper-case header', CLEAN_CSV.replace(HEADER, HEADER.toUpperCase())],
  ['reordered columns', CLEAN_CSV.replaceAll(/^([^,\n]+),(.+)$/gm, '$2,$1')],
  ['lost leading zeros', CLEAN_CSV.replace('036000291452', '36000291452')],
])('a file with %s imports the same as a clean one', async (_kind, csv) => {
  await importCsv(CLEAN_CSV);
  const expectedRecords = await selectImportedRecords();
  await deleteImportedRecords();

  await importCsv(csv);

  expect(await selectImportedRecords()).toEqual(expectedRecords);
});

test.each([
  [
    'a barcode in scientific notation',
    '3,A,,4.1E+10,SALT,,2024-01-01,',
    /"4.1E\+10" is in scientific notation/,
  ],
  ['a wrong check digit', '3,A,,036000291453,SALT,,2024-01-01,', /wrong check digit/],
  ['an ambiguous date', '3,A,,96385074,SALT,,1/2/2024,', /"1\/2\/2024" must be a date as YYYY-MM-DD/],
  ['no date', '3,A,,96385074,SALT,,,', /both empty/],
  ['too few fields', '3,A,,96385074,SALT', /expected 8 fields, found 5/],
])('a row with %s is rejected with its line', async (_kind, row, cause) => {
  const { rejections } = await importCsv(createCsv(CRACKER_ROW, row));

  expect(rejections).toEqual([{ location: 'branded_food.csv line 3', cause: expect.stringMatching(cause) }]);
});

test('line numbers count blank lines and line breaks inside a field', async () => {
  const csv = createCsv(
    '1,A,,036000291452,"FLOUR,\nSALT",,2024-01-01,',
    '',
    '3,A,,4.1E+10,SALT,,2024-01-01,',
  );

  const { rejections } = await importCsv(csv.replaceAll('\n', '\r\n'));

  expect(rejections).toMatchObject([{ location: 'branded_food.csv line 5' }]);
});

test('a row that is not UTF-8 is rejected', async () => {
  const { rejections } = await importCsv(Buffer.from(CLEAN_CSV, 'latin1'));

  expect(rejections).toEqual([
    { location: 'branded_food.csv line 3', cause: expect.stringContaining('UTF-8') },
  ]);
});

test.each([
  ['a missing column', { 'branded_food.csv': CLEAN_CSV.replace('gtin_upc', 'code') }, /column "gtin_upc"/],
  ['a cut inside a quoted field', { 'branded_food.csv': CLEAN_CSV.split('JALA')[0] }, /truncated/],
  ['a damaged zip', { 'FoodData_Central_csv_2026-10-30.zip': 'PK' }, /corrupt or truncated/],
  ['only food.csv', { 'food.csv': FOOD_CSV }, /branded_food.csv is missing/],
])('an import with %s fails with its cause', async (_kind, files, message) => {
  await expect(importFiles(database, files)).rejects.toMatchObject({
    cause: { message: expect.stringMatching(message) },
  });
});

test('a failed import keeps the previous products', async () => {
  await importCsv(CLEAN_CSV);

  await expect(importCsv(CLEAN_CSV.split('JALA')[0])).rejects.toThrow();

  expect(await selectImportedRecords()).toHaveLength(2);
});

test('a product that the next release lacks is removed', async () => {
  await importCsv(CLEAN_CSV);

  await importCsv(createCsv(SOUP_ROW));

  expect(await selectImportedRecords()).toMatchObject([{ category: 'Soup' }]);
});

test('an older row leaves a curated product as it is', async () => {
  const [curated] = CURATED_PRODUCTS;

  await importCsv(createCsv(`3,A,,${curated.gtin},WATER,,2019-01-01,`));

  const row = await database
    .selectFrom('products')
    .select('record')
    .where('id', '=', curated.gtin)
    .executeTakeFirst();
  expect(row.record).toEqual(curated);
});

test('a newer row replaces a curated product, also after the catalog is refreshed', async () => {
  const [curated] = CURATED_PRODUCTS;

  await importCsv(createCsv(`3,A,,${curated.gtin},LARD,,2026-01-01,`));
  await productSection.refresh(database);

  expect(await selectImportedRecords()).toMatchObject([{ gtin: curated.gtin, ingredientText: 'LARD' }]);
});

test('the download is the newest branded archive on the download page', async () => {
  const links = ['branded_food_csv_2026-10-30', 'csv_2026-12-01', 'branded_food_csv_2026-04-24'].map(
    (name) => `<a href="/fdc-datasets/FoodData_Central_${name}.zip">CSV</a>`,
  );
  await using server = createServer((_request, response) => response.end(links.join('')));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const origin = `http://127.0.0.1:${server.address().port}`;

  const { url } = await findUsdaDownload(`${origin}/download-datasets`);

  expect(url).toBe(`${origin}/fdc-datasets/FoodData_Central_branded_food_csv_2026-10-30.zip`);
});

test('a food.csv without rows fails the import, since a product’s name can add a trigger', async () => {
  const files = { 'branded_food.csv': CLEAN_CSV, 'food.csv': 'fdc_id,description\n' };

  await expect(importFiles(database, files)).rejects.toMatchObject({
    cause: { message: 'food.csv has a header and no rows' },
  });
});
