import { buildMedicationRecord } from '../../test/builders.ts';
import { getSubstitution } from './substitution-key.ts';

const EXTENDED = { form: 'TABLET, EXTENDED RELEASE' };
const COMBINATION = { activeIngredientNames: ['A', 'B'], strength: '5 mg; 10 mg' };
const CREAM = { form: 'CREAM', route: 'TOPICAL' };
const INJECTION = { form: 'INJECTION, SOLUTION', route: 'SUBCUTANEOUS' };
const BUPROPION = { ...EXTENDED, activeIngredientNames: ['BUPROPION HYDROCHLORIDE'] };

function getKeys(...overrides) {
  return overrides.map((fields) => getSubstitution(buildMedicationRecord(fields)).key);
}

test.each([
  ['a capsule and a tablet', { form: 'CAPSULE, LIQUID FILLED' }, {}],
  ['one strength in two units', { strength: '0.05 mg' }, { strength: '50 ug' }],
  [
    'one combination in two orders',
    COMBINATION,
    { activeIngredientNames: ['B', 'A'], strength: '10 mg; 5 mg' },
  ],
  [
    'one cream concentration in two units',
    { ...CREAM, strength: '1 g/100 g' },
    { ...CREAM, strength: '10 mg/g' },
  ],
  ['extended release by form and by name', EXTENDED, { name: 'Sample ER' }],
  ['a brand that starts with "Dr" and a plain tablet', { name: 'Dr Smith pain relief' }, {}],
])('matches %s', (_name, left, right) => {
  const [leftKey, rightKey] = getKeys(left, right);

  expect(leftKey).toBeDefined();
  expect(leftKey).toBe(rightKey);
});

test.each([
  ['another strength', { strength: '400 mg' }, {}],
  ['another route', { route: 'SUBLINGUAL' }, {}],
  ['swapped strengths', COMBINATION, { ...COMBINATION, strength: '10 mg; 5 mg' }],
  ['extended release by form', EXTENDED, {}],
  ['"ER" in the name', { name: 'Sample ER' }, {}],
  ['"XL" in the name', { name: 'Sample (XL)' }, {}],
  ['"12 hour" in the name', { name: 'Sample 12 Hour' }, {}],
  ['"12HR" in the name', { name: 'Sample 12HR' }, {}],
  ['delayed and extended release', { form: 'TABLET, DELAYED RELEASE' }, EXTENDED],
  ['"enteric" in the name', { name: 'Enteric coated sample' }, {}],
  ['an enteric coating', { inactiveIngredientNames: ['METHACRYLIC ACID AND ETHYL ACRYLATE COPOLYMER'] }, {}],
  ['SR and XL', { ...BUPROPION, name: 'Bupropion SR' }, { ...BUPROPION, name: 'Bupropion XL' }],
  ['12 and 24 hours', { ...EXTENDED, name: 'Sample 12 hour' }, { ...EXTENDED, name: 'Sample 24 hour' }],
  [
    'syringes of one concentration',
    { ...INJECTION, strength: '30 mg/0.3 mL' },
    { ...INJECTION, strength: '40 mg/0.4 mL' },
  ],
  ['an injected suspension and solution', { ...INJECTION, form: 'INJECTION, SUSPENSION' }, INJECTION],
])('separates %s', (_name, left, right) => {
  const [leftKey, rightKey] = getKeys(left, right);

  expect(leftKey).not.toBe(rightKey);
});

test.each([
  ['no strength', { strength: null }, 'strength'],
  ['fewer strengths than ingredients', { ...COMBINATION, strength: '5 mg' }, 'strength'],
  ['no route', { route: null }, 'route'],
  ['a kit', { form: 'KIT' }, 'ingredients'],
  ['bupropion that is not marked SR or XL', BUPROPION, 'release'],
  ['insulin', { ...INJECTION, activeIngredientNames: ['INSULIN HUMAN'] }, 'release'],
])('names the missing fact for %s', (_name, overrides, missingFact) => {
  expect(getSubstitution(buildMedicationRecord(overrides))).toEqual({ missingFact });
});
