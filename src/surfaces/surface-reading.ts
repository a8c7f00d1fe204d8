import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { HexColor } from '@/core/appearance';
import { readingAt } from '@/core/reading';
import { type RunStatus, statusAt } from '@/core/run';
import type { Run } from '@/core/run-schema';
import type { EpochMs } from '@/core/time';
import { timerName } from '@/words/timer-names';

import { phaseTitle } from './phase-title';

const STATUS_WORDS: Record<RunStatus, MessageDescriptor> = {
  idle: msg`Ready`,
  running: msg`Running`,
  paused: msg`Paused`,
  finished: msg`Finished`,
};

/** What a system surface says of a run. A gap counts as running, and overtime as finished. */
export interface SurfaceReading {
  status: RunStatus;
  statusWord: string;
  /** The phase and its set while a routine is under way, and otherwise the timer's name. */
  title: string;
  seconds: number;
  time: string;
  phaseColor?: HexColor;
}

export function surfaceReading(run: Run, at: EpochMs, i18n: I18n): SurfaceReading {
  const status = statusAt(run, at);
  const { seconds, time, phase } = readingAt(run, at);
  const isUnderWay = status === 'running' || status === 'paused';
  return {
    status,
    statusWord: i18n._(STATUS_WORDS[status]),
    title: (isUnderWay && phase && phaseTitle(phase, i18n)) || timerName(run, i18n),
    seconds,
    time,
    phaseColor: phase?.colorHex,
  };
}
