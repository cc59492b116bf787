import assert from 'node:assert/strict';

import { create as createAxios } from 'axios';
import { groupBy, sortBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { createFakeKeyValueStorage } from '../../../dev/fakes/key-value-storage.ts';
import { createTestAccount } from '../../../dev/server/test-accounts.ts';
import { countChanges, selectChange } from '../src/features/account/sync/changes.ts';
import { buildMeal, collections, createSyncDevice } from './sync-device.ts';

const STEP_COUNT = 40;
const HOUR_MS = 3_600_000;
const START_TIME = Date.parse('2027-01-01T12:00:00.000Z');
const COLLECTION_NAMES = ['meals', 'tolerances'];

const editArbitrary = fc.record({
  collectionName: fc.constantFrom(...COLLECTION_NAMES),
  // Few ids, so that the devices often change the same record.
  id: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
  isDeletion: fc.constantFrom(false, false, true),
});

const stepArbitrary = fc.record({
  action: fc.constantFrom('edit', 'edit', 'edit', 'sync', 'sync', 'restart', 'skew-clock'),
  deviceIndex: fc.constantFrom(0, 1),
  edit: editArbitrary,
  clockOffsetMs: fc.constantFrom(0, -1000, 1000, -48 * HOUR_MS, 48 * HOUR_MS),
  fault: fc.constantFrom(
    'none',
    'none',
    'drop-request',
    'delay-request',
    'lose-reply',
    'edit-in-flight',
    'kill',
  ),
  /** The index of the request, or for a kill that of the storage write, at which the fault strikes. */
  faultIndex: fc.nat(3),
});

class SimulatedFailure extends Error {}

/**
 * Lets two devices of one account edit and sync under faults chosen by `seed`, and throws unless both and the
 * server end with the latest edit of every record. Returns the number of edits.
 */
export async function simulateSync(apiUrl, seed) {
  const { user, headers } = await createTestAccount(createAxios({ baseURL: apiUrl, proxy: false }));
  const http = createAxios({ baseURL: apiUrl, proxy: false, headers });
  const simulation = { user, http, elapsedMs: 0, edits: [], delayedRequests: [] };
  const phones = [createPhone(simulation), createPhone(simulation)];
  for (const phone of phones) await phone.device.sync();

  for (const step of await fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
    simulation.elapsedMs += 1000;
    await phones[step.deviceIndex].runStep(step);
  }
  for (const request of simulation.delayedRequests) await http.request(request);
  for (const index of [0, 1, 0]) await phones[index].device.sync();

  for (const collectionName of COLLECTION_NAMES) await assertConverged(simulation, phones, collectionName);
  return simulation.edits.length;
}

function createPhone(simulation) {
  const memory = createFakeKeyValueStorage();
  let clockOffsetMs = 0;
  let currentStep = null;
  let requestCount = 0;
  let writeCount = 0;

  async function sendRequest(request) {
    const fault = requestCount++ === currentStep?.faultIndex ? currentStep.fault : 'none';
    if (fault === 'delay-request') simulation.delayedRequests.push(request);
    if (fault === 'delay-request' || fault === 'drop-request') throw new SimulatedFailure();
    const response = await simulation.http.request(request);
    if (fault === 'lose-reply') throw new SimulatedFailure();
    if (fault === 'edit-in-flight') applyEdit(currentStep.edit);
    return response;
  }

  function interceptWrite(write) {
    return (...writeArguments) => {
      if (currentStep?.fault === 'kill' && writeCount++ >= currentStep.faultIndex)
        throw new SimulatedFailure();
      write(...writeArguments);
    };
  }

  const device = createSyncDevice({
    user: simulation.user,
    collectionNames: COLLECTION_NAMES,
    http: { request: sendRequest },
    clock: { getCurrentDate: () => new Date(START_TIME + simulation.elapsedMs + clockOffsetMs) },
    storage: {
      ...memory,
      setString: interceptWrite(memory.setString),
      remove: interceptWrite(memory.remove),
    },
  });

  function getChange(collectionName, id) {
    return selectChange(device.store.getState(), collections[collectionName], id);
  }

  function applyEdit({ collectionName, id, isDeletion }) {
    const text = `edit ${simulation.edits.length}`;
    const previousTime = getChange(collectionName, id)?.record.updatedAt ?? '';
    const tolerance = { id, status: 'tolerated', note: text, observedOn: '2027-01-01' };
    if (isDeletion) device.remove(collectionName, id);
    else device.save(collectionName, collectionName === 'meals' ? buildMeal(id, text) : tolerance);

    const { updatedAt } = getChange(collectionName, id).record;
    assert(
      updatedAt > previousTime,
      'an edit must be later than the state that it replaced, whatever the clock',
    );
    simulation.edits.push({ collectionName, id, updatedAt, text: isDeletion ? undefined : text });
  }

  async function syncWithFault(step) {
    [currentStep, requestCount, writeCount] = [step, 0, 0];
    try {
      await device.sync();
    } catch (error) {
      if (!(error instanceof SimulatedFailure)) throw error;
    }
    currentStep = null;
    if (step.fault === 'kill') device.restart();
  }

  return {
    device,
    async runStep(step) {
      if (step.action === 'edit') applyEdit(step.edit);
      if (step.action === 'sync') await syncWithFault(step);
      if (step.action === 'restart') device.restart();
      if (step.action === 'skew-clock') clockOffsetMs = step.clockOffsetMs;
    },
  };
}

async function assertConverged({ http, edits }, phones, collectionName) {
  const { records } = (await http.get(`/${collectionName}`)).data;
  const expectedRecords = sortBy(records, ['id']).map((record) => ({ ...record, syncState: 'synced' }));
  for (const { device } of phones) {
    device.restart();
    assert.deepEqual(sortBy(device.getRecords(collectionName), ['id']), expectedRecords);
    assert.equal(countChanges(device.store.getState(), [collections[collectionName]], undefined), 0);
  }

  const editsById = groupBy(
    edits.filter((edit) => edit.collectionName === collectionName),
    ({ id }) => id,
  );
  for (const [id, recordEdits] of Object.entries(editsById)) {
    const latestTime = sortBy(recordEdits, ['updatedAt']).at(-1).updatedAt;
    const latestTexts = recordEdits
      .filter(({ updatedAt }) => updatedAt === latestTime)
      .map(({ text }) => text);
    const record = records.find((candidate) => candidate.id === id);
    assert(
      latestTexts.includes(record?.notes ?? record?.note),
      `${collectionName}/${id} must hold its latest edit`,
    );
  }
}
