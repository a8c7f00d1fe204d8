import { hasPro } from '@/core/pro';
import { trialDaysLeft } from '@/core/trial';

import type { Context } from './context';
import { getPurchase, onPurchaseChange, usePurchase } from './purchase';
import { getTrial, onTrialChange, useTrial } from './trial';

export function getIsPro(context: Context): boolean {
  return hasPro(getTrial(context), getPurchase(context).purchased);
}

export function useIsPro(): boolean {
  return hasPro(useTrial(), usePurchase().purchased);
}

/** Listens for a purchase, a refund, and a change in the trial's days. */
export function onProChange(context: Context, listener: () => void): void {
  onPurchaseChange(context, (purchase, previous) => {
    if (purchase.purchased !== previous.purchased) listener();
  });
  onTrialChange(context, (trial, previous) => {
    if (trialDaysLeft(trial) !== trialDaysLeft(previous)) listener();
  });
}
