import type { Context } from './context';
import { storedValue } from './store';
import type { StoredValues } from './stored-values';

type Gesture = StoredValues['usedGestures'][number];

/** The timer screen names each hidden gesture until it has been used once. */
const usedGestures = storedValue('usedGestures', []);

export const useUsedGestures = usedGestures.use;

export function markGestureUsed(context: Context, gesture: Gesture): void {
  usedGestures.update(context, (used) => [...new Set([...used, gesture])]);
}
