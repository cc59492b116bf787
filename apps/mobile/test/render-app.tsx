import path from 'node:path';

import { act, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { createFakeServices } from '../../../dev/fakes/create-fake-services.ts';
import { storeHealthProfile } from '../../../dev/fakes/stored-records.ts';
import { getHttpDefaults } from '../src/services/http.ts';
import { ServicesContext } from '../src/services/index.ts';

const FRAME_DURATION_MS = 20;

// The default build of axios would call the preset's mocked fetch.
const nodeAxios = jest.requireActual('axios/dist/node/axios.cjs');

/** The services of a fresh install, connected to the real test server. */
export function createTestServices() {
  return createFakeServices(
    nodeAxios.create({ ...getHttpDefaults(process.env.TEST_API_URL), adapter: 'http', proxy: false }),
  );
}

export function createOnboardedServices({ level = 2 } = {}) {
  const services = createTestServices();
  storeHealthProfile(services.storage, level);
  return services;
}

export async function renderApp(services, initialUrl = '/') {
  await renderRouter(path.join(__dirname, '../src/app'), {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  // `renderRouter` installs fake timers, under which real requests would time out. The store notifies
  // its subscribers on the next frame, and never again if that frame is dropped with the fake timers.
  await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
  jest.useRealTimers();
}

/** Ends the app without warning, and starts it again on the same storage. */
export async function restartApp(services, initialUrl = '/') {
  await screen.unmount();
  await renderApp(services, initialUrl);
}

export async function pressButton(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
