import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { parseJson } from '@/core/parse-json';

import { requireSeller } from '../bearer';
import type { Database } from '../database';
import { settleOrder } from '../orders';
import { Refusal } from '../refusal';

const paramsSchema = z.object({ id: z.guid() });
const bodySchema = z.object({ status: z.enum(['paid', 'refunded']) });

export async function sellerRoutes(
  app: FastifyInstance,
  { database, secret }: { database: Database; secret?: string },
): Promise<void> {
  app.addHook('onRequest', async (request) => requireSeller(request, secret));

  // `fetch` labels a JSON string as text and `curl` as a form, and no payment should be lost to that.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, text, done) => done(null, text));

  app.put<{ Body?: string }>('/api/orders/:id', async (request, reply) => {
    const body = parseJson(bodySchema, request.body ?? '');
    if (!body) throw new Refusal(400, 'The body must be JSON whose status is "paid" or "refunded"');

    const { data: params } = paramsSchema.safeParse(request.params);
    const isKnown = params && (await settleOrder(database, params.id, body.status));
    if (!isKnown) throw new Refusal(404, 'There is no such order');

    return reply.code(204).send();
  });
}
