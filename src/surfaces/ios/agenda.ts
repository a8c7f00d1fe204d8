import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { phaseLabel } from '@/core/routine';
import type { Run } from '@/core/run-schema';
import { lastPhaseAhead, phasesAhead } from '@/core/schedule';
import type { EpochMs } from '@/core/time';

/** As many as fit across the lock screen beside the finish. */
const LISTED_PHASES = 3;

/** The start of a phase, or the finish, with its time of day. */
export interface AgendaItem {
  title: string;
  at: EpochMs;
  showsSeconds: boolean;
}

/** A few phases, from the running or the next one on, and the finish. Empty unless counting down. */
export function agendaAt(
  run: Run,
  at: EpochMs,
  from: 'running' | 'next',
  i18n: I18n,
): AgendaItem[] {
  const last = lastPhaseAhead(run, at);
  if (!last) return [];

  const ahead = phasesAhead(run, at, 1 + LISTED_PHASES);
  const listed = from === 'next' ? ahead.slice(1) : ahead.slice(0, LISTED_PHASES);
  const showsSeconds = ahead.some((phase) => phase.durationSec < 60);
  const finish = i18n._(msg({ message: 'Ends', comment: 'Stands before a time of day' }));
  return [
    ...listed.map((phase) => ({ title: phaseLabel(phase), at: phase.startsAt, showsSeconds })),
    { title: finish, at: last.endsAt, showsSeconds },
  ];
}
