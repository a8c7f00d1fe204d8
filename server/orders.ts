import { hash } from 'node:crypto';

import type { EntitlementAnswer } from '@/core/purchase-api';
import type { PurchaseToken } from '@/core/unlock-code';

import type { Database } from './database';

interface Order {
  id: string;
  status: 'open' | 'paid' | 'refunded';
}

/** A token is 100 random bits, so a fast hash without salt is safe from guessing. */
function hashOf(token: PurchaseToken): Buffer {
  return hash('sha256', token, 'buffer');
}

/** The token's open or paid order, which is made if there is none. */
export async function findOrOpenOrder(database: Database, token: PurchaseToken): Promise<Order> {
  // The update changes nothing. Unlike DO NOTHING, it returns the row that another call just made.
  const [order] = await database.query<Order>({
    text: `INSERT INTO orders (token_hash) VALUES ($1)
           ON CONFLICT (token_hash) WHERE status <> 'refunded' DO UPDATE SET status = orders.status
           RETURNING id, status`,
    values: [hashOf(token)],
  });
  if (!order) throw new Error('The upsert returned no order');
  return order;
}

/** A refund is final, even if the payment is reported after it. Returns whether the order exists. */
export async function settleOrder(
  database: Database,
  id: string,
  status: 'paid' | 'refunded',
): Promise<boolean> {
  const settled = await database.query({
    text: `UPDATE orders SET status = CASE status WHEN 'refunded' THEN status ELSE $2 END
           WHERE id = $1 RETURNING id`,
    values: [id, status],
  });
  return settled.length > 0;
}

export async function readEntitlement(
  database: Database,
  token: PurchaseToken,
): Promise<EntitlementAnswer> {
  const orders = await database.query<Pick<Order, 'status'>>({
    // Every launch asks this, so it has a name, which lets each connection plan it once.
    name: 'entitlement',
    text: 'SELECT status FROM orders WHERE token_hash = $1',
    values: [hashOf(token)],
  });
  const statuses = orders.map((order) => order.status);
  if (statuses.includes('paid')) return { purchased: true };
  if (statuses.includes('refunded')) return { purchased: false, refunded: true };
  return { purchased: false };
}
