import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const MAIN_PATH = path.join(import.meta.dirname, '../../apps/server/src/main.ts');

export type ServerProcess = {
  url: string;
  logLines: string[];
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

/** Runs the production entry point as a process of its own, on a free port. It cannot send mail. */
export async function startProductionServer(
  databaseUrl: string,
  variables: NodeJS.ProcessEnv = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [MAIN_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'test@example.com',
      AUTH_SECRET: crypto.randomUUID(),
      ...variables,
    },
  });
  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    child.once('exit', (code) => reject(new Error(`The server exited with code ${code} before it listened`)));
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
  });
  return { url, logLines, stop: (signal = 'SIGTERM') => stopProcess(child, signal) };
}

async function stopProcess(child: ChildProcess, signal: NodeJS.Signals): Promise<number | null> {
  if (child.kill(signal)) await once(child, 'close');
  return child.exitCode;
}
