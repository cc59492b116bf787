import { findIngredient, INGREDIENTS, searchTriggers } from './index.ts';

test('keys are unique', () => {
  expect(new Set(INGREDIENTS.map(({ key }) => key)).size).toBe(INGREDIENTS.length);
});

test('each group is headed by an entry of that group', () => {
  const orphanedEntries = INGREDIENTS.filter(({ group }) => findIngredient(group)?.group !== group);

  expect(orphanedEntries).toEqual([]);
});

test('only possible triggers can be tolerated', () => {
  const tolerableRisks = INGREDIENTS.filter(({ isTolerable }) => isTolerable).map(
    ({ mammalRisk }) => mammalRisk,
  );

  expect(new Set(tolerableRisks)).toEqual(new Set(['possible']));
});

test('the picker finds an entry by the start of another name', () => {
  expect(searchTriggers('CHEE').map(({ key }) => key)).toContain('dairy');
});

test('the picker offers no harmless class', () => {
  expect(searchTriggers('').map(({ key }) => key)).not.toContain('plant');
});
