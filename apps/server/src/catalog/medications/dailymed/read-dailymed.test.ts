import { CURATED_MEDICATIONS } from '@alpha-gal/catalog';

import { buildMedicationRecord } from '../../../../../../packages/domain/test/builders.ts';
import { buildBulkArchive, buildLabelXml, buildZip, SAMPLE_SET_ID } from '../../../../test/spl-fixtures.ts';
import { createTestServer, importFiles, toJsonLines } from '../../../../test/test-server.ts';

const OTHER_SET_ID = '00000000-0000-4000-8000-000000000002';
const ARCHIVE_NAME = 'dm_spl_release_human_otc_part1.zip';

const { app, database } = await createTestServer();

beforeEach(() => database.deleteFrom('medications').where('source', '<>', 'curated').execute());

async function listImportedRecords() {
  const rows = await database
    .selectFrom('medications')
    .select('record')
    .where('source', '<>', 'curated')
    .orderBy('id')
    .execute();
  return rows.map(({ record }) => record);
}

async function importArchive(labelXmls) {
  return importFiles(database, { [ARCHIVE_NAME]: await buildBulkArchive(labelXmls) });
}

test('a product of a bulk archive becomes searchable', async () => {
  await importArchive([buildLabelXml({ products: [{ nameXml: 'Zzyzxol' }] })]);

  const response = await app.inject({ url: '/medications', query: { term: 'zzyzxol' } });

  expect(response.json().results).toMatchObject([{ record: { setId: SAMPLE_SET_ID } }]);
});

test('a stored record keeps its marketing status and UNIIs', async () => {
  await importArchive([buildLabelXml({ products: [{ status: 'completed' }] })]);

  expect(await listImportedRecords()).toMatchObject([
    { isDiscontinued: true, uniiByIngredientName: { TALC: 'SAMPLE0001' } },
  ]);
});

test('a loose XML label with a byte order mark imports', async () => {
  await importFiles(database, { 'Label.XML': `\uFEFF${buildLabelXml()}` });

  expect(await listImportedRecords()).toMatchObject([{ setId: SAMPLE_SET_ID }]);
});

test.each([
  ['first', [10, 9]],
  ['last', [9, 10]],
])('the newest version of a label wins when it comes %s', async (_position, versions) => {
  await importArchive(
    versions.map((version) => buildLabelXml({ version, products: [{ nameXml: `V${version}` }] })),
  );

  expect(await listImportedRecords()).toMatchObject([{ name: 'V10' }]);
});

test('a later import removes a product that the new version of its label dropped', async () => {
  await importArchive([buildLabelXml({ products: [{ ndc: '00000-001' }, { ndc: '00000-002' }] })]);

  await importArchive([buildLabelXml({ version: 2, products: [{ ndc: '00000-002' }] })]);

  expect(await listImportedRecords()).toMatchObject([{ sourceId: `${SAMPLE_SET_ID}:00000-002` }]);
});

test('a document that is not a human drug label is left out without a rejection', async () => {
  const { summaries } = await importArchive([
    buildLabelXml(),
    buildLabelXml({ setId: OTHER_SET_ID, documentCode: '50578-4' }),
  ]);

  expect(summaries).toMatchObject([{ importedCount: 1, rejectedCount: 0 }]);
});

describe('bad input', () => {
  const otherLabelXml = buildLabelXml({ setId: OTHER_SET_ID, products: [{ nameXml: 'Crème' }] });
  const withEntity = (definition) =>
    otherLabelXml
      .replace('<document', `<!DOCTYPE document [<!ENTITY name ${definition}>]><document`)
      .replace('Crème', '&name;');

  test.each([
    ['is truncated', otherLabelXml.slice(0, -20), /unclosed tag/],
    ['is empty', '', /root element/],
    ['is another kind of XML', '<html/>', /expected document/],
    ['has no set id', otherLabelXml.replace(OTHER_SET_ID, ''), /setId is not a UUID/],
    ['has an impossible date', otherLabelXml.replace('20260315', '20261345'), /effectiveTime/],
    ['has a product without a name', otherLabelXml.replace('Crème', ''), /^name:/],
    ['is not UTF-8', Buffer.from(otherLabelXml, 'latin1'), /utf-8/],
    ['uses an internal entity', withEntity('"Expanded"'), /undefined entity/],
    ['uses an external entity', withEntity('SYSTEM "entity.txt"'), /undefined entity/],
    ['exceeds the size limit', Buffer.alloc(33 * 1024 * 1024, ' '), /limit of 32 MB/],
  ])('a label that %s is reported, and the next one imports', async (_description, xml, expectedCause) => {
    const { rejections } = await importArchive([xml, buildLabelXml()]);

    expect(rejections).toEqual([
      {
        location: expect.stringContaining(`${ARCHIVE_NAME} entry otc/label-1.zip`),
        cause: expect.stringMatching(expectedCause),
      },
    ]);
    expect(await listImportedRecords()).toMatchObject([{ setId: SAMPLE_SET_ID }]);
  });

  test('an entry that expands past its declared size is rejected', async () => {
    const labelArchive = await buildZip({ 'label.xml': otherLabelXml });
    const uncompressedSizeOffset = labelArchive.lastIndexOf('PK\x01\x02') + 24;
    labelArchive.writeUInt32LE(10, uncompressedSizeOffset);

    const { rejections } = await importFiles(database, {
      [ARCHIVE_NAME]: await buildZip({ 'first.zip': labelArchive, 'second.xml': buildLabelXml() }),
    });

    expect(rejections).toMatchObject([{ cause: expect.stringContaining('too many bytes') }]);
  });

  test('a corrupt label archive is reported, and the next one imports', async () => {
    const { summaries } = await importFiles(database, {
      [ARCHIVE_NAME]: await buildZip({ 'first.zip': 'not a zip', 'second.xml': buildLabelXml() }),
    });

    expect(summaries).toMatchObject([{ importedCount: 1, rejectedCount: 1 }]);
  });

  test('a truncated bulk archive fails the import and leaves the previous catalog whole', async () => {
    await importArchive([buildLabelXml()]);
    const archive = await buildBulkArchive([otherLabelXml]);

    await expect(
      importFiles(database, { 'a.xml': otherLabelXml, [ARCHIVE_NAME]: archive.subarray(0, -30) }),
    ).rejects.toMatchObject({ cause: { message: `${ARCHIVE_NAME} is corrupt or truncated` } });
    expect(await listImportedRecords()).toMatchObject([{ setId: SAMPLE_SET_ID }]);
  });
});

describe('RxNorm mappings', () => {
  const HEADER = 'SETID|SPL_VERSION|RXCUI|RXSTRING|RXTTY';

  async function importMappings(lines) {
    await importFiles(database, {
      'label.xml': buildLabelXml({ version: 3 }),
      'rxnorm_mappings.zip': await buildZip({ 'rxnorm_mappings.txt': lines.join('\r\n') }),
    });
    const [record] = await listImportedRecords();
    return record.rxcui;
  }

  test('give a label its one concept', async () => {
    const rows = [`${SAMPLE_SET_ID}|3|111|Sample "Tablet"|SCD`, `${SAMPLE_SET_ID}|3|111|Sample|PSN`];

    expect(await importMappings([HEADER, ...rows])).toBe('111');
  });

  test('give no rxcui to a label with several concepts', async () => {
    const rows = ['111', '222', '111'].map((rxcui) => `${SAMPLE_SET_ID}|3|${rxcui}|Sample|SCD`);

    expect(await importMappings([HEADER, ...rows])).toBeNull();
  });

  test('of another label version are not used', async () => {
    expect(await importMappings([HEADER, `${SAMPLE_SET_ID}|2|111|Sample|SCD`])).toBeNull();
  });

  test('are read under a lower-case header', async () => {
    expect(await importMappings([HEADER.toLowerCase(), `${SAMPLE_SET_ID}|3|111|Sample|SCD`])).toBe('111');
  });

  test('with a reformatted number fail the import and name its line', async () => {
    await expect(importMappings([HEADER, `${SAMPLE_SET_ID}|3|310,965|Sample|SCD`])).rejects.toMatchObject({
      cause: { cause: { message: expect.stringContaining('line 2: RXCUI') } },
    });
  });

  test('without the header fail the import and name the columns', async () => {
    await expect(importMappings([`${SAMPLE_SET_ID}|3|111|Sample|SCD`])).rejects.toMatchObject({
      cause: { cause: { message: expect.stringContaining('SETID|SPL_VERSION|RXCUI') } },
    });
  });
});

describe('a label that another source also holds', () => {
  const jsonLinesFiles = {
    'medications.jsonl': toJsonLines([buildMedicationRecord({ setId: SAMPLE_SET_ID })]),
  };
  const officialFiles = { 'label.xml': buildLabelXml() };

  test.each([
    ['before', [jsonLinesFiles, officialFiles]],
    ['after', [officialFiles, jsonLinesFiles]],
  ])('replaces a JSON Lines record that was imported %s it', async (_order, imports) => {
    for (const files of imports) await importFiles(database, files);

    expect(await listImportedRecords()).toMatchObject([{ sourceId: `${SAMPLE_SET_ID}:00000-001` }]);
  });

  const epiPen = CURATED_MEDICATIONS.find(({ name }) => name === 'EpiPen');
  const buildEpiPenLabel = (inactiveNames) =>
    buildLabelXml({
      setId: epiPen.setId,
      products: [
        { ndc: '49502-500', strengthsByActiveName: { EPINEPHRINE: ['.3 mg', '.3 mL'] }, inactiveNames },
      ],
    });

  test('adds no second record of a curated product', async () => {
    await importArchive([buildEpiPenLabel(epiPen.inactiveIngredientNames)]);

    expect(await listImportedRecords()).toEqual([]);
  });

  test('is not hidden by a curated record that lacks one of its triggers', async () => {
    await importArchive([buildEpiPenLabel(['GELATIN'])]);

    expect(await listImportedRecords()).toMatchObject([{ inactiveIngredientNames: ['GELATIN'] }]);
  });
});
