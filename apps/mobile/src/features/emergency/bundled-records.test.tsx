import { act, screen, waitFor } from '@testing-library/react-native';

import { editResponses } from '../../../test/medications.ts';
import { createOnboardedServices, renderApp, restartApp } from '../../../test/render-app.tsx';

test('a refreshed emergency list is still shown offline', async () => {
  const services = createOnboardedServices();
  editResponses(
    services,
    '/medications/bundled',
    ({ emergency }) => (emergency[0].name = 'Updated injector'),
  );
  await renderApp(services, '/emergency');
  await screen.findByText(/Updated Injector/);
  await act(() => services.connectivity.setOnline(false));

  await restartApp(services, '/emergency');

  expect(await screen.findByText(/Updated Injector/)).toBeOnTheScreen();
});

test('an invalid response leaves the last good list', async () => {
  const services = createOnboardedServices();
  let hasResponded = false;
  editResponses(services, '/medications/bundled', (body) => {
    body.emergency = [];
    hasResponded = true;
  });
  await renderApp(services, '/emergency');

  await waitFor(() => expect(hasResponded).toBe(true));

  expect(await screen.findByText(/EpiPen Jr/)).toBeOnTheScreen();
});
