import { fastify, type FastifyInstance, type FastifyServerOptions, LogController } from 'fastify';

import { NO_DATABASE, openDatabase } from './database';
import { LIMITS, type Limits } from './limits';
import { buyerRoutes } from './routes/buyer';
import { sellerRoutes } from './routes/seller';
import { redirectBadUrl, viewerRoutes } from './routes/viewer';
import type { Settings } from './settings';

const TIMEOUT_CHECK_INTERVAL_MS = 500;

interface AppOptions {
  settings: Settings;
  viewerDir: string;
  migrationsDir: string;
  logger: FastifyServerOptions['logger'];
  limits?: Limits;
}

/** Builds the whole server, without listening on a port. */
export function buildApp({
  settings,
  viewerDir,
  migrationsDir,
  logger,
  limits = LIMITS,
}: AppOptions): FastifyInstance {
  const app = fastify({
    logger,
    // A request's log line would hold the visitor's address.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies,
    frameworkErrors: redirectBadUrl,
    bodyLimit: limits.bodyBytes,
    requestTimeout: limits.requestTimeoutMs,
    // Node gives the body the longer of the two time-outs, so both must be set. By default it also
    // looks for late requests only every 30 s.
    http: {
      headersTimeout: limits.requestTimeoutMs,
      connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS,
    },
  });

  const { databaseUrl, offer, sellerSecret } = settings;
  const database = databaseUrl
    ? openDatabase(databaseUrl, migrationsDir, limits, app.log)
    : NO_DATABASE;
  app.addHook('onClose', () => database.close());

  // Only the viewer's files may be cached, and they say so themselves.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  app.addHook('onError', async (request, _reply, error) => {
    const isUnexpected = (error.statusCode ?? 500) === 500;
    if (isUnexpected) app.log.error({ route: request.routeOptions.url }, error.stack);
  });

  app.get('/healthz', () => 'ok');
  app.register(viewerRoutes, { dir: viewerDir });
  app.register(buyerRoutes, { database, offer, limits });
  app.register(sellerRoutes, { database, secret: sellerSecret });

  return app;
}
