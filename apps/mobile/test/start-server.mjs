import { startTemporaryServer } from '../../../dev/server/start-dev-server.ts';

export default async function startServer() {
  globalThis.testServer = await startTemporaryServer();
  process.env.TEST_API_URL = globalThis.testServer.url;
}
