import { MAX_OVERTIME_MS } from '@/core/reading';
import { type EpochMs, MINUTE_MS } from '@/core/time';

import { isInFront, onAppStateChange } from './app-state';
import type { Context } from './context';
import { createQueuedAttempt } from './errors';
import { isRinging, onRingingChange } from './ringer';
import { getRun, onRunChange } from './run';
import { getSettings, onSettingsChange } from './settings';
import { createTimeout } from './timeout';

/** Holds the screen awake while the face counts, and turns it as Settings asks. */
export function startDisplayUpdates(context: Context): () => Promise<boolean> {
  const { clock, display, power } = context.services;
  const enqueue = createQueuedAttempt(context, 'display');
  const release = createTimeout(context);
  /** When the run last passed a boundary, or 0 if the person has changed it since. */
  let advancedAt = 0;

  function awakeUntil(): EpochMs {
    const { progress } = getRun(context);
    if (progress.status === 'running') return Infinity;
    // A wait for a tap keeps the screen on for a minute. A pause lets it go at once.
    if (progress.status !== 'finished') return advancedAt + MINUTE_MS;
    const isOvertime = getSettings(context).endBehaviour === 'overtime';
    return progress.finishedAt + (isOvertime ? MAX_OVERTIME_MS : MINUTE_MS);
  }

  async function applySettings(): Promise<void> {
    release.clear();
    // Both belong to the app's window, and Android has none while the app runs headless.
    if (!isInFront(context)) return;
    const { keepAwake, landscape } = getSettings(context);
    const isWanted = keepAwake === 'charging' ? await power.isPluggedIn() : keepAwake === 'always';
    const awakeMs = isWanted ? awakeUntil() - clock.now() : 0;
    if (awakeMs > 0 && awakeMs < Infinity) release.set(awakeMs, updateDisplay);
    // A screen that locked itself would stop the ringing.
    await display.keepAwake(awakeMs > 0 || isRinging(context));
    await display.lockLandscape(landscape);
  }

  const updateDisplay = (): Promise<boolean> => enqueue(applySettings);

  onRunChange(context, (hasAdvanced) => {
    advancedAt = hasAdvanced ? clock.now() : 0;
    void updateDisplay();
  });
  onRingingChange(context, updateDisplay);
  onSettingsChange(context, updateDisplay);
  onAppStateChange(context, updateDisplay);
  power.onChange(updateDisplay);
  return updateDisplay;
}
