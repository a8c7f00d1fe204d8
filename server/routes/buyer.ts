import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import type { Product, PurchaseAnswer } from '@/core/store-api';
import { MINUTE_MS } from '@/core/time';

import { requireToken } from '../bearer';
import type { Database } from '../database';
import { findOrOpenOrder, readEntitlement } from '../orders';
import { storeUnavailable } from '../refusal';
import type { Offer } from '../settings';

interface Store {
  database: Database;
  offer?: Offer;
}

/** By token, since a whole hall or mobile network can share one address. */
const TOKEN_LIMIT = { max: 300, timeWindow: MINUTE_MS, keyGenerator: requireToken };

/** Tokens cost nothing to make up, so the one call that stores a row counts by address too. */
const ADDRESS_LIMIT = { max: 1000, timeWindow: MINUTE_MS };

export async function buyerRoutes(app: FastifyInstance, store: Store): Promise<void> {
  await app.register(rateLimit, TOKEN_LIMIT);

  app.get('/api/product', { config: { rateLimit: false } }, (): Product => {
    if (!store.offer) throw storeUnavailable();
    return { id: 'pro', price: store.offer.price };
  });

  app.get('/api/entitlement', (request) => readEntitlement(store.database, requireToken(request)));

  await app.register(purchaseRoute, store);
}

async function purchaseRoute(app: FastifyInstance, { database, offer }: Store): Promise<void> {
  await app.register(rateLimit, ADDRESS_LIMIT);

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
