import { gzipSync } from 'node:zlib';

import { CURATED_MEDICATIONS } from '@alpha-gal/catalog';
import { range } from 'es-toolkit';
import { sql } from 'kysely';

import { buildMedicationRecord } from '../../../../packages/domain/test/builders.ts';
import { createTestServer, importFiles, toJsonLines } from '../../test/test-server.ts';
import { prepareCatalog } from './prepare-catalog.ts';

const { app, database } = await createTestServer();

const PREVIOUS_IDS = ['old-0', 'old-1', 'old-2'];

function buildRecords(ids) {
  return ids.map((sourceId) => buildMedicationRecord({ sourceId }));
}

function importText(text, options) {
  return importFiles(database, { 'medications.jsonl': text }, options);
}

async function getImportedIds() {
  const rows = await database
    .selectFrom('medications')
    .select('id')
    .where('source', '=', 'medications')
    .orderBy('id')
    .execute();
  return rows.map(({ id }) => id);
}

async function getDetail(id) {
  return (await app.inject(`/medications/${encodeURIComponent(id)}`)).json();
}

beforeEach(() => importText(toJsonLines(buildRecords(PREVIOUS_IDS)), { allowsRemovals: true }));

test('importing the same file again changes nothing', async () => {
  const { summaries } = await importText(toJsonLines(buildRecords(PREVIOUS_IDS)));

  expect(summaries).toEqual([{ source: 'medications', importedCount: 3, rejectedCount: 0, removedCount: 0 }]);
  expect(await getImportedIds()).toEqual(PREVIOUS_IDS);
});

test('a record that the new file lacks is removed', async () => {
  await importText(toJsonLines(buildRecords(['old-0', 'old-1'])));

  expect(await getImportedIds()).toEqual(['old-0', 'old-1']);
});

test('a byte order mark, CRLF and empty lines import like a clean file', async () => {
  await importText(`\uFEFF${toJsonLines(buildRecords(['a', 'b', 'c'])).replaceAll('\n', '\r\n\r\n')}`);

  expect(await getImportedIds()).toEqual(['a', 'b', 'c']);
});

describe('a damaged file', () => {
  const lines = toJsonLines(buildRecords(range(1200).map((index) => `new-${index}`)));

  test.each([
    [
      'a corrupt line',
      { 'medications.jsonl': `${lines}{"sourceId": oops}\n${lines}` },
      /line 1201 is corrupt/,
    ],
    [
      'a cut-off last line',
      { 'medications.jsonl': lines.slice(0, -20) },
      /line 1200 is corrupt or truncated/,
    ],
    [
      'a cut-off gzip stream',
      { 'medications.jsonl.gz': gzipSync(lines).subarray(0, -400) },
      /line \d+ is corrupt or truncated/,
    ],
    [
      'a cut between two lines',
      { 'medications.jsonl': toJsonLines(buildRecords(['old-0'])) },
      /line 1 and may be truncated/,
    ],
    ['no content', { 'medications.jsonl': '' }, /line 1 without a valid record/],
  ])(
    'with %s names the line and leaves the previous catalog whole',
    async (_description, files, expectedMessage) => {
      await expect(importFiles(database, files)).rejects.toMatchObject({
        cause: { message: expect.stringMatching(expectedMessage) },
      });

      expect(await getImportedIds()).toEqual(PREVIOUS_IDS);
    },
  );
});

test('an invalid record is reported with its line and field', async () => {
  const { rejections } = await importText(
    toJsonLines([...buildRecords(['a']), buildMedicationRecord({ sourceDate: 'soon' })]),
  );

  expect(rejections).toEqual([
    { location: 'medications.jsonl line 2', cause: expect.stringContaining('sourceDate') },
  ]);
});

test('after a rejection, the valid records are added and none is removed', async () => {
  await importText(toJsonLines([...buildRecords(['a']), { sourceId: 'old-0' }]));

  expect(await getImportedIds()).toEqual(['a', ...PREVIOUS_IDS]);
});

test('a repeated id is rejected', async () => {
  const { rejections } = await importText(toJsonLines(buildRecords(['a', 'a'])));

  expect(rejections).toEqual([{ location: 'medications.jsonl line 2', cause: 'duplicate id a' }]);
});

test('a curated record wins over an imported one', async () => {
  const [curatedRecord] = CURATED_MEDICATIONS;

  await importText(toJsonLines([...buildRecords(PREVIOUS_IDS), { ...curatedRecord, name: 'Renamed' }]));

  expect((await getDetail(curatedRecord.sourceId)).record.name).toBe(curatedRecord.name);
});

test('a directory without a catalog file names the files that it expects', async () => {
  await expect(importFiles(database, { 'notes.txt': '' })).rejects.toThrow(
    /No catalog file.*medications\.jsonl/,
  );
});

test('stored records are resolved again when the rules change', async () => {
  const expectedList = (await getDetail('old-0')).ingredientList;
  await sql`update medications set ingredient_list = (select ingredient_list from medications where id = ${CURATED_MEDICATIONS[0].sourceId}) where id = 'old-0'`.execute(
    database,
  );
  await database.updateTable('catalogVersions').set({ version: 'outdated' }).execute();

  await prepareCatalog(database);

  expect((await getDetail('old-0')).ingredientList).toEqual(expectedList);
});
