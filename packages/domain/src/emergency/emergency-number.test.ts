import { getEmergencyNumber, parsePhoneNumber } from './emergency-number.ts';

test.each([
  ['US', '911'],
  ['AU', '000'],
  ['gb', '999'],
  ['DE', '112'],
  [null, '911'],
])('region %s has the number %s', (regionCode, expectedNumber) => {
  expect(getEmergencyNumber(regionCode)).toBe(expectedNumber);
});

test('a number is accepted as people type it', () => {
  expect(parsePhoneNumber(' +1 (555) 010-0199 ')).toBe('+15550100199');
});

test.each(['', '9', 'call 911', '*#06#'])('"%s" is not a phone number', (text) => {
  expect(parsePhoneNumber(text)).toBeNull();
});
