import type { Context } from './context';
import { sessionValue } from './store';

const inFront = sessionValue('isInFront', false);

export const isInFront = inFront.get;
export const useIsInFront = inFront.use;
export const onAppStateChange = inFront.onChange;

export function updateAppState(context: Context): void {
  inFront.set(context, context.services.appState.isInFront());
}
