import { act, screen, waitFor } from '@testing-library/react-native';

import { storeHealthProfile, storeRecord, storeSetting } from '../../../../../dev/fakes/stored-records.ts';
import {
  createOnboardedServices,
  createTestServices,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/render-app.tsx';
import { DISCLAIMER } from '../../ui/index.ts';

/** A curated ibuprofen 200 mg gelatin capsule, and a tablet without gelatin. */
const CAPSULE_ID = 'd4569486-e581-4671-b32c-1903abfa726e:1';
const CAPSULE_NDC = '0363-0003-20';
const TABLET_NDC = '59779-291-10';
const CAPSULE_URL = `/medications/${encodeURIComponent(CAPSULE_ID)}`;

function exhaustQuota(services) {
  services.clock.setCurrentDate(new Date(2027, 0, 10, 12));
  storeSetting(services.storage, 'search-quota', { date: '2027-01-10', medicationIds: [...'abcde'] });
}

async function createServicesWithSavedCapsule() {
  const services = createOnboardedServices();
  const { record, ingredientList } = await services.medicationSource.getIngredients(CAPSULE_ID);
  const acknowledgedNames = [...record.activeIngredientNames, ...record.inactiveIngredientNames];
  storeRecord(services.storage, 'saved-medications', {
    id: CAPSULE_ID,
    record,
    ingredientList,
    acknowledgedNames,
    isDelisted: false,
  });
  return services;
}

/** Edits the body of each response from `url`, as a catalog update would. */
function editResponses(services, url, editBody) {
  services.http.interceptors.response.use((response) => {
    if (response.config.url === url) editBody(response.data);
    return response;
  });
}

describe('search filters', () => {
  test('"No known trigger" hides the gelatin capsules without sending the filter', async () => {
    const services = createOnboardedServices();
    const parameterNames = new Set();
    services.http.interceptors.request.use((config) => {
      for (const name of Object.keys(config.params ?? {})) parameterNames.add(name);
      return config;
    });
    await renderApp(services, '/medications');
    await enterText('Search a medication', 'ibuprofen');
    await screen.findAllByText('Review: gelatin');

    await pressButton('No known trigger', 'checkbox');

    await screen.findByText(/\d+ of \d+ matches/);
    expect(screen.queryByText('Review: gelatin')).not.toBeOnTheScreen();
    expect([...parameterNames]).toEqual(['term', 'offset']);
  });

  test('a strength leaves only its products', async () => {
    await renderApp(createOnboardedServices(), '/medications');
    await enterText('Search a medication', 'ibuprofen');

    await pressButton('Strength');
    await pressButton('800 mg (1)', 'checkbox');

    expect(await screen.findByText('Ibuprofen 800 mg')).toBeOnTheScreen();
    expect(screen.queryByText('Ibuprofen 200 mg')).not.toBeOnTheScreen();
  });
});

describe('alternatives', () => {
  test('a gelatin capsule offers gelatin-free products with their NDCs at level 2', async () => {
    await renderApp(createOnboardedServices(), CAPSULE_URL);

    await pressButton(/Same drug, no known trigger/);

    expect(await screen.findByText(/NDC\s59779-291/)).toBeOnTheScreen();
    expect(screen.getByText('Your pharmacist decides on a switch.')).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
    expect(screen.queryByText('Review: gelatin')).not.toBeOnTheScreen();
  });

  test('when none qualifies, the screen suggests a compounding pharmacy', async () => {
    await renderApp(createOnboardedServices({ level: 4 }), `/medications/alternatives?id=${CAPSULE_ID}`);

    expect(await screen.findByText(/compounding pharmacy/)).toBeOnTheScreen();
  });

  test('a link to them is subject to the quota', async () => {
    const services = createOnboardedServices();
    exhaustQuota(services);

    await renderApp(services, `/medications/alternatives?id=${CAPSULE_ID}`);

    expect(await screen.findByText('No searches left today')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test('the pharmacist note names the product, ingredient, question and alternatives', async () => {
    const services = createOnboardedServices();
    await renderApp(services, CAPSULE_URL);
    await pressButton('Ask your pharmacist');
    await screen.findByText(/suitable switch/);

    await pressButton('Share this note');

    for (const text of ['NDC 0363-0003', 'Gelatin', 'plant or animal origin', '59779-291', DISCLAIMER]) {
      expect(services.sharing.sharedTexts[0]).toContain(text);
    }
  });

  test('a shared "No known trigger" says that it holds at the user’s level', async () => {
    const services = createOnboardedServices({ level: 1 });
    await renderApp(services, CAPSULE_URL);

    await pressButton('Share');

    expect(services.sharing.sharedTexts[0]).toMatch(
      /No known trigger\. At your level\. \d+ ingredients? may come/,
    );
  });
});

describe('bottle scan', () => {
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
});

describe('My medications', () => {
  test('a saved product is listed after a restart, rated at the new level', async () => {
    const services = createOnboardedServices();
    await renderApp(services, CAPSULE_URL);
    await pressButton('Save to My medications');
    storeHealthProfile(services.storage, 1);

    await restartApp(services, '/medications/saved');

    expect(await screen.findByText(/No known trigger/)).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  test('a saved product opens offline with no searches left', async () => {
    const services = await createServicesWithSavedCapsule();
    exhaustQuota(services);
    services.connectivity.setOnline(false);
    await renderApp(services, '/medications/saved');

    await pressButton(/Ibuprofen 200 mg/);

    expect(await screen.findByRole('heading', { name: 'Review' })).toBeOnTheScreen();
  });

  test('a refresh reports a changed ingredient until the user acknowledges it', async () => {
    const services = await createServicesWithSavedCapsule();
    editResponses(services, CAPSULE_URL, ({ record }) => record.inactiveIngredientNames.push('LACTOSE'));
    await renderApp(services, '/medications/saved');

    await pressButton(/Ingredients changed/);
    await screen.findByText('Added: Lactose.');
    await pressButton('Got it', 'link');

    expect(screen.queryByText('Added: Lactose.')).not.toBeOnTheScreen();
  });

  test('a refill from another maker shows what differs', async () => {
    await renderApp(await createServicesWithSavedCapsule(), '/medications/saved');
    await pressButton('Check my refill');

    await enterText('Type the NDC', TABLET_NDC);
    await pressButton('Look up');

    expect(await screen.findByText(/Removed: .*Gelatin/)).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  test('a typed medication is listed without a verdict', async () => {
    await renderApp(createOnboardedServices(), '/medications/saved');
    await pressButton('Type one in');

    await enterText('Name and strength', 'Fish oil');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Fish oil.*Not rated/ })).toBeOnTheScreen();
  });
});

describe('medical card', () => {
  test('it opens from the emergency screen, offline and before onboarding, and claims no history', async () => {
    const services = createTestServices();
    services.connectivity.setOnline(false);
    await renderApp(services, '/emergency');

    await pressButton('Medical card');

    expect(await screen.findByText('High-risk products')).toBeOnTheScreen();
    expect(screen.queryByText(/level \d/)).not.toBeOnTheScreen();
  });

  test('the PDF holds the history, the saved medications, and the user’s text as text', async () => {
    const services = await createServicesWithSavedCapsule();
    await renderApp(services, '/medical-card');
    await pressButton('Edit my details');
    await enterText('Other allergies', '<b>Latex</b> & nuts');
    await pressButton('Save');

    await pressButton('Share as PDF');

    for (const text of [
      'level 2',
      'never had anaphylaxis',
      'Ibuprofen 200 mg',
      '&lt;b&gt;Latex&lt;/b&gt; &amp; nuts',
      DISCLAIMER,
    ]) {
      expect(services.sharing.sharedPdfs[0].html).toContain(text);
    }
  });

  test('the emergency contact can be called', async () => {
    const services = createOnboardedServices();
    await renderApp(services, '/medical-card');
    await pressButton('Add a contact');
    await enterText('Contact’s name', 'Alex');
    await enterText('Contact’s phone', '(555) 010-0199');
    await pressButton('Save');

    await pressButton('Call Alex');

    expect(services.dialer.dialedNumbers).toEqual(['5550100199']);
  });

  test('a failed share is reported', async () => {
    const services = createOnboardedServices();
    services.sharing.canShare = false;
    await renderApp(services, '/medical-card');

    await pressButton('Share as PDF');

    expect(await screen.findByText(/couldn’t share it/)).toBeOnTheScreen();
  });
});

describe('bundled records', () => {
  test('a refreshed emergency list is still shown offline', async () => {
    const services = createOnboardedServices();
    editResponses(
      services,
      '/medications/bundled',
      ({ emergency }) => (emergency[0].name = 'Updated injector'),
    );
    await renderApp(services, '/emergency');
    await screen.findByText(/Updated Injector/);
    services.connectivity.setOnline(false);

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
});
