import * as fc from 'fast-check';

import { computeCheckDigit, formatGtin, isStoreAssignedGtin, parseGtin } from './gtin.ts';

const PROPERTY_OPTIONS = { seed: 1 };
const upcArbitrary = fc
  .integer({ min: 1_000_000_000, max: 99_999_999_999 })
  .map((number) => `${String(number).padStart(11, '0')}${computeCheckDigit(String(number))}`);

test.each([
  ['UPC-A', '042100005264'],
  ['UPC-E', '04252614'],
  ['EAN-13', '0042100005264'],
  ['GTIN-14', '00042100005264'],
  ['UPC-A without its leading zero', '42100005264'],
  ['UPC-E without its leading zero', '4252614'],
  ['UPC-A with spaces and hyphens', ' 0 42100-00526–4\n'],
])('%s gives the one key', (_form, value) => {
  expect(parseGtin(value)).toEqual({ gtin: '00042100005264' });
});

test.each([
  ['01234505', '00012000003455'],
  ['01234531', '00012300000451'],
  ['01234543', '00012340000053'],
  ['01234565', '00012345000065'],
])('UPC-E %s expands to %s', (value, gtin) => {
  expect(parseGtin(value)).toEqual({ gtin });
});

test('an EAN-8 is padded', () => {
  expect(parseGtin('96385074')).toEqual({ gtin: '00000096385074' });
});

test('a case code keeps its own key', () => {
  expect(parseGtin('10042100005261')).toEqual({ gtin: '10042100005261' });
});

test.each([
  ['042100005265', 'check-digit'],
  ['4.1E+10', 'characters'],
  ['', 'length'],
  ['000000000000', 'length'],
  ['000042100005264', 'length'],
])('"%s" is refused for its %s', (value, error) => {
  expect(parseGtin(value)).toEqual({ error });
});

test('one wrong digit in a UPC-A is always refused', async () => {
  const offsetArbitrary = fc.integer({ min: 1, max: 9 });
  await fc.assert(
    fc.property(upcArbitrary, fc.nat(11), offsetArbitrary, (upc, index, offset) => {
      const mistyped = [...upc].with(index, String((Number(upc[index]) + offset) % 10)).join('');
      fc.pre(!mistyped.startsWith('0000'));
      expect(parseGtin(mistyped)).toEqual({ error: 'check-digit' });
    }),
    PROPERTY_OPTIONS,
  );
});

test('a key is printed as the UPC-A that it came from', async () => {
  await fc.assert(
    fc.property(upcArbitrary, (upc) => formatGtin(parseGtin(upc).gtin) === upc),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['00212345678909', true],
  ['00021000007745', false],
])('%s is store-assigned: %s', (gtin, expected) => {
  expect(isStoreAssignedGtin(gtin)).toBe(expected);
});
