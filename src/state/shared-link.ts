import type { Run } from '@/core/run-schema';

import type { Context } from './context';
import { storedValue } from './store';

/** The run as it was when a link to it was last copied, sent or shown. */
const sharedRun = storedValue('sharedRun', null);

export const getSharedRun = sharedRun.get;
export const useSharedRun = sharedRun.use;

export function markRunShared(context: Context, run: Run): void {
  sharedRun.set(context, run);
}

export function forgetSharedRun(context: Context): void {
  sharedRun.set(context, null);
}
