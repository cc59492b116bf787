import { screen } from '@testing-library/react-native';

import { CAPSULE_ID, CAPSULE_URL, exhaustQuota } from '../../../test/medications.ts';
import { createOnboardedServices, enterText, pressButton, renderApp } from '../../../test/render-app.tsx';
import { DISCLAIMER } from '../../ui/index.ts';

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
