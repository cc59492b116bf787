import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { storeSetting } from '../../../../../dev/fakes/stored-records.ts';
import { findDishRow, serveSampleMenu, storeTolerance } from '../../../test/dining.tsx';
import {
  createOnboardedServices,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/render-app.tsx';
import { DISCLAIMER } from '../../ui/index.ts';

function createLocatedServices(options) {
  const services = createOnboardedServices(options);
  services.clock.setCurrentDate(new Date(2027, 0, 10));
  services.location.permission = 'granted';
  return services;
}

async function searchNearby(services, term) {
  await renderApp(services, '/dining');
  await screen.findByText('Within 5 mi of you');
  await enterText('Restaurant or city', term);
}

describe('the list', () => {
  test('sends the position rounded to two decimals', async () => {
    const services = createLocatedServices();
    const requests = [];
    services.http.interceptors.request.use((config) => (requests.push(config), config));

    await renderApp(services, '/dining');
    await screen.findByText('Within 5 mi of you');

    expect(requests.find(({ url }) => url === '/restaurants').params).toMatchObject({
      lat: 36.16,
      lng: -86.78,
    });
  });

  test('says when the radius was widened', async () => {
    const services = createLocatedServices();
    services.location.position = { lat: 36.7, lng: -86.78 };

    await renderApp(services, '/dining');

    expect(await screen.findByText('Nothing within 5 mi. Within 50 mi of you')).toBeOnTheScreen();
  });

  test('an empty area offers the chains’ menus', async () => {
    const services = createLocatedServices();
    services.location.position = { lat: 47.6, lng: -122.3 };
    await renderApp(services, '/dining');

    await pressButton('Browse all menus');

    expect(await screen.findByText('Restaurants A to Z')).toBeOnTheScreen();
  });

  test('an unknown city says that nothing was found', async () => {
    await searchNearby(createLocatedServices(), 'zzyzzx');

    expect(await screen.findByText('No restaurant or city found')).toBeOnTheScreen();
  });

  test('a chain without locations is found by name', async () => {
    await searchNearby(createLocatedServices(), 'red robin');

    expect(await screen.findByText('Menus without a location nearby')).toBeOnTheScreen();
  });

  test('"Safe dishes for me" leaves only places with a safe dish', async () => {
    await renderApp(createLocatedServices({ level: 1 }), '/dining');
    await screen.findAllByText('No full ingredient lists');

    await pressButton('Safe dishes for me', 'checkbox');

    expect(await screen.findAllByText(/^[1-9]\d* safe dish/)).not.toHaveLength(0);
    expect(screen.queryByText('No full ingredient lists')).not.toBeOnTheScreen();
  });

  test('offline, a search does not read as "not found"', async () => {
    const services = createLocatedServices();
    await renderApp(services, '/dining');
    await screen.findByText('Within 5 mi of you');
    await act(() => services.connectivity.setOnline(false));

    await enterText('Restaurant or city', 'memphis');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  test('offline, a chain that is searched by name still offers its menu', async () => {
    const services = createLocatedServices();
    await renderApp(services, '/dining');
    await screen.findByText('Within 5 mi of you');
    await act(() => services.connectivity.setOnline(false));

    await enterText('Restaurant or city', 'popeyes');

    expect(await screen.findByText('Menus, as we can’t load locations')).toBeOnTheScreen();
  });

  test('without a position fix, it offers the city search', async () => {
    const services = createLocatedServices();
    services.location.position = null;

    await renderApp(services, '/dining');

    expect(await screen.findByText('We couldn’t find you')).toBeOnTheScreen();
  });
});

test('a pin’s count equals its menu’s, with a tolerance', async () => {
  const services = createLocatedServices();
  storeTolerance(services, 'dairy');
  await searchNearby(services, 'starbucks');
  await waitFor(() => expect(screen.queryAllByText('Chick-fil-A')).toHaveLength(0));
  await screen.findAllByText('Starbucks');
  await pressButton('Map');
  const [pin] = await screen.findAllByRole('button', { name: /^Starbucks, \d+ safe/ });
  const [safeCount] = /\d+/.exec(pin.props['aria-label']);

  await userEvent.press(pin);
  await pressButton('See the menu');

  expect(await screen.findByText(`${safeCount} Safe`)).toBeOnTheScreen();
});

describe('a restaurant', () => {
  async function openRestaurant(services, name) {
    await renderApp(services, '/dining');
    await userEvent.press((await screen.findAllByRole('button', { name }))[0]);
    await screen.findByText(/without drinks/);
  }

  test('without disclosures says to ask, and carries the disclaimer', async () => {
    await openRestaurant(createLocatedServices(), /Starbucks/);

    expect(screen.getAllByText('Not disclosed – ask')).toHaveLength(2);
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  test('opens directions to its coordinates', async () => {
    const services = createLocatedServices();
    await openRestaurant(services, /Starbucks/);

    await pressButton('Directions');

    expect(services.linkOpener.openedUrls).toEqual([expect.stringMatching(/=36\.\d+,-86\.\d+$/)]);
  });

  test('with a known number can be called', async () => {
    const services = createLocatedServices();
    const { getRestaurant } = services.restaurantSource;
    services.restaurantSource.getRestaurant = async (id) => ({
      ...(await getRestaurant(id)),
      phone: '+1 615-555-0100',
    });
    await openRestaurant(services, /Starbucks/);

    await pressButton('Call');

    expect(services.dialer.dialedNumbers).toEqual(['+16155550100']);
  });
});

describe('a menu', () => {
  test('warns of a mammal frying fat, with its source and date', async () => {
    await renderApp(createLocatedServices(), '/chains/buffalowildwings');

    expect(await screen.findByText('Fried in beef shortening')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /Mashed.*July 2024/ })).toBeOnTheScreen();
  });

  test('keeps only the dishes of a tapped count', async () => {
    await renderApp(createLocatedServices(), '/chains/buffalowildwings');

    await pressButton(/^\d+ Unknown$/, 'checkbox');

    expect(await screen.findByRole('heading', { name: 'Unknown' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Avoid' })).not.toBeOnTheScreen();
  });

  test('that we lack says so', async () => {
    await renderApp(createLocatedServices(), '/chains/portillos');

    expect(await screen.findByText('We don’t have this menu')).toBeOnTheScreen();
  });

  test('that is old states its year', async () => {
    const services = createLocatedServices();
    serveSampleMenu(services, [{ sourceDate: '2018-01-01' }]);

    await renderApp(services, '/chains/sample');

    expect(await screen.findByText(/This menu is from 2018/)).toBeOnTheScreen();
  });

  test('that was opened before shows offline, with its age', async () => {
    const services = createLocatedServices();
    await renderApp(services, '/chains/popeyes');
    await screen.findByText('Fried in beef tallow');
    await act(() => services.connectivity.setOnline(false));

    await restartApp(services, '/chains/popeyes');

    expect(await screen.findByText(/This copy was saved/)).toBeOnTheScreen();
  });

  test('leads to a dish’s reasons, under the disclaimer', async () => {
    await renderApp(createLocatedServices(), '/chains/mcdonalds');

    await userEvent.press(await findDishRow('Small French Fries'));

    expect(await screen.findByText('Likely trigger')).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });
});

test('the chef card works offline, and states a history of anaphylaxis in Spanish', async () => {
  const services = createOnboardedServices();
  storeSetting(services.storage, 'health-profile', {
    sensitivityLevel: 2,
    anaphylaxisHistory: 'yes',
    disclaimerAcceptedAt: '2027-01-01T12:00:00.000Z',
  });
  services.connectivity.setOnline(false);
  await renderApp(services, '/chef-card');

  await pressButton('Español', 'tab');

  expect(screen.getByText(/Ya he sufrido anafilaxia/)).toBeOnTheScreen();
});
