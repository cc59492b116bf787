import { Session } from 'node:inspector/promises';

import { parseLabel, resolveMedication } from '@alpha-gal/domain';
import { screen } from '@testing-library/react-native';

import { storeMeal } from '../../../dev/fakes/stored-log.ts';
import { storeHealthProfile, storeRecord } from '../../../dev/fakes/stored-records.ts';
import { buildMedicationRecord } from '../../../packages/domain/test/builders.ts';
import { createTestServices, renderApp, restartApp } from './render-app.tsx';

/** One builds the index of a vocabulary, and the other resolves a catalog record. */
const EXPENSIVE_FUNCTION_NAMES = ['createPhraseIndex', 'resolveMedication'];

/** Returns the expensive functions that `run` calls, from V8's coverage counters. */
async function listExpensiveCalls(run) {
  const session = new Session();
  session.connect();
  await session.post('Profiler.enable');
  await session.post('Profiler.startPreciseCoverage', { callCount: true });
  await run();
  const { result: scripts } = await session.post('Profiler.takePreciseCoverage');
  session.disconnect();

  const calledNames = scripts
    .flatMap(({ functions }) => functions)
    .filter(({ ranges }) => ranges[0].count > 0)
    .map(({ functionName }) => functionName);
  return EXPENSIVE_FUNCTION_NAMES.filter((name) => calledNames.includes(name));
}

function storeReturningUser({ storage }) {
  storeHealthProfile(storage, 2);
  storeMeal(storage, new Date(), { name: 'Cheeseburger' });
  storeRecord(storage, 'saved-medications', {
    id: 'saved',
    record: buildMedicationRecord({ sourceId: 'saved' }),
    ingredientList: { ingredients: [], unrecognizedNames: [], completeness: 'complete' },
    acknowledgedNames: [],
    isDelisted: false,
  });
}

test('the vocabulary and the catalog are prepared on first use, and not for onboarding or Home', async () => {
  const services = createTestServices();
  services.connectivity.setOnline(false);

  const startUpCalls = await listExpensiveCalls(async () => {
    await renderApp(services);
    await screen.findByRole('button', { name: 'I understand and accept' });
    storeReturningUser(services);
    await restartApp(services);
    await screen.findByText('1 medication');
  });
  const firstUseCalls = await listExpensiveCalls(() => {
    parseLabel('milk');
    resolveMedication(buildMedicationRecord());
  });

  expect(startUpCalls).toEqual([]);
  expect(firstUseCalls).toEqual(EXPENSIVE_FUNCTION_NAMES);
});
