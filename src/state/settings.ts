import { useMemo } from 'react';

import { settingsInEffect } from '@/core/pro';
import { DEFAULT_SETTINGS, hasChoice, type Settings, withOverridesCleared } from '@/core/settings';

import type { Context } from './context';
import { getIsPro, onProChange, useIsPro } from './pro';
import { storedValue } from './store';

const chosenSettings = storedValue('settings', DEFAULT_SETTINGS);

export const getChosenSettings = chosenSettings.get;

/** The settings in effect: the chosen ones, less those that need Pro when there is none. */
export function getSettings(context: Context): Settings {
  return settingsInEffect(chosenSettings.get(context), getIsPro(context));
}

export function useSettings(): Settings {
  const chosen = chosenSettings.use();
  const hasPro = useIsPro();
  return useMemo(() => settingsInEffect(chosen, hasPro), [chosen, hasPro]);
}

export function onSettingsChange(context: Context, listener: () => void): void {
  chosenSettings.onChange(context, listener);
  onProChange(context, listener);
}

export function changeSettings(context: Context, change: Partial<Settings>): void {
  chosenSettings.set(context, { ...chosenSettings.get(context), ...change });
}

/** Stores what the person picked in Settings, so that it shows now and after a purchase. */
export function chooseSetting(context: Context, choice: Partial<Settings>): void {
  // Without Pro, the ticked option may be the fallback for a stored Pro choice, which must be kept.
  if (!getIsPro(context) && hasChoice(getSettings(context), choice)) return;
  changeSettings(context, withOverridesCleared(choice));
}

/**
 * Applies the choice that Pro was bought for. A choice that is already stored is left alone, because
 * choosing a scheme again would clear the custom colours that were stored with it.
 */
export function applyBoughtChoice(context: Context, choice: Partial<Settings>): void {
  if (!hasChoice(chosenSettings.get(context), choice)) chooseSetting(context, choice);
}
