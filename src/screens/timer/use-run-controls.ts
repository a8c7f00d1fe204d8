import { useLingui } from '@lingui/react/macro';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import { phaseCount } from '@/core/routine';
import { canAddMinute, isLive } from '@/core/run';
import { useIsRinging } from '@/state/ringer';
import { useRun } from '@/state/run';
import { useUndoableAction } from '@/state/undo';
import { useApp } from '@/state/use-app';
import type { ButtonIcon } from '@/ui/icon-button';
import { useTapGuard } from '@/ui/tap-guard';

import { PlusMinuteIcon } from './plus-minute-icon';
import { useToggleRun } from './use-toggle-run';

interface RunControl {
  label: string;
  perform: () => void;
}

interface IconControl extends RunControl {
  icon: ButtonIcon;
}

interface RunControls {
  /** What a tap on the face does. This is the system's name for a control's main action. */
  activate: IconControl;
  reset?: IconControl;
  back?: IconControl;
  addMinute?: IconControl;
  skip?: IconControl;
  undo?: RunControl;
}

/** What can be done to the run now: the buttons and the screen reader's actions alike. */
export function useRunControls(): RunControls {
  const { services, run: actions } = useApp();
  const { t } = useLingui();
  const run = useRun();
  const toggle = useToggleRun();
  const isRinging = useIsRinging();
  const undo = useUndo();
  const { status } = run.progress;
  const now = services.clock.now();

  const mainButtons = {
    idle: { label: t`Start`, icon: Play },
    running: { label: t`Pause`, icon: Pause },
    paused: { label: t`Resume`, icon: Play },
    ringing: { label: t`Stop ringing`, icon: BellOff },
    finished: { label: t`Reset`, icon: RotateCcw },
  };
  const controls: RunControls = {
    activate: { ...mainButtons[isRinging ? 'ringing' : status], perform: toggle },
  };

  if (status !== 'idle') {
    controls.reset = { label: t`Reset`, icon: RotateCcw, perform: actions.reset };
  }
  if (canAddMinute(run, now)) {
    const label = t`One more minute`;
    controls.addMinute = { label, icon: PlusMinuteIcon, perform: actions.addMinute };
  }
  if (run.mode !== 'stopwatch' && phaseCount(run.routine) > 1 && isLive(run, now)) {
    controls.back = { label: t`Restart phase or go back`, icon: SkipBack, perform: actions.goBack };
    controls.skip = { label: t`Skip this phase`, icon: SkipForward, perform: actions.skipPhase };
  }
  if (undo) controls.undo = undo;
  return controls;
}

/** Undo, while it is on offer. */
export function useUndo(): RunControl | undefined {
  const app = useApp();
  const { t } = useLingui();
  const tapGuard = useTapGuard();
  const undoable = useUndoableAction();
  if (!undoable) return undefined;

  const labels = { reset: t`Undo reset`, back: t`Undo going back`, skip: t`Undo skip` };
  return {
    label: labels[undoable],
    perform() {
      // The offer can stay for an earlier action, which a second tap would take back too.
      tapGuard.start();
      app.run.undo();
    },
  };
}
