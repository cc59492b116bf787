import { execFileSync } from 'node:child_process';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

import { startTemporaryServer } from '../../dev/server/start-dev-server.ts';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../dev/preview');

/** Builds the preview, and serves it beside the real API. */
export default async function startServers() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const preview = Fastify({ forceCloseConnections: true });
  await preview.register(fastifyStatic, { root: path.join(PREVIEW_DIRECTORY, 'dist') });
  preview.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  process.env.TEST_PREVIEW_URL = await preview.listen({ host: '127.0.0.1', port: 0 });

  const api = await startTemporaryServer();
  process.env.TEST_API_URL = api.url;

  return async () => {
    await preview.close();
    await api.stop();
  };
}
