import { useMemo } from 'react';

import { settingsInEffect } from '@/core/pro';
import { DEFAULT_SETTINGS, hasChoice, type Settings, withOverridesCleared } from '@/core/settings';

import type { Context } from './context';
import { getIsPro, onProChange, useIsPro } from './pro';
import { storedValue } from './store';

const chosenSettings = storedValue('settings', DEFAULT_SETTINGS);

export const getChosenSettings = chosenSettings.get;

/** The settings in effect. Without Pro, each choice that needs it falls back to its default. */
export function getSettings(context: Context): Settings {
  return settingsInEffect(chosenSettings.get(context), getIsPro(context));
}

export function useSettings(): Settings {
  const chosen = chosenSettings.use();
  const isPro = useIsPro();
  return useMemo(() => settingsInEffect(chosen, isPro), [chosen, isPro]);
}

export function onSettingsChange(context: Context, listener: () => void): void {
  chosenSettings.onChange(context, listener);
  onProChange(context, listener);
}

export function changeSettings(context: Context, change: Partial<Settings>): void {
  chosenSettings.update(context, (chosen) => ({ ...chosen, ...change }));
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
