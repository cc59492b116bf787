import { buildMedicationRecord } from '../../../../../packages/domain/test/builders.ts';
import { createTestServer, importFiles, toJsonLines } from '../../../test/test-server.ts';

const { app, database, logLines } = await createTestServer();

function buildRecord(sourceId, overrides) {
  return buildMedicationRecord({
    sourceId,
    name: 'Zelvaprin',
    activeIngredientNames: ['QUORAZEPINE'],
    ...overrides,
  });
}

await importFiles(database, {
  'medications.jsonl': toJsonLines([
    buildRecord('plain', { packageNdcs: ['99901-123-45'] }),
    buildRecord('same-formulation', {
      name: 'Zelvaprin store brand',
      labeler: 'Other Labs',
      inactiveIngredientNames: ['TALC', 'STARCH, CORN'],
    }),
    buildRecord('night', { name: 'ZELVAPRIN NIGHT', strength: '400 mg' }),
    buildRecord('cream', {
      name: 'Zelvaglow',
      form: 'CREAM',
      route: 'TOPICAL',
      activeIngredientNames: ['ZINC OXIDE'],
    }),
    ...['partial-1', 'partial-2'].map((id) =>
      buildRecord(id, {
        name: 'Xyloberin',
        activeIngredientNames: ['XYLOBERIN'],
        ingredientCompleteness: 'partial',
      }),
    ),
    ...['pen-1', 'pen-2'].map((id) =>
      buildRecord(id, {
        name: 'Wexpen',
        form: 'INJECTION',
        route: 'INTRAMUSCULAR',
        activeIngredientNames: ['EPINEPHRINE'],
      }),
    ),
  ]),
});

async function search(term) {
  return (await app.inject({ url: '/medications', query: { term } })).json();
}

async function searchIds(term) {
  return (await search(term)).results.map(({ record }) => record.sourceId);
}

test.each([
  ['a brand', 'zelvaprin'],
  ['any letter case and spacing', '  ZelvaPRIN '],
  ['a prefix', 'zelvap'],
  ['an active ingredient', 'quorazepine'],
  ['a typo', 'zelvaprn'],
  ['a strength', 'zelvaprin 200mg'],
  ['a hyphenated NDC', '99901-123-45'],
  ['a 10-digit NDC', '9990112345'],
  ['an 11-digit NDC', '99901012345'],
  ['a product NDC', 'NDC 99901-123'],
])('a product is found first by %s', async (_description, term) => {
  expect((await searchIds(term))[0]).toBe('plain');
});

test('a corrected term is reported', async () => {
  expect((await search('zelvaprn')).correctedTerm).toBe('zelvaprin');
});

test('a strength leaves out other strengths', async () => {
  expect(await searchIds('zelvaprin 400 mg')).toEqual(['night']);
});

test('a strength that no product has is reported as ignored', async () => {
  expect((await search('zelvaprin 7 mg')).isStrengthIgnored).toBe(true);
});

test('a cosmetic ranks below medicines', async () => {
  expect((await searchIds('zelv')).at(-1)).toBe('cream');
});

test('equal formulations are one result that counts its labelers', async () => {
  const { results } = await search('zelvaprin 200');

  expect(results.map(({ labelerCount }) => labelerCount)).toEqual([2]);
});

test('a detail lists the labelers of its formulation', async () => {
  const { equivalentProducts } = (await app.inject('/medications/plain')).json();

  expect(equivalentProducts.map(({ labeler }) => labeler)).toEqual(['Other Labs', 'Sample Labs']);
});

test.each([
  ['partial lists', 'xyloberin'],
  ['emergency products', 'wexpen'],
])('%s are never grouped', async (_description, term) => {
  expect(await searchIds(term)).toHaveLength(2);
});

test.each(['%%', "'; drop table medications; --", '💊💊'])('the term %s finds nothing', async (term) => {
  expect(await searchIds(term)).toEqual([]);
});

test.each([
  ['one character', 'z'],
  ['101 characters', 'z'.repeat(101)],
  ['a NUL character', 'ze\0'],
])('a term of %s is refused', async (_description, term) => {
  expect((await search(term)).error.code).toBe('invalid_request');
});

test('an unknown id is not found', async () => {
  expect((await app.inject('/medications/missing')).statusCode).toBe(404);
});

test('the log holds the route pattern, and no term or id', async () => {
  await search('zelvaprin');
  await app.inject('/medications/same-formulation');

  expect(logLines.join('')).toContain('/medications/:id');
  expect(logLines.join('')).not.toMatch(/zelvaprin|same-formulation/);
});
