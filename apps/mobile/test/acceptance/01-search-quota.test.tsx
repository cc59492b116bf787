import { screen, userEvent } from '@testing-library/react-native';

import { createTestServices, enterText, pressButton, renderApp } from '../render-app.tsx';

async function openResult(index) {
  const results = await screen.findAllByRole('button', { name: /Ibuprofen/ });
  await userEvent.press(results[index]);
}

test('a level 2 guest opens five ibuprofen results, and the sixth shows the paywall with 0 left', async () => {
  await renderApp(createTestServices());
  await pressButton('I understand and accept');
  await pressButton(/Level 2/, 'radio');
  await pressButton('Continue');
  await pressButton('No, never', 'radio');
  await pressButton('Continue');
  await pressButton('Not now');
  await pressButton(/Search a medication/);
  await enterText('Search a medication', 'ibuprofen');

  for (const index of [0, 1, 2, 3, 4]) {
    await openResult(index);
    await screen.findByText('This product');
    await pressButton('Back');
  }
  await openResult(5);

  expect(await screen.findByText('No searches left today')).toBeOnTheScreen();
  // The counter is behind the sheet, which hides it from screen readers.
  expect(screen.getAllByText('0 of 5 left', { includeHiddenElements: true })[0]).toBeOnTheScreen();
  expect(screen.queryByText('This product')).not.toBeOnTheScreen();
});
