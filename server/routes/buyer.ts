import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import type { Product, PurchaseAnswer } from '@/core/purchase-api';
import { MINUTE_MS } from '@/core/time';

import { requireToken } from '../bearer';
import type { Database } from '../database';
import type { Limits } from '../limits';
import { findOrOpenOrder, readEntitlement } from '../orders';
import { storeUnavailable } from '../refusal';
import type { Offer } from '../settings';

interface Options {
  database: Database;
  offer?: Offer;
  limits: Limits;
}

export async function buyerRoutes(app: FastifyInstance, options: Options): Promise<void> {
  const { database, offer, limits } = options;
  await app.register(rateLimit, {
    max: limits.callsPerToken,
    timeWindow: MINUTE_MS,
    keyGenerator: requireToken,
  });

  app.get('/api/product', { config: { rateLimit: false } }, (): Product => {
    if (!offer) throw storeUnavailable();
    return { id: 'pro', price: offer.price };
  });

  app.get('/api/entitlement', (request) => readEntitlement(database, requireToken(request)));

  await app.register(purchaseRoute, options);
}

async function purchaseRoute(app: FastifyInstance, options: Options): Promise<void> {
  const { database, offer, limits } = options;
  await app.register(rateLimit, { max: limits.purchasesPerAddress, timeWindow: MINUTE_MS });

  // The call has no body, and HTTP clients differ in what they send and declare for none.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

  app.post('/api/purchase', async (request): Promise<PurchaseAnswer> => {
    const token = requireToken(request);
    if (!offer) throw storeUnavailable();

    const order = await findOrOpenOrder(database, token);
    if (order.status === 'paid') return { purchased: true };

    const checkoutUrl = new URL(offer.checkoutUrl);
    checkoutUrl.searchParams.set('order', order.id);
    return { purchased: false, checkoutUrl: checkoutUrl.href };
  });
}
