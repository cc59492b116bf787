import { getEmergencyNumber } from '@alpha-gal/domain';

import emergencyNumbers from '../../watch-core/Fixtures/emergency-numbers.json' with { type: 'json' };
import mealLogged from '../../watch-core/Fixtures/meal-logged.json' with { type: 'json' };
import mealStored from '../../watch-core/Fixtures/meal-stored.json' with { type: 'json' };
import restaurantPage from '../../watch-core/Fixtures/restaurant-page.json' with { type: 'json' };
import settings from '../../watch-core/Fixtures/settings.json' with { type: 'json' };
import { restaurantPageSchema } from './dining.ts';
import { decodeWatchMessage, encodeMealStoredMessage, encodeSettingsMessage } from './watch.ts';

function decodeWith(changes, payloadChanges = {}) {
  const payload = { ...mealLogged.payload, ...payloadChanges };
  return decodeWatchMessage(JSON.stringify({ ...mealLogged, payload, ...changes }));
}

describe('the fixtures that the Swift tests also read', () => {
  test('the meal decodes', () => {
    expect(decodeWatchMessage(JSON.stringify(mealLogged))).toEqual({
      kind: 'meal-logged',
      meal: mealLogged.payload,
    });
  });

  test('the acknowledgement is what the phone encodes', () => {
    expect(JSON.parse(encodeMealStoredMessage(mealLogged.payload.id))).toEqual(mealStored);
  });

  test('the settings are what the phone encodes', () => {
    const json = encodeSettingsMessage({
      apiUrl: 'https://api.example.com',
      emergencyNumber: '999',
      areCheckInsEnabled: true,
    });

    expect(JSON.parse(json)).toEqual(settings);
  });

  test('the restaurant reply passes the server’s schema with no field dropped', () => {
    expect(restaurantPageSchema.parse(restaurantPage)).toEqual(restaurantPage);
  });

  test.each(emergencyNumbers)('the phone dials $number in the same regions', ({ number, regionCodes }) => {
    expect(new Set(regionCodes.map(getEmergencyNumber))).toEqual(new Set([number]));
  });
});

describe('decodeWatchMessage', () => {
  test.each(['', 'null', '[]', '{"name":"meal-logged","vers'])('%j is malformed', (json) => {
    expect(decodeWatchMessage(json).kind).toBe('malformed');
  });

  test.each([
    ['no name', { name: undefined }],
    ['no version', { version: undefined }],
    ['version 0', { version: 0 }],
    ['no payload', { payload: undefined }],
  ])('a message with %s is malformed', (_title, changes) => {
    expect(decodeWith(changes).kind).toBe('malformed');
  });

  test.each([
    ['an id without the watch prefix', { id: '6f1c2b9e' }],
    ['an invalid time', { eatenAt: 'noon' }],
    ['no items', { itemNames: [] }],
    ['51 items', { itemNames: Array(51).fill('Egg') }],
    ['an empty item name', { itemNames: [''] }],
    ['an item name of 201 characters', { itemNames: ['x'.repeat(201)] }],
  ])('a meal with %s is malformed', (_title, payloadChanges) => {
    expect(decodeWith({}, payloadChanges).kind).toBe('malformed');
  });

  test.each([
    ['a newer version', { version: 2, payload: 'any shape' }],
    ['an unknown name', { name: 'reaction-logged' }],
  ])('a message with %s is unsupported', (_title, changes) => {
    expect(decodeWith(changes).kind).toBe('unsupported');
  });

  test('an unknown field is ignored', () => {
    expect(decodeWith({}, { portion: 'large' })).toEqual({ kind: 'meal-logged', meal: mealLogged.payload });
  });
});
