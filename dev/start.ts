import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import { runCommand } from '../apps/server/src/commands/run-command.ts';
import { loadSamples } from './samples/load-samples.ts';
import { createDatabaseIfAbsent, DATABASE_URL } from './server/databases.ts';
import { startMailCatcher } from './server/mail-catcher.ts';
import { startDevServer } from './server/start-dev-server.ts';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

await runCommand(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  const port = Number(process.env.PORT ?? 3000);
  const phoneHost = values.lan ? getLanAddress() : '127.0.0.1';
  const apiUrl = `http://${phoneHost}:${port}`;

  await createDatabaseIfAbsent();
  const mailCatcher = await startMailCatcher((email, code) =>
    console.log(`Sign-in code for ${email}: ${code}`),
  );
  const mediaDirectory = path.resolve(process.env.MEDIA_DIRECTORY ?? 'media');
  const server = await startDevServer(
    DATABASE_URL,
    { host: values.lan ? '0.0.0.0' : '127.0.0.1', port },
    {
      dependencyOverrides: {
        mailer: mailCatcher.mailer,
        mediaDirectory,
        contactEmail: process.env.CONTACT_EMAIL,
      },
    },
  );
  await loadSamples(DATABASE_URL, mediaDirectory);
  console.log(`API      ${apiUrl} (described at /openapi.json)`);
  console.log(`Mail     ${mailCatcher.url} (sign-in codes are printed here)`);
  console.log(`Metro    http://${phoneHost}:${METRO_PORT} (for a development build)`);
  console.log(`Preview  http://localhost:${PREVIEW_PORT} (the first load takes a minute)`);

  const env = { EXPO_PUBLIC_API_URL: apiUrl, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', BROWSER: 'none' };
  const { result } = concurrently(
    [
      {
        name: 'metro',
        env,
        command: `expo start apps/mobile --dev-client --port ${METRO_PORT} ${values.lan ? '--lan' : '--localhost'}`,
      },
      { name: 'preview', env, command: `expo start dev/preview --web --port ${PREVIEW_PORT} --localhost` },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  // The bundlers print their own failures.
  process.exitCode = await result.then(
    () => 0,
    () => 1,
  );
  await server.stop();
  await mailCatcher.stop();
});

function getLanAddress(): string {
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!networkInterface) throw new Error('--lan needs a network connection with an IPv4 address');
  return networkInterface.address;
}
