import {
  buildIngredientXml,
  buildKit,
  buildLabelXml,
  buildQuantityXml,
  SAMPLE_SET_ID,
} from '../../../../test/spl-fixtures.ts';
import { createLabelRecords } from './create-label-records.ts';
import { parseSplLabel } from './parse-spl-label.ts';

const readRecords = (label) => createLabelRecords(parseSplLabel(buildLabelXml(label)), null);
const readRecord = (product) => readRecords({ products: [product] })[0];

const SWAB = {
  form: 'SWAB',
  routes: ['TOPICAL'],
  strengthsByActiveName: {},
  inactiveNames: ['ISOPROPYL ALCOHOL'],
};
const SYRINGE = {
  form: 'INJECTION',
  routes: ['SUBCUTANEOUS'],
  strengthsByActiveName: { SUMATRIPTAN: ['6 mg', '.5 mL'] },
  inactiveNames: ['WATER'],
};

describe('a product', () => {
  test('becomes a record with the facts of its label', () => {
    expect(readRecord({})).toEqual({
      sourceId: `${SAMPLE_SET_ID}:00000-001`,
      setId: SAMPLE_SET_ID,
      name: 'Sample',
      labeler: 'Sample Labs',
      productType: 'otc',
      form: 'TABLET',
      route: 'ORAL',
      strength: '200 mg',
      rxcui: null,
      packageNdcs: ['00000-001-01'],
      barcodes: [],
      activeIngredientNames: ['IBUPROFEN'],
      inactiveIngredientNames: ['STARCH, CORN', 'TALC'],
      ingredientCompleteness: 'complete',
      sourceDate: '2026-03-15',
      isDiscontinued: false,
      uniiByIngredientName: { IBUPROFEN: 'SAMPLE0001', 'STARCH, CORN': 'SAMPLE0001', TALC: 'SAMPLE0001' },
    });
  });

  test('has its name suffix after a space', () => {
    expect(readRecord({ nameXml: 'Sample<suffix>Night Time</suffix>\n' }).name).toBe('Sample Night Time');
  });

  test.each([
    [['1 mg', '1 mL'], '1 mg/mL'],
    [['.3 mg', '.3 mL'], '0.3 mg/0.3 mL'],
  ])('with the quantities %j has the strength %s', (quantities, expected) => {
    expect(readRecord({ strengthsByActiveName: { EPINEPHRINE: quantities } }).strength).toBe(expected);
  });

  test('has the NDCs of its outer packages', () => {
    const extraXml = `<asContent><containerPackagedProduct><code/><asContent><containerPackagedProduct>
      <code code="00000-001-50"/></containerPackagedProduct></asContent></containerPackagedProduct></asContent>`;

    expect(readRecord({ extraXml }).packageNdcs).toEqual(['00000-001-01', '00000-001-50']);
  });

  test('does not get the NDC of the product that it repackages', () => {
    const extraXml =
      '<asEquivalentEntity><definingMaterialKind><code code="99999-999-99"/></definingMaterialKind></asEquivalentEntity>';

    expect(readRecord({ extraXml }).packageNdcs).toEqual(['00000-001-01']);
  });

  test('with several routes takes the strictest', () => {
    expect(readRecord({ routes: ['ORAL', 'INTRAVENOUS'] }).route).toBe('INTRAVENOUS');
  });

  test('whose marketing is completed is kept and marked discontinued', () => {
    expect(readRecord({ status: 'completed' }).isDiscontinued).toBe(true);
  });

  test('lists an ingredient that it may contain', () => {
    const extraXml = buildIngredientXml('GELATIN', { classCode: 'CNTM' });

    expect(readRecord({ extraXml }).inactiveIngredientNames).toContain('GELATIN');
  });

  test('does not list an ingredient that it is declared not to contain', () => {
    const extraXml = buildIngredientXml('GELATIN', {
      classCode: 'CNTM',
      quantityXml: buildQuantityXml('0 mg'),
    });

    expect(readRecord({ extraXml }).inactiveIngredientNames).not.toContain('GELATIN');
  });

  test('lists an ingredient in the element names from before 2009', () => {
    const extraXml =
      '<inactiveIngredient><inactiveIngredientSubstance><name>gelatin</name></inactiveIngredientSubstance></inactiveIngredient>';

    expect(readRecord({ extraXml }).inactiveIngredientNames).toContain('gelatin');
  });

  test('without inactive ingredients is partial', () => {
    expect(readRecord({ inactiveNames: [] }).ingredientCompleteness).toBe('partial');
  });

  test('with a confidential ingredient is partial', () => {
    const extraXml = '<ingredient classCode="IACT"><confidentialityCode code="B"/></ingredient>';

    expect(readRecord({ extraXml }).ingredientCompleteness).toBe('partial');
  });

  test('without any ingredient has the completeness none', () => {
    expect(readRecord({ strengthsByActiveName: {}, inactiveNames: [] }).ingredientCompleteness).toBe('none');
  });
});

describe('a label with several products', () => {
  const products = [
    { ndc: '00000-001', inactiveNames: ['TALC'] },
    { ndc: '00000-002', inactiveNames: ['GELATIN'] },
  ];

  test('keeps the list of each', () => {
    expect(readRecords({ products }).map((record) => record.inactiveIngredientNames)).toEqual([
      ['TALC'],
      ['GELATIN'],
    ]);
  });

  test('keeps the ids when a new version reorders them', () => {
    const getIds = (label) => readRecords(label).map(({ sourceId }) => sourceId);

    expect(getIds({ version: 2, products: products.toReversed() })).toEqual(
      getIds({ products }).toReversed(),
    );
  });

  test('gives two products of one NDC different ids', () => {
    const [first, second] = readRecords({ products: [{}, {}] });

    expect(first.sourceId).not.toBe(second.sourceId);
  });

  test('gives none of them the rxcui of the label', () => {
    const records = createLabelRecords(parseSplLabel(buildLabelXml({ products })), '123');

    expect(records.map(({ rxcui }) => rxcui)).toEqual([null, null]);
  });
});

describe('a kit', () => {
  test('has the ingredients of its parts', () => {
    expect(readRecord(buildKit([SYRINGE, SWAB]))).toMatchObject({
      activeIngredientNames: ['SUMATRIPTAN'],
      inactiveIngredientNames: ['WATER', 'ISOPROPYL ALCOHOL'],
      ingredientCompleteness: 'complete',
    });
  });

  test('takes the strictest route of its parts', () => {
    expect(readRecord(buildKit([SWAB, SYRINGE])).route).toBe('SUBCUTANEOUS');
  });

  test('has no strength when its parts differ in strength', () => {
    const kit = buildKit([{}, { strengthsByActiveName: { IBUPROFEN: ['400 mg'] } }]);

    expect(readRecord(kit).strength).toBeNull();
  });

  test.each([
    ['lists no inactive ingredient', { inactiveNames: [] }],
    ['is a capsule with no stated shell', { form: 'CAPSULE' }],
    ['names gelatin only in its form', { form: 'CAPSULE, GELATIN COATED' }],
  ])('is partial when a part %s', (_description, part) => {
    expect(readRecord(buildKit([{}, part])).ingredientCompleteness).toBe('partial');
  });
});

describe('the prose of a label', () => {
  const getCompleteness = (description, product = {}) =>
    readRecords({ description, products: [product] })[0].ingredientCompleteness;

  test.each([
    'The coating also contains gelatin.',
    'Inactive ingredients: corn starch, <content>lactose</content> monohydrate and talc.',
    'It contains no dye but has a gelatin coating.',
    'It is an extract of porcine pancreas.',
    'Each tablet of this enzyme inhibitor contains gelatin.',
  ])('makes the record partial when it says "%s"', (description) => {
    expect(getCompleteness(description)).toBe('partial');
  });

  test.each([
    'Each tablet contains pregelatinized starch and talc.',
    'The tablets are lactose-free and contain no gelatin.',
    'It inhibits an enzyme of cholesterol biosynthesis.',
  ])('leaves the record complete when it says "%s"', (description) => {
    expect(getCompleteness(description)).toBe('complete');
  });

  test('leaves the record complete when the list has the trigger under another name', () => {
    expect(getCompleteness('It contains lactose, NF.', { inactiveNames: ['LACTOSE MONOHYDRATE'] })).toBe(
      'complete',
    );
  });
});

test('a vaccine label is a prescription product', () => {
  expect(readRecords({ documentCode: '53404-0' })[0].productType).toBe('prescription');
});
