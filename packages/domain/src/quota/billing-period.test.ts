import { getPeriodEnd } from './billing-period.ts';

test.each([
  [1, new Date(2027, 0, 31)],
  [12, new Date(2027, 7, 31)],
])('a period of %i months ends at the next anniversary of the purchase', (monthsPerPeriod, expectedEnd) => {
  expect(getPeriodEnd(new Date(2025, 7, 31), monthsPerPeriod, new Date(2027, 0, 10))).toEqual(expectedEnd);
});
