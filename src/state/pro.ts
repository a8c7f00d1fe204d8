import { hasPro } from '@/core/pro';

import type { Context } from './context';
import { getIsPaid, onPurchaseChange, useIsPaid } from './purchase';
import { getTrialDaysLeft, onTrialDaysChange, useTrialDaysLeft } from './trial';

export function getIsPro(context: Context): boolean {
  return hasPro(getIsPaid(context), getTrialDaysLeft(context));
}

export function useIsPro(): boolean {
  return hasPro(useIsPaid(), useTrialDaysLeft());
}

/** Listens for a payment, a refund, and a change in the trial's days. */
export function onProChange(context: Context, listener: () => void): void {
  onPurchaseChange(context, (purchase, previous) => {
    const isPaid = purchase.status === 'paid';
    const wasPaid = previous.status === 'paid';
    if (isPaid !== wasPaid) listener();
  });
  onTrialDaysChange(context, listener);
}
