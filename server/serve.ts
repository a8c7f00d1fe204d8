import type { FastifyInstance } from 'fastify';

import type { Settings } from './settings';

/** How long requests under way get to finish, once the server is told to stop. */
const GRACE_MS = 5000;

/** Listens until the process is told to stop. */
export async function serve(app: FastifyInstance, { port, host }: Settings): Promise<void> {
  async function stop(): Promise<void> {
    app.log.info('Stopping');
    // Node closes the connections that are idle now, but not those that fall idle later.
    setInterval(() => app.server.closeIdleConnections(), 100);
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    await app.close();
    // A database that hangs never closes its end of a connection, which would keep Node running.
    process.exit(0);
  }

  void firstStopSignal().then(stop);
  await app.listen({
    port,
    host,
    listenTextResolver: (address) => `Listening on port ${address.split(':').at(-1)}`,
  });
}

/**
 * A signal can arrive twice, from the terminal and from npm. The listeners stay, because Node would
 * otherwise exit at once on the second.
 */
function firstStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}
