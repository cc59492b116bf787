import { inspect } from 'node:util';

import { screen, waitFor } from '@testing-library/react-native';

import { storeSetting } from '../../../../../dev/fakes/stored-records.ts';
import { expectText } from '../../../test/log.ts';
import {
  createOnboardedServices,
  createTestServices,
  enterText,
  pressButton,
  renderApp,
} from '../../../test/render-app.tsx';
import { signInServices } from '../../../test/sign-in.ts';

async function openOnboardingVitalsStep(services) {
  await renderApp(services);
  await pressButton('I understand and accept');
  await pressButton(/Level 2/, 'radio');
  await pressButton('Continue');
  await pressButton('No, never', 'radio');
  await pressButton('Continue');
}

afterEach(() => jest.restoreAllMocks());

test('vitals on screen appear in no request, stored value, notification or log line', async () => {
  // Long enough that no id or timestamp contains them by chance.
  const readings = { heartRate: 731_942_586, hrv: 648_275_913 };
  const services = createOnboardedServices();
  await signInServices(services);
  storeSetting(services.storage, 'premium-until', '2099-01-01T00:00:00.000Z');
  storeSetting(services.storage, 'check-ins-enabled', true);
  Object.assign(services.health, { access: 'requested', getValue: (type) => readings[type] });
  const requests = [];
  services.http.interceptors.request.use((config) => {
    requests.push([config.url, config.params, config.headers, config.data]);
    return config;
  });
  const spies = [
    jest.spyOn(services.storage, 'setString'),
    jest.spyOn(services.secureStorage, 'setString'),
    jest.spyOn(services.notifications, 'schedule'),
    ...['debug', 'log', 'info', 'warn', 'error'].map((method) => jest.spyOn(console, method)),
  ];

  await renderApp(services);
  await expectText(`${readings.heartRate} bpm`);
  await pressButton('Log a meal');
  await enterText('What did you eat?', 'bacon');
  await pressButton('Save');
  await pressButton('Log a reaction');
  await pressButton('Itching', 'checkbox');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Itching' });
  await pressButton('Back');
  await pressButton('See log', 'link');
  for (const range of ['7 days', '30 days', 'Year']) {
    await pressButton(range, 'tab');
    await expectText(`${readings.hrv} ms`);
  }
  await waitFor(() => expect(screen.getAllByText('Synced')).toHaveLength(2));

  const output = inspect([requests, spies.map(({ mock }) => mock.calls)], {
    depth: null,
    maxArrayLength: null,
    maxStringLength: null,
  });
  expect(JSON.stringify(requests)).toContain('Bacon');
  expect(output).not.toContain(String(readings.heartRate));
  expect(output).not.toContain(String(readings.hrv));
});

test('connecting in onboarding shows the latest vitals on Home', async () => {
  const services = createTestServices();
  services.health.getValue = () => 64;
  await openOnboardingVitalsStep(services);

  await pressButton('Connect Apple Health');

  await expectText('64 bpm');
});

test('skipping in onboarding asks for no access', async () => {
  const services = createTestServices();
  await openOnboardingVitalsStep(services);

  await pressButton('Not now');

  await expectText('See heart rate and HRV trends');
  expect(services.health.access).toBe('not-requested');
});

test('an empty health store, which is how iOS shows a refusal, explains how to allow access', async () => {
  const services = createOnboardedServices();
  Object.assign(services.health, { access: 'requested', getValue: () => null });

  await renderApp(services);

  await expectText(/Access may be off. In the Health app/);
});

test('a refusal in Health Connect explains how to allow access', async () => {
  const services = createOnboardedServices();
  Object.assign(services.health, { access: 'denied', storeName: 'Health Connect' });

  await renderApp(services);

  await expectText(/In Health Connect, tap App permissions/);
});

test.each(['SDNN', 'RMSSD'])('the chart labels HRV as %s', async (hrvMethod) => {
  const services = createOnboardedServices();
  Object.assign(services.health, { access: 'requested', hrvMethod });

  await renderApp(services, '/log');

  await expectText(`HRV (${hrvMethod})`);
});

test('a screen reader gets the range of a chart, and when it was lowest and highest', async () => {
  const services = createOnboardedServices();
  const currentDate = new Date('2027-01-10T14:00');
  services.clock.setCurrentDate(currentDate);
  Object.assign(services.health, {
    access: 'requested',
    getCurrentTime: () => currentDate.getTime(),
    getValue: (_type, time) => 60 + new Date(time).getHours(),
  });

  await renderApp(services, '/log');

  const name =
    'Heart rate chart. Range 60–73 bpm. Lowest average 60 around 12:00 AM, highest 73 around 1:00 PM.';
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

test('a failed read can be tried again', async () => {
  const services = createOnboardedServices();
  Object.assign(services.health, { access: 'requested', getValue: () => 64 });
  const getAggregates = jest
    .spyOn(services.health, 'getAggregates')
    .mockRejectedValue(new Error('Store is locked'));
  await renderApp(services);
  await expectText('Couldn’t read your vitals');
  getAggregates.mockRestore();

  await pressButton(/Couldn’t read your vitals/);

  await expectText('64 bpm');
});
