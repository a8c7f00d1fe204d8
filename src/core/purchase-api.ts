import * as z from 'zod/mini';

const priceSchema = z.object({
  /** In the currency's minor units: 499 is $4.99, but ¥499. */
  amount: z.int().check(z.positive()),
  /** An ISO 4217 code. */
  currency: z.string().check(z.regex(/^[A-Z]{3}$/)),
});

export const productSchema = z.object({ id: z.string(), price: priceSchema });

export const purchaseAnswerSchema = z.union([
  z.object({ purchased: z.literal(true) }),
  z.object({ purchased: z.literal(false), checkoutUrl: z.url({ protocol: /^https?$/ }) }),
]);

export const entitlementAnswerSchema = z.object({
  purchased: z.boolean(),
  /** Only this takes a bought Pro away. `purchased: false` alone may be a database that forgot. */
  refunded: z.optional(z.boolean()),
});

export type Price = z.infer<typeof priceSchema>;
export type Product = z.infer<typeof productSchema>;
export type PurchaseAnswer = z.infer<typeof purchaseAnswerSchema>;
export type EntitlementAnswer = z.infer<typeof entitlementAnswerSchema>;
