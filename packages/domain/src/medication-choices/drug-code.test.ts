import { isDrugCode, parseDrugCode } from './drug-code.ts';

const GTIN = '00368645562599';
const PADDED_NDC = '68645056259';

describe('parseDrugCode', () => {
  test.each([
    ['a UPC-A', '368645562599', 'upc_a'],
    ['an EAN-13 reading', '0368645562599', 'ean13'],
    ['a case code', '10368645562596', 'itf14'],
    ['a DataMatrix', `01${GTIN}1727010010LOT1\u001d21SERIAL`, 'datamatrix'],
    ['a DataMatrix with a symbology prefix', `]d201${GTIN}21SERIAL`, 'datamatrix'],
    ['a DataMatrix that starts with the lot', `10LOT1\u001d1727010001${GTIN}`, 'datamatrix'],
    ['an explicit NDC field', '01000504283733307156864556259', 'datamatrix'],
    ['a printed GS1 string', `(01) ${GTIN} (17) 270100`, 'typed'],
    ['a hyphenated NDC', 'NDC 68645-562-59', 'typed'],
    ['a hyphenated NDC in a Code 128', '68645-562-59', 'code128'],
    ['a 10-digit NDC', '6864556259', 'typed'],
    ['an 11-digit NDC', '68645-0562-59', 'typed'],
  ])('finds the NDC in %s', (_name, value, symbology) => {
    expect(parseDrugCode({ value, symbology }).code.ndcPrefixes).toContain(PADDED_NDC);
  });

  test('leaves the lot and serial number out of the identifier', () => {
    const { code } = parseDrugCode({ value: `01${GTIN}10LOT1\u001d21SERIAL`, symbology: 'datamatrix' });

    expect(code.identifier).toBe(GTIN);
  });

  test.each([
    ['a prescription number with ten digits', '6864556259', 'code128', 'pharmacy'],
    ['a store-assigned UPC', '400000000008', 'upc_a', 'pharmacy'],
    ['a UPC with a wrong digit', '368645562598', 'typed', 'check-digit'],
    ['a short number', '12345', 'typed', 'format'],
    ['an overlong value', '1'.repeat(201), 'datamatrix', 'format'],
  ])('refuses %s', (_name, value, symbology, error) => {
    expect(parseDrugCode({ value, symbology })).toEqual({ error });
  });
});

test.each([
  ['368645562599', true],
  [`01${GTIN}21SERIAL`, true],
  ['68645-562-59', true],
  ['6864556259', true],
  ['050428373330', false],
  ['50428373330', false],
  ['hello', false],
])('isDrugCode(%s) is %s', (value, expected) => {
  expect(isDrugCode(value)).toBe(expected);
});
