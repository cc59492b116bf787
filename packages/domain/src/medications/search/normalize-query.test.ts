import { normalizeQuery } from './normalize-query.ts';

test.each([
  ['Epi Pen', 'epipen'],
  ['epi-pen jr', 'epipen jr'],
  ['ny quil', 'nyquil'],
  ['Z-Pak', 'azithromycin'],
  ['paracetamol 500', 'acetaminophen 500'],
  ['baby aspirin', 'aspirin 81'],
])('"%s" is searched as "%s"', (term, expectedName) => {
  expect(normalizeQuery(term).searchName).toBe(expectedName);
});
