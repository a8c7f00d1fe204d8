import { useLingui } from '@lingui/react/macro';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { phaseCount } from '@/core/routine';
import { canAddMinute, isLive } from '@/core/run';
import { useRun } from '@/state/run';
import { useUndoableAction } from '@/state/undo';
import { useApp } from '@/state/use-app';
import type { ButtonIcon } from '@/ui/icon-button';

import { PlusMinuteIcon } from './plus-minute-icon';
import { useToggleRun } from './use-toggle-run';

interface RunControl {
  name: string;
  label: string;
  icon: ButtonIcon;
  perform: () => void;
}

interface RunControls {
  main: RunControl;
  resetOrUndo?: RunControl;
  addMinute?: RunControl;
  skip?: RunControl;
}

/** What can be done to the run now: the buttons and the screen reader's actions alike. */
export function useRunControls(): RunControls {
  const { services, run: actions } = useApp();
  const toggle = useToggleRun();
  const { t } = useLingui();
  const run = useRun();
  const canUndo = useUndoableAction() !== undefined;
  const { status } = run.progress;
  const now = services.clock.now();

  const mainLooks = {
    idle: { label: t`Start`, icon: Play },
    running: { label: t`Pause`, icon: Pause },
    paused: { label: t`Resume`, icon: Play },
    finished: { label: t`Reset`, icon: RotateCcw },
  };
  const controls: RunControls = {
    main: { name: 'activate', ...mainLooks[status], perform: toggle },
  };

  if (isLive(run, now)) {
    const label = t`Reset`;
    controls.resetOrUndo = { name: 'reset', label, icon: RotateCcw, perform: actions.reset };
  } else if (canUndo) {
    const label = t`Undo`;
    controls.resetOrUndo = { name: 'undo', label, icon: Undo2, perform: actions.undo };
  }
  if (canAddMinute(run, now)) {
    const label = t`One more minute`;
    controls.addMinute = {
      name: 'addMinute',
      label,
      icon: PlusMinuteIcon,
      perform: actions.addMinute,
    };
  }
  if (run.mode !== 'stopwatch' && phaseCount(run.routine) > 1 && isLive(run, now)) {
    const label = t`Skip this phase`;
    controls.skip = { name: 'skip', label, icon: SkipForward, perform: actions.skipPhase };
  }
  return controls;
}
