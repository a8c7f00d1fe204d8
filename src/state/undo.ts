import { isSameTimer } from '@/core/modes';
import type { Run } from '@/core/run-schema';
import { SECOND_MS } from '@/core/time';

import type { Context } from './context';
import { sessionValue } from './store';
import { createTimeout } from './timeout';

const UNDO_OFFER_MS = 8 * SECOND_MS;

/** The actions that throw progress away. Clearing a finish is a reset. */
export type UndoableAction = 'reset' | 'back' | 'skip';

interface UndoHistory {
  push(action: UndoableAction, runBefore: Run): void;
  pop(): Run | undefined;
}

const steps = sessionValue<{ action: UndoableAction; runBefore: Run }[]>('undoSteps', []);

/** The action that Undo would take back, while it is on offer. */
export function useUndoableAction(): UndoableAction | undefined {
  return steps.use().at(-1)?.action;
}

export function clearUndoHistory(context: Context): void {
  steps.set(context, []);
}

export function createUndoHistory(context: Context): UndoHistory {
  const expiry = createTimeout(context);

  return {
    push(action, runBefore) {
      const earlier = steps.get(context);
      // A second tap on Skip or Back joins the first, so that one Undo takes both back.
      const last = earlier.at(-1);
      const isRepeat =
        action !== 'reset' && action === last?.action && isSameTimer(last.runBefore, runBefore);
      if (!isRepeat) steps.set(context, [...earlier, { action, runBefore }]);
      expiry.set(UNDO_OFFER_MS, () => clearUndoHistory(context));
    },
    pop() {
      const all = steps.get(context);
      steps.set(context, all.slice(0, -1));
      return all.at(-1)?.runBefore;
    },
  };
}
