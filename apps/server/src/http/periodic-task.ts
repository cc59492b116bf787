import type { FastifyInstance } from 'fastify';

/** Runs `task` every `intervalMinutes` until the server closes. A failure is logged, and the next run retries. */
export function schedulePeriodicTask(
  app: FastifyInstance,
  { name, intervalMinutes }: { name: string; intervalMinutes: number },
  task: () => Promise<void>,
): void {
  const timer = setInterval(() => {
    task().catch((error: NodeJS.ErrnoException) =>
      app.log.error({ errorCode: error.code }, `${name} failed`),
    );
  }, intervalMinutes * 60_000).unref();
  app.addHook('onClose', () => clearInterval(timer));
}
