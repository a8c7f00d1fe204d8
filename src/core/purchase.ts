import * as z from 'zod/mini';

export const purchaseSchema = z.object({
  /** The purchase token, which its owner knows as the unlock code. Made at the first Buy. */
  token: z.optional(z.string()),
  purchased: z.boolean(),
  lastVerifiedAt: z.optional(z.number()),
});

export type Purchase = z.infer<typeof purchaseSchema>;

export const NO_PURCHASE: Purchase = { purchased: false };
