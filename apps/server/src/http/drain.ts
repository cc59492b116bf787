import type { FastifyInstance } from 'fastify';

/** During shutdown, ends each connection with its reply. A kept-alive one would hold the server open. */
export function registerConnectionDrain(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', (done) => {
    isClosing = true;
    app.log.info('draining requests');
    done();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) void reply.header('connection', 'close');
    done();
  });
}
