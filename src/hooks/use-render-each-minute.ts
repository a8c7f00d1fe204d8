import { useEffect, useReducer } from 'react';

import { type EpochMs, MINUTE_MS } from '@/core/time';
import { useIsInFront } from '@/state/app-state';
import { useApp } from '@/state/use-app';

/**
 * The end time of a timer that isn't running slips with the clock. This renders again when
 * `endsAt` reaches its next minute, and when the app comes back to the front.
 */
export function useRenderEachMinute(endsAt: EpochMs | undefined): void {
  const { clock } = useApp().services;
  const isInFront = useIsInFront();
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (endsAt === undefined || !isInFront) return undefined;
    return clock.wakeAfter(MINUTE_MS - (endsAt % MINUTE_MS), renderAgain);
  }, [endsAt, isInFront, clock]);
}
