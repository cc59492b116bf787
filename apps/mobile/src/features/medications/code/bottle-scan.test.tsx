import { act, screen } from '@testing-library/react-native';

import { CAPSULE_NDC, editResponses } from '../../../../test/medications.ts';
import {
  createOnboardedServices,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from '../../../../test/render-app.tsx';
import { DISCLAIMER } from '../../../ui/index.ts';

test('a scanned barcode opens its product and uses one search', async () => {
  const services = createOnboardedServices();
  await renderApp(services, '/medications/scan');
  await screen.findByText('Point at the maker’s barcode');

  await act(() => services.camera.scan({ value: '050428373330', symbology: 'upc_a' }));

  await screen.findByText('NDC 69842-745');
  await restartApp(services);
  expect(await screen.findByText('4 of 5 left')).toBeOnTheScreen();
});

test('a pharmacy’s own barcode is explained, and the NDC can be typed', async () => {
  await renderApp(createOnboardedServices(), '/medications/code?value=7004512&symbology=code128');
  await screen.findByText('That’s the pharmacy’s own barcode');

  await enterText('NDC', '0363000320');
  await pressButton('Look up');

  expect(await screen.findByText('NDC 0363-0003')).toBeOnTheScreen();
});

test('an ambiguous code shows the candidates and opens none', async () => {
  const services = createOnboardedServices();
  editResponses(services, `/medications/codes/${CAPSULE_NDC}`, ({ products }) =>
    products.push({ ...products[0], sourceId: 'other' }),
  );

  await renderApp(services, `/medications/code?value=${CAPSULE_NDC}`);

  expect(await screen.findByText('Which one is yours?')).toBeOnTheScreen();
  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
});

test('offline, an unknown code needs a connection rather than being not found', async () => {
  const services = createOnboardedServices();
  services.connectivity.setOnline(false);

  await renderApp(services, `/medications/code?value=${CAPSULE_NDC}`);

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});
