import { isLive } from '@/core/run';

import { isInFront, onAppStateChange } from './app-state';
import type { Context } from './context';
import { createQueuedAttempt } from './errors';
import { isStateLoaded } from './load';
import { getIsPro } from './pro';
import { getRun, onRunChange } from './run';
import { getSettings, onSettingsChange } from './settings';

/** Keeps the app's icon in step with the settings, and returns the function that updates it. */
export function startIconUpdates(context: Context): () => Promise<boolean> {
  const { appIcon, clock } = context.services;
  const enqueue = createQueuedAttempt(context, 'icon');

  async function applyIcon(): Promise<void> {
    if (!isStateLoaded(context) || !isInFront(context)) return;
    // Changing the icon can close the app, so the end of a trial waits until no timer is live.
    if (!getIsPro(context) && isLive(getRun(context), clock.now())) return;
    await appIcon.set(getSettings(context).iconId);
  }

  const updateIcon = (): Promise<boolean> => enqueue(applyIcon);

  onRunChange(context, () => {
    if (!getIsPro(context)) void updateIcon();
  });
  onSettingsChange(context, updateIcon);
  onAppStateChange(context, updateIcon);
  return updateIcon;
}
