import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createOnboardedServices,
  createTestServices,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/render-app.tsx';

const DOSE_TIME = new Date('2027-01-10T02:00:00-05:00');

function addMinutes(minuteCount) {
  return new Date(DOSE_TIME.getTime() + minuteCount * 60_000);
}

async function startTimer(services = createOnboardedServices()) {
  services.clock.setCurrentDate(DOSE_TIME);
  await renderApp(services, '/emergency');
  await pressButton(/Dose given/);
  return services;
}

test('it opens offline before onboarding is finished', async () => {
  const services = createTestServices();
  services.connectivity.setOnline(false);
  await renderApp(services);

  await screen.findByText('I understand and accept');
  await pressButton('Emergency');

  expect(await screen.findByText('Repeated vomiting or severe diarrhea')).toBeOnTheScreen();
});

test.each(['Home', 'Dining', 'Scan', 'Log', 'Community'])(
  'it is one tap from the %s tab',
  async (tabName) => {
    await renderApp(createOnboardedServices());
    await pressButton(tabName, 'tab');

    await pressButton('Emergency');

    expect(await screen.findByRole('button', { name: 'Call 911' })).toBeOnTheScreen();
  },
);

test('the call button dials the region’s number', async () => {
  const services = createOnboardedServices();
  services.dialer.regionCode = 'AU';
  await renderApp(services, '/emergency');

  await pressButton('Call 000');

  expect(services.dialer.dialedNumbers).toEqual(['000']);
});

test('a product’s call button dials an edited number', async () => {
  const services = createOnboardedServices();
  await renderApp(services, '/emergency');
  await pressButton(/Emergency number/);
  await enterText('Number', '1 1 2');
  await pressButton('Save');

  await userEvent.press((await screen.findAllByRole('button', { name: /EpiPen/ }))[0]);
  await screen.findByText('Do not delay epinephrine');
  await pressButton('Call 112');

  expect(services.dialer.dialedNumbers).toEqual(['112']);
});

test('a failed call says what to do', async () => {
  const services = createOnboardedServices();
  services.dialer.canCall = false;
  await renderApp(services, '/emergency');

  await pressButton('Call 911');

  expect(await screen.findByText('The call didn’t start')).toBeOnTheScreen();
});

describe('the second-dose timer', () => {
  test('schedules an alarm after 5 minutes', async () => {
    const { notifications } = await startTimer();

    await waitFor(() =>
      expect(notifications.scheduled.get('second-dose')).toMatchObject({
        kind: 'alarm',
        date: addMinutes(5),
      }),
    );
  });

  test('continues after a restart', async () => {
    const services = await startTimer();

    await act(() => services.clock.setCurrentDate(addMinutes(2)));
    await restartApp(services, '/emergency');

    expect(await screen.findByText('3:00')).toBeOnTheScreen();
  });

  test('calls for the second device at its deadline', async () => {
    const services = await startTimer();

    await act(() => services.clock.setCurrentDate(addMinutes(5)));

    expect(await screen.findByText(/Use your second device now/)).toBeOnTheScreen();
  });

  test('from an earlier emergency is not shown', async () => {
    const services = await startTimer();

    await act(() => services.clock.setCurrentDate(addMinutes(24 * 60)));
    await restartApp(services, '/emergency');

    await screen.findByRole('button', { name: /Dose given/ });
    expect(screen.queryByText(/Use your second device now/)).not.toBeOnTheScreen();
  });

  test('runs when the storage is full', async () => {
    const services = createOnboardedServices();
    services.storage.isFull = true;

    await startTimer(services);

    expect(await screen.findByText('5:00')).toBeOnTheScreen();
  });

  test('says that no alarm will sound when notifications are denied', async () => {
    const services = createOnboardedServices();
    services.notifications.isPermitted = false;

    await startTimer(services);

    expect(await screen.findByText(/no alarm will sound/)).toBeOnTheScreen();
  });

  test('says that its alarm can be late without the permission for exact alarms', async () => {
    const services = createOnboardedServices();
    services.notifications.isExactAlarmPermitted = false;

    await startTimer(services);

    expect(await screen.findByText(/can be minutes late/)).toBeOnTheScreen();
  });

  test('can be given the permission for exact alarms from Profile', async () => {
    const services = createOnboardedServices();
    services.notifications.isExactAlarmPermitted = false;
    await renderApp(services, '/profile');

    await pressButton('Open Settings', 'link');

    expect(screen.queryByText('The second-dose alarm can be late')).not.toBeOnTheScreen();
  });

  test('cancels its alarm when it is stopped', async () => {
    const { notifications } = await startTimer();

    await pressButton('Stop timer');

    expect(notifications.scheduled.has('second-dose')).toBe(false);
  });
});

test('the call button still works after the app has crashed', async () => {
  const services = createOnboardedServices();
  services.storage.getAllKeys = () => {
    throw new Error('The storage is damaged');
  };
  // React reports the error that the boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderApp(services);

  await pressButton('Call 911');

  expect(services.dialer.dialedNumbers).toEqual(['911']);
  consoleError.mockRestore();
});
