import cluster, { type Worker } from 'node:cluster';
import { once } from 'node:events';

import closeWithGrace from 'close-with-grace';
import { noop, range } from 'es-toolkit';

type ClusterOptions = {
  workerCount: number;
  /** Runs once, before any worker starts. */
  prepare(): Promise<void>;
  /** Runs in each worker, and resolves to the function that stops it. */
  serve(): Promise<() => Promise<void>>;
};

/** Serves one port from several processes, since one Node process uses one core. */
export async function runCluster({ workerCount, prepare, serve }: ClusterOptions): Promise<void> {
  if (cluster.isWorker) return runWorker(serve);

  await prepare();
  const workers = range(workerCount).map(() => cluster.fork());
  closeWithGrace(async () => void (await Promise.all(workers.map(stopWorker))));
  // A failed worker ends the whole server, so that its supervisor sees the failure and restarts it.
  cluster.on('exit', (_worker, exitCode) => {
    if (exitCode !== 0) process.exit(1);
  });
}

async function runWorker(serve: ClusterOptions['serve']): Promise<void> {
  // A terminal or systemd signals every process; the primary alone decides when a worker stops.
  process.on('SIGINT', noop).on('SIGTERM', noop);
  const [stop] = await Promise.all([serve(), once(process, 'message')]);
  await stop();
  process.exit(0);
}

async function stopWorker(worker: Worker): Promise<void> {
  worker.send('stop');
  await once(worker, 'exit');
}
