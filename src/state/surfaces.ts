import { onAppStateChange } from './app-state';
import type { Context } from './context';
import { attempt } from './errors';
import { isRunKnown, onStateStatusChange } from './load';
import { createQueue } from './queue';
import { getRun, onRunChange } from './run';
import { onSettingsChange } from './settings';
import { getSnapshot } from './snapshot';

/** Keeps the lock screen and the widgets up to date, and returns the function that updates them. */
export function syncSurfaces(context: Context): () => Promise<boolean> {
  const { surfaces } = context.services;
  const enqueue = createQueue();
  let isUpToDate = false;

  async function showRun(): Promise<void> {
    if (!isRunKnown(context)) return;
    isUpToDate = false;
    await surfaces.show(getSnapshot(context));
    isUpToDate = true;
  }

  async function showNextPhase(): Promise<void> {
    await (isUpToDate ? surfaces.showNextPhase?.(getSnapshot(context)) : showRun());
  }

  const updateSurfaces = (): Promise<boolean> =>
    attempt(context, 'surfaces', () => enqueue(showRun));

  onRunChange(context, (hasAdvanced) => {
    const isNextPhase = hasAdvanced && getRun(context).progress.status !== 'finished';
    void attempt(context, 'surfaces', () => enqueue(isNextPhase ? showNextPhase : showRun));
  });
  onSettingsChange(context, updateSurfaces);
  onAppStateChange(context, updateSurfaces);
  onStateStatusChange(context, updateSurfaces);
  return updateSurfaces;
}
