import { onAppStateChange } from './app-state';
import type { Context } from './context';
import { createQueuedAttempt } from './errors';
import { isRunKnown, onStateStatusChange } from './load';
import { getRun, onRunChange } from './run';
import { onSettingsChange } from './settings';
import { getSnapshot } from './snapshot';

/** Keeps the lock screen and the widgets up to date, and returns the function that updates them. */
export function startSurfaceUpdates(context: Context): () => Promise<boolean> {
  const { surfaces } = context.services;
  const enqueue = createQueuedAttempt(context, 'surfaces');
  let isUpToDate = false;

  async function showRun(): Promise<void> {
    if (!isRunKnown(context)) return;
    isUpToDate = false;
    await surfaces.show(getSnapshot(context));
    isUpToDate = true;
  }

  /** After a failed update, even surfaces that follow a run by themselves must be given it again. */
  async function showNextPhase(): Promise<void> {
    await (isUpToDate ? surfaces.showNextPhase?.(getSnapshot(context)) : showRun());
  }

  const updateSurfaces = (): Promise<boolean> => enqueue(showRun);

  onRunChange(context, (hasAdvanced) => {
    const isNextPhase = hasAdvanced && getRun(context).progress.status !== 'finished';
    void enqueue(isNextPhase ? showNextPhase : showRun);
  });
  onSettingsChange(context, updateSurfaces);
  onAppStateChange(context, updateSurfaces);
  onStateStatusChange(context, updateSurfaces);
  return updateSurfaces;
}
