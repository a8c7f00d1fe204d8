import path from 'node:path';

import fastifyStatic from '@fastify/static';
import { fastify } from 'fastify';

import { runExpo } from './run-expo';
import type { Site } from './serve-viewer';

/** Bundles the dev entry for the browser, and serves it on a free local port. */
export async function servePreview(): Promise<Site> {
  runExpo(['export', '--platform', 'web', 'dev']);
  const server = fastify().register(fastifyStatic, { root: path.resolve('dev/dist') });
  // The app's own router reads every other path.
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return {
    origin: await server.listen({ host: '127.0.0.1', port: 0 }),
    close: () => server.close(),
  };
}
