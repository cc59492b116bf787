import { startProductionServer } from '../../../dev/server/start-production-server.ts';

/** Runs the production server until the end of the current test. */
export async function startServerProcess(databaseUrl, mediaDirectory) {
  const server = await startProductionServer(databaseUrl, {
    MEDIA_DIRECTORY: mediaDirectory,
    WORKER_COUNT: '1',
  });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

export function postJson(url, headers, body) {
  return fetch(url, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

export function pushTolerance(server, { headers }, id) {
  const record = {
    id,
    updatedAt: '2027-01-01T12:00:00.000Z',
    status: 'reacts',
    note: '',
    observedOn: '2027-01-01',
  };
  return postJson(`${server.url}/tolerances`, headers, { records: [record] });
}
