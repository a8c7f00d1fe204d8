import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { phaseAfter, phaseLabel } from '@/core/routine';
import type { Run } from '@/core/run-schema';
import { lastPhaseAhead, phasesAhead } from '@/core/schedule';
import type { EpochMs } from '@/core/time';

/** As many as fit across the lock screen beside the finish. */
const LISTED_PHASES = 3;

export const ENDS = msg({ message: 'Ends', comment: 'Stands before a time of day' });

/** The start of a phase, or the finish, with its time of day. */
export interface AgendaItem {
  title: string;
  at: EpochMs;
  showsSeconds: boolean;
}

/**
 * A few phases, beginning with the running or the next one. The last item is the finish, or the
 * phase at which the run will wait for a tap. The agenda is empty unless a countdown is running.
 */
export function agendaAt(
  run: Run,
  at: EpochMs,
  from: 'running' | 'next',
  i18n: I18n,
): AgendaItem[] {
  const last = lastPhaseAhead(run, at);
  if (run.mode === 'stopwatch' || !last) return [];

  const ahead = phasesAhead(run, at, 1 + LISTED_PHASES);
  const listed = from === 'next' ? ahead.slice(1) : ahead.slice(0, LISTED_PHASES);
  const showsSeconds = ahead.some((phase) => phase.durationSec < 60);
  const waiting = phaseAfter(run.routine, last);
  return [
    ...listed.map((phase) => ({ title: phaseLabel(phase), at: phase.startsAt, showsSeconds })),
    { title: waiting ? phaseLabel(waiting) : i18n._(ENDS), at: last.endsAt, showsSeconds },
  ];
}
