import { useLingui } from '@lingui/react/macro';
import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { useApp } from '@/state/use-app';

/**
 * Asks before unsaved changes are lost, whether to Close, a swipe down, Android's back or a link.
 * Gives back the function that lifts the guard.
 */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const { t } = useLingui();
  const { dialogs } = useApp().services;
  const [mayLeave, setMayLeave] = useState(false);

  const disablePrevention = usePreventRemove(hasChanges && !mayLeave, async ({ repeat }) => {
    const discards = await dialogs.confirm({
      title: t`Discard your changes?`,
      message: t`They haven’t been saved.`,
      confirmLabel: t`Discard`,
      cancelLabel: t`Keep editing`,
    });
    if (!discards) return;
    setMayLeave(true);
    repeat();
  });

  return () => {
    setMayLeave(true);
    disablePrevention();
  };
}
