import { act, screen } from '@testing-library/react-native';

import { storeRecord } from '../../../../../dev/fakes/stored-records.ts';
import { createServices, findHeading, interceptNavigation } from '../../../test/food-checks.ts';
import { enterText, pressButton, renderApp } from '../../../test/render-app.tsx';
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

async function scanCode(services, value, symbology = 'upc_a') {
  await screen.findByRole('switch', { name: 'Flashlight' });
  await act(() => services.camera.scan({ value, symbology }));
}

async function typeCode(value) {
  await enterText('Type the barcode', value);
  await pressButton('Look up');
}

afterEach(() => jest.restoreAllMocks());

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
