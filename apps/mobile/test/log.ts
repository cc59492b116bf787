import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from './render-app.tsx';

export const MEAL_FIELD = 'What did you eat?';

export function readRecords({ storage }, collectionName) {
  return storage
    .getAllKeys()
    .filter((key) => key.startsWith(`${collectionName}/`))
    .map((key) => JSON.parse(storage.getString(key)).value);
}

export async function logTextMeal(text) {
  await pressButton('Log a meal');
  await enterText(MEAL_FIELD, text);
  await pressButton('Save');
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
