import { useLingui } from '@lingui/react/macro';

import { joinCaption } from '@/core/caption';
import type { Run } from '@/core/run-schema';
import { useUsedGestures } from '@/state/gesture-hints';
import { canAlert, usePermissions } from '@/state/permissions';
import { useIsRinging } from '@/state/ringer';
import { useSettings } from '@/state/settings';

// Each hint is empty when it doesn't apply.

/** What a tap on the face would do. A running timer has no hint, so that it looks bare. */
export function useTapHint({ progress }: Run): string {
  const { t } = useLingui();
  const { showButton } = useSettings();
  if (useIsRinging()) return t`Tap to stop ringing`;
  if (showButton) return '';
  if (progress.status === 'idle') return t`Tap to start`;
  return progress.status === 'paused' ? t`Tap to resume` : '';
}

export function useGestureHint({ progress }: Run): string {
  const { t } = useLingui();
  const used = useUsedGestures();
  if (progress.status !== 'idle' && progress.status !== 'paused') return '';
  return joinCaption([
    !used.includes('hold') && t`Hold for modes`,
    !used.includes('swipe') && t`Swipe up for settings`,
  ]);
}

/** Warns that a running countdown would ring late in the background, or not at all. */
export function useAlertHint({ mode, progress }: Run): string {
  const { t } = useLingui();
  const permissions = usePermissions();
  const { ringUntilStopped } = useSettings();
  if (mode === 'stopwatch' || progress.status !== 'running') return '';
  if (canAlert(permissions, ringUntilStopped)) {
    return permissions.canScheduleExactly ? '' : t`Exact alarms off: alerts may come late`;
  }
  // Until the person has answered the system's question, nothing is off.
  const isDenied = permissions.notifications === 'denied';
  return isDenied ? t`Notifications off: can’t ring in the background` : '';
}
