import { playTapHaptic } from '@/state/feedback';
import { isRinging } from '@/state/ringer';
import { useApp } from '@/state/use-app';

/** What a tap on the face does. While the finish rings, the tap only stops that. */
export function useToggleRun(): () => void {
  const app = useApp();
  return () => {
    if (isRinging(app)) app.stopRinging();
    else app.run.toggle();
    playTapHaptic(app);
  };
}
