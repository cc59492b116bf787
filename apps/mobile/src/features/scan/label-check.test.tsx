import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { storeHealthProfile, storeRecord } from '../../../../../dev/fakes/stored-records.ts';
import { createServices, findHeading, interceptNavigation } from '../../../test/food-checks.ts';
import { enterText, pressButton, renderApp, restartApp } from '../../../test/render-app.tsx';
import { DISCLAIMER } from '../../ui/index.ts';

async function checkText(services, text) {
  await renderApp(services, '/check/label');
  await enterText('Ingredients', text);
  await pressButton('Check ingredients');
}

afterEach(() => jest.restoreAllMocks());

describe('labels', () => {
  test('a label check works offline, and carries the disclaimer', async () => {
    const services = createServices();
    services.connectivity.setOnline(false);

    await checkText(services, 'Beans, lard, salt');

    expect(await findHeading('Avoid')).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  test('a photo gets no verdict until its text is confirmed', async () => {
    await renderApp(createServices(), '/check/label?source=camera');
    await screen.findByDisplayValue(/pork casing/);
    expect(screen.queryByRole('heading', { name: 'Avoid' })).toBeNull();

    await pressButton(/The text matches/);

    expect(await findHeading('Avoid')).toBeOnTheScreen();
  });

  test('a second photo adds to the text', async () => {
    const services = createServices();
    await renderApp(services, '/check/label?source=camera');
    await screen.findByDisplayValue(/pork casing/);
    services.textRecognition.text = 'Contains: milk';

    await pressButton('Gallery');

    expect(await screen.findByDisplayValue(/pork casing\.\sContains: milk/)).toBeOnTheScreen();
  });

  test('a photo without text says so', async () => {
    const services = createServices();
    services.textRecognition.text = ' ';

    await renderApp(services, '/check/label?source=camera');

    expect(await screen.findByText('No text in that photo')).toBeOnTheScreen();
  });

  test('a highlighted word explains itself with a source', async () => {
    await checkText(createServices(), 'Sugar, gelatin');

    await pressButton('gelatin: Caution', 'link');

    expect(await screen.findByRole('link', { name: /^Source:/ })).toBeOnTheScreen();
  });

  test('an unrecognized word is listed', async () => {
    await checkText(createServices(), 'Water, xqzword');

    expect(await screen.findByText('Not recognized: “xqzword”')).toBeOnTheScreen();
  });

  test('edited text is rated again', async () => {
    await checkText(createServices(), 'Water, salt');
    await pressButton('Edit text', 'link');
    await enterText('Ingredients', 'Water, salt, beef');

    await pressButton('Check ingredients');

    expect(await findHeading('Avoid')).toBeOnTheScreen();
  });

  test('text over the limit is refused', async () => {
    await checkText(createServices(), 'salt, '.repeat(4000));

    expect(screen.getByRole('alert')).toHaveTextContent(/more than 20,000 characters/);
  });

  test('a full disk does not keep the verdict from the user', async () => {
    const services = createServices();
    services.storage.setString = () => {
      throw new Error('disk full');
    };

    await checkText(services, 'Beans, lard');

    expect(await findHeading('Avoid')).toBeOnTheScreen();
  });

  test('"Log it" passes on the verdict that is on screen', async () => {
    await checkText(createServices(), 'Sugar, gelatin, milk');
    const push = interceptNavigation();

    await pressButton('Log it');

    expect(push).toHaveBeenCalledWith({
      pathname: '/log/meal',
      params: { name: 'Typed label', bucket: 'caution', method: 'text', ingredientKeys: 'gelatin,dairy' },
    });
  });
});

describe('recent checks', () => {
  test('a kept check is rated by the current level, with the disclaimer', async () => {
    const services = createServices();
    await checkText(services, 'Sugar, gelatin');
    storeHealthProfile(services.storage, 1);

    await restartApp(services, '/scan');

    expect(await screen.findByRole('button', { name: /Sugar, gelatin/ })).toHaveTextContent(/Safe/);
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  test('the 21st check removes the oldest', async () => {
    const services = createServices();
    for (const index of range(20)) {
      const readAt = new Date(2026, 0, index + 1).toISOString();
      const check = {
        id: `check-${index}`,
        method: 'text',
        text: `Salt ${index}.`,
        gtin: null,
        product: null,
      };
      storeRecord(services.storage, 'food-checks', { ...check, readAt, updatedAt: readAt });
    }
    await checkText(services, 'Water');

    await restartApp(services, '/scan');

    expect(await screen.findByText(/Salt 1\./)).toBeOnTheScreen();
    expect(screen.queryByText(/Salt 0\./)).toBeNull();
  });

  test('clearing can be undone', async () => {
    const services = createServices();
    await checkText(services, 'Sugar, gelatin');
    await restartApp(services, '/scan');
    await pressButton('Clear', 'link');
    expect(screen.queryByText(/Sugar, gelatin/)).toBeNull();

    await pressButton('Undo');

    expect(await screen.findByText(/Sugar, gelatin/)).toBeOnTheScreen();
  });
});

test.each([
  ['tallow', 'Avoid'],
  ['cocoa butter', 'Safe'],
  ['xqzword', 'Unknown'],
])('the ingredient "%s" is looked up as %s, with the disclaimer', async (term, verdict) => {
  await renderApp(createServices(), '/check/ingredient');

  await enterText('Ingredient name', term);

  expect(await screen.findByText(verdict)).toBeOnTheScreen();
  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
});
