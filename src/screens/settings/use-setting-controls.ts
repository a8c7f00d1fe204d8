import { router } from 'expo-router';
import { useCallback } from 'react';

import { needsPro } from '@/core/pro';
import { type Settings, uncovered } from '@/core/settings';
import { upgradeLink } from '@/core/upgrade-link';
import { useIsPro } from '@/state/pro';
import { changeSettings, useSettings } from '@/state/settings';
import { useApp } from '@/state/use-app';

interface SettingControls {
  /** Those in effect. */
  settings: Settings;
  isLocked(choice: Partial<Settings>): boolean;
  /** Applies the choice, or offers Pro with a preview of it. */
  choose(choice: Partial<Settings>): void;
}

export function useSettingControls(): SettingControls {
  const app = useApp();
  const settings = useSettings();
  const isPro = useIsPro();

  const choose = useCallback(
    (choice: Partial<Settings>) => {
      // Without Pro nothing covers a choice, and the stored Pro colours wait for a purchase.
      if (isPro) changeSettings(app, uncovered(choice));
      else if (needsPro(choice)) router.navigate(upgradeLink(choice));
      else changeSettings(app, choice);
    },
    [isPro, app],
  );

  return { settings, isLocked: (choice) => !isPro && needsPro(choice), choose };
}
