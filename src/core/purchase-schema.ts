import * as z from 'zod/mini';

/** A code that this phone holds, and that the store may yet report as paid. */
const orderSchema = z.object({
  token: z.string(),
  /** When this phone last opened the checkout for it. */
  checkoutOpenedAt: z.optional(z.number()),
  /**
   * Version 1.0 reused a refunded code for the next order. Until that order is paid, the store
   * still answers "refunded" for the code, and that answer must not end the order.
   */
  hasEarlierRefund: z.optional(z.boolean()),
});

const purchaseStateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('none') }),
  z.object({ status: z.literal('awaitingPayment'), order: orderSchema }),
  z.object({
    status: z.literal('paid'),
    token: z.string(),
    /** When the store last said that this code is paid. */
    lastVerifiedAt: z.number(),
    /** True from the payment until the buyer has been offered the code to save. */
    isCodeUnseen: z.boolean(),
    /**
     * Someone who restores a code while their own order is open holds two codes. This is the
     * second, which may be paid or not. It takes over if the first is refunded.
     */
    otherOrder: z.optional(orderSchema),
  }),
  z.object({ status: z.literal('refunded'), otherOrder: z.optional(orderSchema) }),
]);

export type Order = z.infer<typeof orderSchema>;
export type Purchase = z.infer<typeof purchaseStateSchema>;

const version1RowSchema = z.object({
  token: z.optional(z.string()),
  purchased: z.boolean(),
  lastVerifiedAt: z.optional(z.number()),
  checkoutOpenedAt: z.optional(z.number()),
  isCodeUnseen: z.optional(z.boolean()),
});

/** Version 1.0 stored no status, so it is worked out from the fields that are set. */
function fromVersion1(row: z.infer<typeof version1RowSchema>): Purchase {
  const { token, purchased, lastVerifiedAt, checkoutOpenedAt, isCodeUnseen = false } = row;
  if (token === undefined) return { status: 'none' };
  if (purchased) {
    return { status: 'paid', token, lastVerifiedAt: lastVerifiedAt ?? 0, isCodeUnseen };
  }

  // A code that was once verified, and is no longer paid, was refunded.
  const hasEarlierRefund = lastVerifiedAt !== undefined;
  if (hasEarlierRefund && checkoutOpenedAt === undefined) return { status: 'refunded' };
  return { status: 'awaitingPayment', order: { token, checkoutOpenedAt, hasEarlierRefund } };
}

export const purchaseSchema = z.union([
  purchaseStateSchema,
  z.pipe(version1RowSchema, z.transform(fromVersion1)),
]);
