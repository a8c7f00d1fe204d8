import { useStore } from '@nanostores/react';
import { router } from 'expo-router';
import { useCallback } from 'react';

import { needsPro } from '@/core/pro';
import { type Settings, uncovered } from '@/core/settings';
import { useApp } from '@/state/use-app';

import { upgradeLink } from '../upgrade/upgrade-link';

interface SettingsControls {
  /** Those in effect. */
  settings: Settings;
  isLocked(choice: Partial<Settings>): boolean;
  /** Applies the choice, or offers Pro with a preview of it. */
  choose(choice: Partial<Settings>): void;
}

export function useSettings(): SettingsControls {
  const { state, changeSettings } = useApp();
  const settings = useStore(state.$settings);
  const isPro = useStore(state.$isPro);

  const choose = useCallback(
    (choice: Partial<Settings>) => {
      // Without Pro nothing covers a choice, and the stored Pro colours wait for a purchase.
      if (isPro) changeSettings(uncovered(choice));
      else if (needsPro(choice)) router.navigate(upgradeLink(choice));
      else changeSettings(choice);
    },
    [isPro, changeSettings],
  );

  return { settings, isLocked: (choice) => !isPro && needsPro(choice), choose };
}
