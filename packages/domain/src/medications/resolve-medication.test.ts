import { buildMedicationRecord, buildProfile } from '../../test/builders.ts';
import type { SensitivityLevel } from '../ingredients/types.ts';
import { rateIngredients } from '../rating/rate-ingredients.ts';
import { resolveMedication } from './resolve-medication.ts';
import type { MedicationRecord } from './types.ts';

function resolveRecord(overrides: Partial<MedicationRecord>) {
  return resolveMedication(buildMedicationRecord(overrides));
}

function getBucket(overrides: Partial<MedicationRecord>, level: SensitivityLevel) {
  return rateIngredients(resolveRecord(overrides), buildProfile({ level })).bucket;
}

function getImpliedKeys(overrides: Partial<MedicationRecord>) {
  return resolveRecord(overrides)
    .ingredients.filter(({ role }) => role === 'implied')
    .map(({ key }) => key);
}

const EMPTY_KIT: Partial<MedicationRecord> = {
  form: 'KIT',
  activeIngredientNames: [],
  inactiveIngredientNames: [],
  ingredientCompleteness: 'none',
};

describe('listed ingredients', () => {
  test('a complete list with no trigger is safe at level 4', () => {
    expect(getBucket({}, 4)).toBe('safe');
  });

  test('an entry that is listed twice is resolved once', () => {
    const list = resolveRecord({ inactiveIngredientNames: ['GELATIN', 'Gelatin '] });

    expect(list.ingredients.map(({ name }) => name)).toEqual(['IBUPROFEN', 'GELATIN']);
  });

  test('a trace trigger with an unknown remainder is not safe at level 1', () => {
    expect(getBucket({ inactiveIngredientNames: ['zzyzxium stearate'] }, 1)).toBe('unknown');
  });

  test.each([
    ['CETUXIMAB', 'avoid'],
    ['PANCRELIPASE LIPASE', 'avoid'],
    ['LAPINE T-LYMPHOCYTE IMMUNE GLOBULIN', 'avoid'],
    ['CONESTAT ALFA', 'avoid'],
    ['DEFIBROTIDE SODIUM', 'avoid'],
    ['CORTICOTROPIN', 'avoid'],
    ['PORACTANT ALFA', 'avoid'],
    ['ENOXAPARIN SODIUM', 'caution'],
    ['ABATACEPT', 'caution'],
    ['USTEKINUMAB', 'caution'],
    ['OMALIZUMAB', 'safe'],
    ['ESTROGENS, CONJUGATED', 'safe'],
  ])('%s is %s at level 1', (name, bucket) => {
    expect(getBucket({ route: 'INTRAVENOUS', activeIngredientNames: [name] }, 1)).toBe(bucket);
  });
});

describe('exposure', () => {
  const getGelatin = (overrides: Partial<MedicationRecord>) =>
    resolveRecord({ inactiveIngredientNames: ['GELATIN'], ...overrides }).ingredients.find(
      ({ name }) => name === 'GELATIN',
    );

  test.each([
    ['ORAL', 'gelatin'],
    ['DENTAL', 'gelatin'],
    ['Sublingual', 'gelatin'],
    ['NASAL', 'gelatin-mucosal'],
    ['VAGINAL', 'gelatin-mucosal'],
    ['RESPIRATORY (INHALATION)', 'gelatin-mucosal'],
    ['INTRAMUSCULAR', 'gelatin-injected'],
    ['NOT APPLICABLE', 'gelatin-injected'],
    [null, 'gelatin-injected'],
  ])('gelatin by route %s has key %s', (route, key) => {
    expect(getGelatin({ route })?.key).toBe(key);
  });

  test.each([
    ['Lidocaine', 'PATCH', 'skin'],
    ['Wound Gel', 'GEL', 'mucosal'],
    ['Hemorrhoidal', 'OINTMENT', 'mucosal'],
    ['Absorbable Gelatin Sponge', 'SPONGE', 'injected'],
    ['Whitening', 'PASTE, DENTIFRICE', 'swallowed'],
  ])('topical %s as %s has exposure %s', (name, form, exposure) => {
    expect(getGelatin({ name, form, route: 'TOPICAL' })?.exposure).toBe(exposure);
  });

  test('topical bovine thrombin is avoid at level 1', () => {
    expect(getBucket({ route: 'TOPICAL', activeIngredientNames: ['THROMBIN (BOVINE)'] }, 1)).toBe('avoid');
  });

  test('injected milk protein is caution at level 1', () => {
    expect(getBucket({ route: 'INTRADERMAL', activeIngredientNames: ['COW MILK'] }, 1)).toBe('caution');
  });
});

describe('implied ingredients', () => {
  test('levothyroxine with liothyronine means desiccated thyroid', () => {
    const activeIngredientNames = ['LEVOTHYROXINE', 'LIOTHYRONINE'];

    expect(getImpliedKeys({ activeIngredientNames })).toEqual(['desiccated-thyroid']);
  });

  test('levothyroxine alone implies nothing', () => {
    expect(getImpliedKeys({ name: 'Synthroid', activeIngredientNames: ['LEVOTHYROXINE'] })).toEqual([]);
  });

  test('a trigger that both the name and the list imply appears once', () => {
    const activeIngredientNames = ['LEVOTHYROXINE', 'LIOTHYRONINE'];

    expect(getImpliedKeys({ name: 'NP Thyroid 60', activeIngredientNames })).toEqual(['desiccated-thyroid']);
  });

  test.each([
    { form: 'CAPSULE, GELATIN COATED' },
    { name: 'Cold Relief Softgels' },
    { name: 'Pain Gelcaps' },
  ])('%o implies gelatin', (overrides) => {
    expect(getImpliedKeys(overrides)).toEqual(['gelatin']);
  });

  test('pregelatinized starch does not stand for the gelatin in a name', () => {
    const inactiveIngredientNames = ['STARCH, PREGELATINIZED CORN'];

    expect(getImpliedKeys({ name: 'Gelatin Chews', inactiveIngredientNames })).toEqual(['gelatin']);
  });

  test('a name that says gelatin-free implies nothing', () => {
    expect(getImpliedKeys({ name: 'Gelatin-Free Pain Relief' })).toEqual([]);
  });

  test('a listed ingredient decides over the same word in the name', () => {
    const activeIngredientNames = ['HYALURONIDASE (HUMAN RECOMBINANT)'];

    expect(getImpliedKeys({ name: 'Hyaluronidase', activeIngredientNames })).toEqual([]);
  });

  test.each([
    ['Creon', 'avoid'],
    ['Humira', 'caution'],
    ['Adalimumab-adbm', 'caution'],
    ['Sprintec', 'unknown'],
  ])('a kit named %s with no list is %s at level 3', (name, bucket) => {
    expect(getBucket({ ...EMPTY_KIT, name }, 3)).toBe(bucket);
  });
});

describe('completeness', () => {
  test.each([
    [['TALC'], 'partial'],
    [['HYPROMELLOSE, UNSPECIFIED'], 'partial'],
    [['GELATIN'], 'complete'],
    [['fish gelatin'], 'complete'],
    [['hypromellose capsule'], 'complete'],
  ])('a capsule that lists %j is %s', (inactiveIngredientNames, completeness) => {
    expect(resolveRecord({ form: 'CAPSULE', inactiveIngredientNames }).completeness).toBe(completeness);
  });

  test('a product with no inactive ingredient is partial', () => {
    expect(resolveRecord({ inactiveIngredientNames: [] }).completeness).toBe('partial');
  });

  test.each([
    ['LOZENGE', 'partial'],
    ['SOLUTION', 'complete'],
  ])('a %s that lists only water is %s', (form, completeness) => {
    expect(resolveRecord({ form, inactiveIngredientNames: ['WATER'] }).completeness).toBe(completeness);
  });

  test.each([
    [['SUCROSE'], 'partial'],
    [['SUCROSE', 'PECTIN'], 'complete'],
  ])('a gummy that lists %j is %s', (inactiveIngredientNames, completeness) => {
    expect(resolveRecord({ form: 'CHEWABLE GEL', inactiveIngredientNames }).completeness).toBe(completeness);
  });

  test.each([
    ['BUTYLPARABEN', 'partial'],
    ['STARCH, CORN', 'complete'],
  ])('a tablet that lists only %s is %s', (name, completeness) => {
    expect(resolveRecord({ form: 'TABLET', inactiveIngredientNames: [name] }).completeness).toBe(
      completeness,
    );
  });

  test('a kit whose name implies a trigger is partial', () => {
    expect(resolveRecord({ ...EMPTY_KIT, name: 'Humira' }).completeness).toBe('partial');
  });
});
