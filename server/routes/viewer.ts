import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { Refusal } from '../refusal';

const SELF = "'self'";
const NONE = "'none'";

export async function viewerRoutes(app: FastifyInstance, { dir }: { dir: string }): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // Helmet's defaults allow other sites' styles, and break a page served over plain HTTP.
      useDefaults: false,
      directives: {
        defaultSrc: NONE,
        scriptSrc: SELF,
        styleSrc: SELF,
        imgSrc: [SELF, 'data:'],
        mediaSrc: SELF,
        connectSrc: SELF,
        baseUri: NONE,
        formAction: NONE,
        frameAncestors: NONE,
      },
    },
    xFrameOptions: { action: 'deny' },
    strictTransportSecurity: { includeSubDomains: false },
  });

  await app.register(fastifyStatic, {
    root: dir,
    wildcard: false,
    preCompressed: true,
    globIgnore: ['**/*.{br,gz}'],
    // Every file but the page has a hash of its content in its name.
    setHeaders(reply, path) {
      const isPage = /index\.html(\.br|\.gz)?$/.test(path);
      reply.header('cache-control', isPage ? 'no-cache' : 'public, max-age=31536000, immutable');
    },
  });

  // A person with a damaged link gets the page, which says so. A program gets JSON.
  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && !/^\/(api|assets)\//.test(request.url);
    if (!isPage) throw new Refusal(404, 'There is no such address');
    // With an ETag or a date to ask by, the browser's next request would get a 404 without a body.
    return reply.code(404).sendFile('index.html', { etag: false, lastModified: false });
  });
}

/** An address with a broken `%` escape never reaches the handler above, so it is redirected there. */
export function redirectBadUrl(_error: Error, _request: FastifyRequest, reply: FastifyReply): void {
  reply.redirect('/invalid-link');
}
