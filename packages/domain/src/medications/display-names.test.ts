import {
  formatForm,
  formatIngredientName,
  formatLabeler,
  formatMedicationTitle,
  formatName,
  formatStrength,
} from './display-names.ts';

test.each([
  ['ADVIL PM', 'Advil PM'],
  ['good sense aller ease', 'Good Sense Aller Ease'],
  ['AMOXICILLIN AND CLAVULANATE POTASSIUM', 'Amoxicillin and Clavulanate Potassium'],
  ['EPIPEN JR', 'EpiPen Jr'],
  ['CHILDREN’S  NyQuil', 'Children’s NyQuil'],
])('the name "%s" reads "%s"', (name, expectedName) => {
  expect(formatName(name)).toBe(expectedName);
});

test.each([
  ['TABLET, FILM COATED', 'Film coated tablet'],
  ['POWDER, FOR SUSPENSION', 'Powder for suspension'],
  ['INJECTION, POWDER, LYOPHILIZED, FOR SOLUTION', 'Injection'],
  ['SOLUTION/ DROPS', 'Solution drops'],
])('the form "%s" reads "%s"', (form, expectedForm) => {
  expect(formatForm(form)).toBe(expectedForm);
});

test.each([
  ['50 ug', '50 mcg'],
  ["5000 [USP'U]/mL", '5000 units/mL'],
  ['5 mg; 325 mg', '5 mg + 325 mg'],
])('the strength "%s" reads "%s"', (strength, expectedStrength) => {
  expect(formatStrength(strength)).toBe(expectedStrength);
});

test.each([
  ['FD&C RED NO. 40', 'FD&C red no. 40'],
  ['GELATIN, UNSPECIFIED', 'Gelatin'],
  ['HYPROMELLOSE 2910 (6 MPA.S)', 'Hypromellose 2910'],
])('the ingredient "%s" reads "%s"', (name, expectedName) => {
  expect(formatIngredientName(name)).toBe(expectedName);
});

test('a labeler loses its company suffixes', () => {
  expect(formatLabeler('Weeks & Leo Co., Inc.')).toBe('Weeks & Leo');
});

test('a company suffix is dropped also without a space before it', () => {
  expect(formatLabeler('Lupin Pharmaceuticals,Inc.')).toBe('Lupin Pharmaceuticals');
});

test('a title does not repeat a strength that the name states', () => {
  expect(formatMedicationTitle({ name: 'Aspirin 325 mg', strength: '325 mg' })).toBe('Aspirin 325 mg');
});
