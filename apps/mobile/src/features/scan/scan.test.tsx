import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { range } from 'es-toolkit';

import { storeHealthProfile, storeRecord } from '../../../../../dev/fakes/stored-records.ts';
import {
  createOnboardedServices,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/render-app.tsx';
import { DISCLAIMER } from '../../ui/index.ts';

const REFRIED_BEANS_UPC = '046000821610';
const UNKNOWN_UPC = '036000291452';
const SAMPLE_PRODUCT = {
  gtin: `00${UNKNOWN_UPC}`,
  name: 'SAMPLE CRACKERS',
  brand: null,
  category: null,
  ingredientText: 'WHEAT FLOUR, SALT',
  sourceDate: '2026-06-01',
  source: { title: 'Sample source', url: 'https://example.com' },
};

function createServices() {
  const services = createOnboardedServices();
  services.clock.setCurrentDate(new Date(2027, 0, 10, 12));
  return services;
}

async function scanCode(services, value, symbology = 'upc_a') {
  await screen.findByRole('switch', { name: 'Flashlight' });
  await act(() => services.camera.scan({ value, symbology }));
}

async function typeCode(value) {
  await enterText('Type the barcode', value);
  await pressButton('Look up');
}

async function checkText(services, text) {
  await renderApp(services, '/check/label');
  await enterText('Ingredients', text);
  await pressButton('Check ingredients');
}

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

/** Records navigation to another feature's route without rendering it. */
function interceptNavigation() {
  return jest.spyOn(router, 'push').mockImplementation(() => {});
}

afterEach(() => jest.restoreAllMocks());

describe('barcodes', () => {
  test('a scanned product shows its verdict with the disclaimer', async () => {
    const services = createServices();
    await renderApp(services, '/scan');

    await scanCode(services, REFRIED_BEANS_UPC);

    expect(await findHeading('Avoid')).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  test('an old record shows its year and offers a photo instead of another scan', async () => {
    await renderApp(createServices(), `/check/product?value=${REFRIED_BEANS_UPC}`);

    expect(await screen.findByText(/Label data from 2023/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photograph the label' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Scan another' })).toBeNull();
  });

  test('a typed barcode with a wrong digit gets a message', async () => {
    await renderApp(createServices(), '/scan');

    await typeCode('046000821611');

    expect(await screen.findByRole('alert')).toHaveTextContent(/One of those digits looks wrong/);
  });

  test('ten digits that are no barcode can be looked up as an NDC', async () => {
    await renderApp(createServices(), '/scan');
    const push = interceptNavigation();
    await typeCode('6864556259');

    await pressButton(/as a medicine’s NDC/, 'link');

    expect(push.mock.calls).toEqual([
      [{ pathname: '/medications/code', params: { value: '6864556259', symbology: 'typed' } }],
    ]);
  });

  test('a product that is not found leads to the label photo', async () => {
    await renderApp(createServices(), '/scan');
    await typeCode(UNKNOWN_UPC);

    await pressButton('Photograph the label');

    expect(await screen.findByDisplayValue(/pork casing/)).toBeOnTheScreen();
  });

  test('an offline look-up does not read as not found', async () => {
    const services = createServices();
    services.connectivity.setOnline(false);

    await renderApp(services, `/check/product?value=${UNKNOWN_UPC}`);

    expect(await findHeading('Needs connection')).toBeOnTheScreen();
  });

  test('a recent product opens offline, with the age of its copy', async () => {
    const services = createServices();
    storeRecord(services.storage, 'food-checks', {
      id: SAMPLE_PRODUCT.gtin,
      method: 'barcode',
      text: SAMPLE_PRODUCT.ingredientText,
      gtin: SAMPLE_PRODUCT.gtin,
      product: SAMPLE_PRODUCT,
      readAt: '2027-01-02T17:00:00.000Z',
    });
    services.connectivity.setOnline(false);
    await renderApp(services, '/scan');

    await pressButton(/Sample Crackers/);

    expect(await screen.findByText(/This copy was saved Jan 2/)).toBeOnTheScreen();
  });

  test.each([
    ['a UPC with an NDC', '368645562599', 'upc_a'],
    ['a GS1 DataMatrix', '01003686455625991727010010A1', 'datamatrix'],
    ['a pharmacy vial’s code', '1234567', 'code128'],
  ])('%s goes to the medication look-up', async (_kind, value, symbology) => {
    const services = createServices();
    await renderApp(services, '/scan');
    const push = interceptNavigation();

    await scanCode(services, value, symbology);

    expect(push.mock.calls).toEqual([[{ pathname: '/medications/code', params: { value, symbology } }]]);
  });

  test('a code that stays in view is handled once', async () => {
    const services = createServices();
    await renderApp(services, '/scan');
    const push = interceptNavigation();

    await scanCode(services, REFRIED_BEANS_UPC);
    await scanCode(services, REFRIED_BEANS_UPC);

    expect(push).toHaveBeenCalledTimes(1);
  });

  test('a denied camera leads to the gallery', async () => {
    const services = createServices();
    services.camera.isPermitted = false;
    await renderApp(services, '/scan');

    await pressButton('Choose a label photo');

    expect(await screen.findByDisplayValue(/pork casing/)).toBeOnTheScreen();
  });

  test('a camera that fails to start can be tried again', async () => {
    const services = createServices();
    await renderApp(services, '/scan');
    await screen.findByRole('switch', { name: 'Flashlight' });
    await act(() => services.camera.fail());

    await pressButton('Try again');

    expect(await screen.findByRole('switch', { name: 'Flashlight' })).toBeOnTheScreen();
  });
});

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
