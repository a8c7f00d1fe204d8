import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import { useRef } from 'react';

import { isLive } from '@/core/run';
import type { Run } from '@/core/run-schema';
import { getRun } from '@/state/run';
import { useApp } from '@/state/use-app';
import { timerName } from '@/words/timer-names';

const SHEET_CLOSING_MS = 400;

/**
 * Loads an idle timer and returns to the face, asking first if that would end a live run.
 * Resolves to whether it was loaded.
 */
export function useChooseTimer(): (timer: Run) => Promise<boolean> {
  const app = useApp();
  const router = useRouter();
  const { services, run } = app;
  const { t, i18n } = useLingui();
  // A second tap can come before the question is up, or while the sheet is closing.
  const isChoosing = useRef(false);

  function mayReplaceWith(timer: Run): Promise<boolean> {
    const current = timerName(getRun(app), i18n);
    const next = timerName(timer, i18n);
    return services.dialogs.confirm({
      title: t`Replace the current timer?`,
      message: t`“${current}” will stop, and “${next}” will take its place.`,
      confirmLabel: t`Replace`,
      cancelLabel: t`Cancel`,
    });
  }

  return async (timer) => {
    if (isChoosing.current) return false;
    isChoosing.current = true;
    const mustAsk = isLive(getRun(app), services.clock.now());
    if (mustAsk && !(await mayReplaceWith(timer))) {
      isChoosing.current = false;
      return false;
    }
    run.load(timer);
    router.dismissTo('/');
    // The sheet stays open when there is an editor beneath it and the person keeps editing.
    services.clock.wakeAfter(SHEET_CLOSING_MS, () => (isChoosing.current = false));
    return true;
  };
}
