import { canOpenDetail, countDetail, getRemainingDetailCount } from './quota.ts';

const NOON = new Date('2027-01-10T12:00:00-05:00');

function openDetails(ids, date) {
  return ids.reduce((quota, id) => countDetail(quota, id, date), { date: '', medicationIds: [] });
}

test('a sixth product is refused', () => {
  expect(canOpenDetail(openDetails([...'abcde'], NOON), 'f', NOON)).toBe(false);
});

test('a product counts once a day', () => {
  expect(getRemainingDetailCount(openDetails([...'aaa'], NOON), NOON)).toBe(4);
});

test('a counted product opens again when none is left', () => {
  expect(canOpenDetail(openDetails([...'abcde'], NOON), 'a', NOON)).toBe(true);
});

test.each([
  ['an ordinary day', '2027-01-10T00:00:00-05:00', '2027-01-11T00:00:00-05:00'],
  ['the 23-hour day in spring', '2027-03-14T00:00:00-05:00', '2027-03-15T00:00:00-04:00'],
  ['the 25-hour day in autumn', '2027-11-07T00:00:00-04:00', '2027-11-08T00:00:00-05:00'],
])('the quota resets exactly at the local midnight that ends %s', (_description, dayStart, dayEnd) => {
  const quota = openDetails([...'abcde'], new Date(dayStart));

  const remainingCounts = [-1, 0].map((offsetMs) =>
    getRemainingDetailCount(quota, new Date(Date.parse(dayEnd) + offsetMs)),
  );

  expect(remainingCounts).toEqual([0, 5]);
});
