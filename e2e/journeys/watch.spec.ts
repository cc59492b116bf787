import { openApp, pressButton, test, waitForText } from '../support/fixtures.ts';

test('a meal from the watch shows on Home, and opens with the triggers that its name mentions', async ({
  page,
}) => {
  await openApp(page, '/', {
    configureServices: (services) => {
      const payload = { id: 'watch-1', eatenAt: new Date().toISOString(), itemNames: ['Beef tacos'] };
      services.watchLink.receiveMessage(JSON.stringify({ name: 'meal-logged', version: 1, payload }));
    },
  });

  await pressButton(page, /Beef tacos/);

  await waitForText(page, 'The name mentions beef');
});
