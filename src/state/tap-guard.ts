import type { Context } from './context';
import { sessionValue } from './store';

// When a tap puts another control under the finger, the whole app ignores taps for a moment, so
// that a double tap can't hit two different things.

/** A second tap that comes within this time was aimed at the same thing as the first. */
export const DOUBLE_TAP_MS = 400;

const runningGuards = sessionValue('runningTapGuards', 0);

export const isIgnoringTaps = (context: Context): boolean => runningGuards.get(context) > 0;
export const useIsIgnoringTaps = (): boolean => runningGuards.use() > 0;

export function startTapGuard(context: Context): void {
  runningGuards.update(context, (count) => count + 1);
  context.services.clock.wakeAfter(DOUBLE_TAP_MS, () => {
    runningGuards.update(context, (count) => count - 1);
  });
}
