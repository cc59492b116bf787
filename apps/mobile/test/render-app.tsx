import { Agent } from 'node:http';
import path from 'node:path';

import { render, screen, userEvent } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { createFakeServices } from '../../../dev/fakes/create-fake-services.ts';
import { storeHealthProfile } from '../../../dev/fakes/stored-records.ts';
import { getHttpDefaults } from '../src/services/http.ts';
import { ServicesContext } from '../src/services/index.ts';

// The default build of axios would call the preset's mocked fetch.
const nodeAxios = jest.requireActual('axios/dist/node/axios.cjs');
// The global agent shares its sockets between test files, and each file's copy of axios adds a listener to them.
const httpAgent = new Agent({ keepAlive: false });

/** The services of a fresh install, connected to the real test server. */
export function createTestServices() {
  return createFakeServices(
    nodeAxios.create({
      ...getHttpDefaults(process.env.TEST_API_URL),
      adapter: 'http',
      httpAgent,
      proxy: false,
    }),
  );
}

export function createOnboardedServices({ level = 2 } = {}) {
  const services = createTestServices();
  storeHealthProfile(services.storage, level);
  return services;
}

/** Not `renderRouter`, which installs fake timers: a timer that a real response starts would be lost with them. */
export async function renderApp(services, initialUrl = '/') {
  await render(
    <ServicesContext value={services}>
      <ExpoRoot context={getMockContext(path.join(__dirname, '../src/app'))} location={initialUrl} />
    </ServicesContext>,
  );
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
