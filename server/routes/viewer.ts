import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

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
}
