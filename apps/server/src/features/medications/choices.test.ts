import { buildMedicationRecord } from '../../../../../packages/domain/test/builders.ts';
import { createTestServer, importFiles, toJsonLines } from '../../../test/test-server.ts';

const { app, database } = await createTestServer();

const MATCH_COUNT = 450;

function buildRecord(sourceId, overrides) {
  return buildMedicationRecord({
    sourceId,
    setId: sourceId,
    name: 'Zelvaprin',
    activeIngredientNames: ['QUORAZEPINE'],
    ...overrides,
  });
}

await importFiles(database, {
  'medications.jsonl': toJsonLines([
    buildRecord('capsule', {
      form: 'CAPSULE',
      inactiveIngredientNames: ['GELATIN'],
      packageNdcs: ['99901-123-45'],
    }),
    buildRecord('tablet-1', { labeler: 'First Labs', packageNdcs: ['99902-001-01'] }),
    buildRecord('tablet-2', { labeler: 'Second Labs', packageNdcs: ['99903-002-01'] }),
    buildRecord('discontinued-labeler', { labeler: 'Former Labs', isDiscontinued: true }),
    buildRecord('discontinued-formulation', { inactiveIngredientNames: ['SUCROSE'], isDiscontinued: true }),
    buildRecord('extended', { name: 'Zelvaprin ER' }),
    buildRecord('stronger', { strength: '400 mg' }),
    buildRecord('no-strength', { strength: null }),
    buildRecord('layout-1', { strength: '1 mg', packageNdcs: ['99904-111-12'] }),
    buildRecord('layout-2', { strength: '2 mg', packageNdcs: ['99904-1111-2'] }),
    buildRecord('day', { setId: 'pair', strength: '3 mg', barcodes: ['00012345678905'] }),
    buildRecord('night', { setId: 'pair', strength: '4 mg', barcodes: ['00012345678905'] }),
    buildRecord('store-brand', { name: 'Quomart' }),
    buildRecord('generic', { name: 'Quorazepine', strength: '5 mg' }),
    buildRecord('common-gelatin-free', { name: 'Womprax', activeIngredientNames: ['WOMPRAX'] }),
    ...Array.from({ length: MATCH_COUNT }, (_, index) =>
      buildRecord(`common-${index}`, {
        name: 'Womprax',
        activeIngredientNames: ['WOMPRAX'],
        inactiveIngredientNames: ['GELATIN', `FILLER ${index}`],
      }),
    ),
    ...Array.from({ length: MATCH_COUNT }, (_, index) =>
      buildRecord(`many-${index}`, {
        name: index % 2 === 0 ? 'Xylovar' : 'Xylovar forte',
        activeIngredientNames: ['XYLOVARINE'],
        strength: `${index + 1} mg`,
      }),
    ),
  ]),
});

async function getJson(url) {
  return (await app.inject(url)).json();
}

const listIds = (summaries) => summaries.map(({ sourceId }) => sourceId);

describe('search', () => {
  test('the match list holds every match', async () => {
    const { matches } = await getJson('/medications/matches?term=xylovar');

    expect(matches).toHaveLength(MATCH_COUNT);
  });

  test('the pages hold the match list in its order, without a gap or a repeat', async () => {
    const ids = [];
    for (let offset = 0; offset !== null;) {
      const page = await getJson(`/medications?term=xylovar&offset=${offset}`);
      ids.push(...page.results.map(({ record }) => record.sourceId));
      offset = page.nextOffset;
    }

    expect(ids).toEqual(listIds((await getJson('/medications/matches?term=xylovar')).matches));
  });

  test('a prefix finds the generic name before a store brand', async () => {
    const { results } = await getJson('/medications?term=quo');

    expect(results[0].record.sourceId).toBe('generic');
  });

  test('"ER" finds only extended-release products', async () => {
    const { matches } = await getJson('/medications/matches?term=quorazepine%20er');

    expect(listIds(matches)).toEqual(['extended']);
  });
});

describe('alternatives', () => {
  test('are the other formulations of the same strength and release type, with labelers and NDCs', async () => {
    const alternatives = await getJson('/medications/capsule/alternatives');

    expect(alternatives).toHaveLength(1);
    expect(alternatives[0].labelerCount).toBe(3);
    expect(alternatives[0].labels).toContainEqual({ labeler: 'Second Labs', productNdc: '99903-002' });
  });

  test('omit a formulation whose products are all discontinued', async () => {
    expect(listIds(await getJson('/medications/capsule/alternatives'))).not.toContain(
      'discontinued-formulation',
    );
  });

  test('name no discontinued product of a formulation that is still sold', async () => {
    const [{ sourceId, labels }] = await getJson('/medications/capsule/alternatives');

    expect(sourceId).not.toBe('discontinued-labeler');
    expect(labels.map(({ labeler }) => labeler)).not.toContain('Former Labs');
  });

  test('are listed for a discontinued product', async () => {
    expect(listIds(await getJson('/medications/discontinued-formulation/alternatives'))).toContain('capsule');
  });

  test('a medicine with hundreds of formulations lists fewer, but keeps its only gelatin-free one', async () => {
    const ids = listIds(await getJson('/medications/common-0/alternatives'));

    expect(ids.length).toBeLessThan(MATCH_COUNT);
    expect(ids).toContain('common-gelatin-free');
  });

  test('a product of unknown strength has none', async () => {
    expect(await getJson('/medications/no-strength/alternatives')).toEqual([]);
  });

  test('an unknown id is not found', async () => {
    expect((await app.inject('/medications/absent/alternatives')).statusCode).toBe(404);
  });
});

describe('code look-up', () => {
  const lookUpCode = (value) => getJson(`/medications/codes/${encodeURIComponent(value)}`);

  test.each(['99901-123-45', '9990112345', '99901012345', '399901123452', '010039990112345221SERIAL'])(
    '%s finds its one product',
    async (value) => {
      const { products, isExact } = await lookUpCode(value);

      expect({ ids: listIds(products), isExact }).toEqual({ ids: ['capsule'], isExact: true });
    },
  );

  test('ten digits that fit two layouts give both products', async () => {
    expect(listIds((await lookUpCode('9990411112')).products)).toEqual(['layout-1', 'layout-2']);
  });

  test('a retail barcode gives every product of its label', async () => {
    expect(listIds((await lookUpCode('012345678905')).products)).toEqual(['day', 'night']);
  });

  test('an unlisted package gives its product as an inexact match', async () => {
    expect(await lookUpCode('99901-123-99')).toMatchObject({
      products: [{ sourceId: 'capsule' }],
      isExact: false,
    });
  });

  test.each(['99999-999-99', "' or 1=1"])('%s finds nothing', async (value) => {
    expect((await lookUpCode(value)).products).toEqual([]);
  });
});
