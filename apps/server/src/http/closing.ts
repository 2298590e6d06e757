import type { FastifyInstance } from 'fastify';

const GRACE_MS = 5000;

/** Fastify drops only the connections that are idle when it starts to close. Any other would be kept alive, and hold it up. */
export function dropConnectionsOnClose(app: FastifyInstance): void {
  let grace: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    grace = setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (grace) reply.header('connection', 'close');
    done();
  });
}
