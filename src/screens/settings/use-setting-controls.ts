import { router } from 'expo-router';
import { useCallback } from 'react';

import { needsPro } from '@/core/pro';
import type { Settings } from '@/core/settings';
import { upgradeLink } from '@/core/upgrade-link';
import { useIsPro } from '@/state/pro';
import { chooseSetting, useSettings } from '@/state/settings';
import { useApp } from '@/state/use-app';

interface SettingControls {
  /** The settings in effect. */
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
      if (isPro || !needsPro(choice)) chooseSetting(app, choice);
      else router.navigate(upgradeLink(choice));
    },
    [isPro, app],
  );

  return { settings, isLocked: (choice) => !isPro && needsPro(choice), choose };
}
