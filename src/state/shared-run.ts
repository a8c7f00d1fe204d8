import { isSameTimer } from '@/core/modes';
import { isLive, isSameProgress } from '@/core/run';
import type { Run } from '@/core/run-schema';
import type { EpochMs } from '@/core/time';

import type { Context } from './context';
import { storedValue } from './store';

/** The run as it was when a link to it was last copied, sent or shown as a QR code. */
const sharedRun = storedValue('sharedRun', null);

/** Whether the people who have the link see another time than the app shows. */
export function useIsLinkOutOfDate(run: Run, now: EpochMs): boolean {
  const shared = sharedRun.use();
  if (!shared) return false;
  // Once both are over, it no longer matters that they ended at different times.
  const isEitherLive = isLive(run, now) || isLive(shared, now);
  return isEitherLive && !isSameProgress(shared, run, now);
}

export function markRunShared(context: Context, run: Run): void {
  sharedRun.set(context, run);
}

/** Choosing the shared timer again only restarts it, so its link is still remembered. */
export function forgetLinkToOtherTimer(context: Context, chosen: Run): void {
  const shared = sharedRun.get(context);
  if (shared && !isSameTimer(shared, chosen)) sharedRun.set(context, null);
}
