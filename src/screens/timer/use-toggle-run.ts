import { playTapHaptic } from '@/state/feedback';
import { isRinging } from '@/state/ringer';
import { getRun } from '@/state/run';
import { useApp } from '@/state/use-app';
import { useTapGuard } from '@/ui/tap-guard';

/** What a tap on the face does. While the finish rings, the tap only stops that. */
export function useToggleRun(): () => void {
  const app = useApp();
  const tapGuard = useTapGuard();
  return () => {
    // Someone who taps a finished timer twice doesn't mean to start it again.
    if (getRun(app).progress.status === 'finished') tapGuard.start();
    if (isRinging(app)) app.stopRinging();
    else app.run.toggle();
    playTapHaptic(app);
  };
}
