import { buildMedicationRecord } from '../../test/builders.ts';
import { compareRefill } from './compare-products.ts';

const SAVED = buildMedicationRecord();

function compareWith(overrides) {
  return compareRefill(SAVED, buildMedicationRecord({ sourceId: 'refill', ...overrides }));
}

test.each([
  ['the saved product', { sourceId: SAVED.sourceId }, 'same-product'],
  [
    'the same list in another order and case',
    { inactiveIngredientNames: ['Talc', 'Starch, corn'] },
    'same-ingredients',
  ],
  ['an equal but incomplete list', { ingredientCompleteness: 'partial' }, 'incomplete'],
  ['another strength', { strength: '400 mg' }, 'different-medicine'],
  ['another release type', { name: 'Sample ER' }, 'different-medicine'],
  [
    'another drug of unknown strength',
    { activeIngredientNames: ['NAPROXEN'], strength: null },
    'different-medicine',
  ],
])('a refill that is %s has its outcome', (_name, overrides, outcome) => {
  expect(compareWith(overrides).outcome).toBe(outcome);
});

test('names the added and the removed ingredients', () => {
  expect(compareWith({ inactiveIngredientNames: ['TALC', 'GELATIN'] })).toMatchObject({
    outcome: 'different-ingredients',
    addedNames: ['GELATIN'],
    removedNames: ['STARCH, CORN'],
  });
});

test('reports that an unknown strength was not compared', () => {
  expect(compareWith({ strength: null }).isDoseCompared).toBe(false);
});
