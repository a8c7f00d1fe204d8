import { randomUUID } from 'node:crypto';

import type { FastifyInstance, FastifyRequest } from 'fastify';

import { checkoutPage } from './checkout-page';

const PLACEHOLDER_HOST = 'dev-server.invalid';

export const STAND_IN_SELLER_SETTINGS = {
  CHECKOUT_URL: `http://${PLACEHOLDER_HOST}/checkout`,
  SELLER_SECRET: randomUUID(),
  PRO_PRICE: '499',
  PRO_CURRENCY: 'USD',
};

const OUTCOMES = {
  paid: 'Paid. Go back to the app.',
  refunded: 'Refunded. The app finds out at its next launch.',
};

interface Checkout {
  Querystring: { order: string };
  Body: { status: keyof typeof OUTCOMES };
}

/** Plays the seller: a checkout page whose buttons make the call that a real seller's system does. */
export function addStandInSeller(app: FastifyInstance, secret: string | undefined): void {
  // A phone, an emulator and a browser each know this computer by another address.
  app.addHook('onSend', async (request, _reply, payload) =>
    typeof payload === 'string' ? payload.replace(PLACEHOLDER_HOST, request.host) : payload,
  );

  app.register(async (checkout) => {
    checkout.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      async (_request: FastifyRequest, form: string) =>
        Object.fromEntries(new URLSearchParams(form)),
    );

    checkout.get('/checkout', (request, reply) => {
      app.log.info(`To refund later, open http://${request.host}${request.url}`);
      return reply.type('text/html').send(checkoutPage('For development. No money moves.'));
    });

    checkout.post<Checkout>('/checkout', async ({ query, body }, reply) => {
      const answer = await app.inject({
        method: 'PUT',
        url: `/api/orders/${encodeURIComponent(query.order)}`,
        headers: { authorization: `Bearer ${secret}` },
        body,
      });
      const message =
        answer.statusCode === 204
          ? OUTCOMES[body.status]
          : `The server answered ${answer.statusCode}.`;
      return reply.type('text/html').send(checkoutPage(message));
    });
  });
}
