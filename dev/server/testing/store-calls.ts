import type { FastifyInstance, LightMyRequestResponse as Answer } from 'fastify';

export const TOKEN = '7K3M9QXA0B1CHJ5NPR6T';

export const SELLER_SETTINGS = {
  CHECKOUT_URL: 'https://seller.example/pay?product=pro',
  SELLER_SECRET: 'the-secret-of-the-seller-in-tests',
  PRO_PRICE: '499',
  PRO_CURRENCY: 'EUR',
};

/** A different valid token for each number. */
export function tokenNumber(number: number): string {
  return String(number).padStart(20, '0');
}

export function bearer(credential: string): { authorization: string } {
  return { authorization: `Bearer ${credential}` };
}

export function getEntitlement(app: FastifyInstance, token = TOKEN): Promise<Answer> {
  return app.inject({ url: '/api/entitlement', headers: bearer(token) });
}

export function postPurchase(app: FastifyInstance, token = TOKEN): Promise<Answer> {
  return app.inject({ method: 'POST', url: '/api/purchase', headers: bearer(token) });
}

export function putOrder(
  app: FastifyInstance,
  id: string,
  status: string,
  secret = SELLER_SETTINGS.SELLER_SECRET,
): Promise<Answer> {
  return app.inject({
    method: 'PUT',
    url: `/api/orders/${id}`,
    headers: bearer(secret),
    body: { status },
  });
}

export function orderIdOf(checkoutUrl: string): string {
  const id = new URL(checkoutUrl).searchParams.get('order');
  if (id === null) throw new Error(`${checkoutUrl} names no order`);
  return id;
}

/** Returns the order's id. */
export async function openOrder(app: FastifyInstance): Promise<string> {
  return orderIdOf((await postPurchase(app)).json().checkoutUrl);
}

/** Returns the order's id. */
export async function buy(app: FastifyInstance): Promise<string> {
  const id = await openOrder(app);
  await putOrder(app, id, 'paid');
  return id;
}
