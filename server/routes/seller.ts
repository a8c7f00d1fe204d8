import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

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

  app.put('/api/orders/:id', async (request, reply) => {
    const { data: body } = bodySchema.safeParse(request.body);
    if (!body) throw new Refusal(400, 'The status must be "paid" or "refunded"');

    const { data: params } = paramsSchema.safeParse(request.params);
    const isKnown = params && (await settleOrder(database, params.id, body.status));
    if (!isKnown) throw new Refusal(404, 'There is no such order');

    return reply.code(204).send();
  });
}
