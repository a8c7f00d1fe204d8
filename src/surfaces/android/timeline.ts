import { readingAt } from '@/core/reading';
import { GAP_MS } from '@/core/routine';
import { elapsedMs } from '@/core/run';
import type { Run } from '@/core/run-schema';
import { lastPhaseAhead, phasesAhead } from '@/core/schedule';
import { type EpochMs, MINUTE_MS, SECOND_MS } from '@/core/time';

import { settingsAt, type Snapshot } from '../snapshot';
import type { Chronometer } from './plan';

// Fewer than the alerts that are kept pending, so a renewal also tops those up in time.
const MAX_MOMENTS = 60;
const RENEWAL_MOMENT = 48;

/** An instant from which the surfaces look different. */
export interface Moment {
  at: EpochMs;
  isBoundary: boolean;
  /** What the face shows while the chronometer has the seconds. */
  minutes?: number;
  chronometer?: Chronometer;
  /** Stands for all the rest of the run, should the renewal be late. */
  isOverview?: boolean;
}

export interface Timeline {
  moments: Moment[];
  renewsAt?: EpochMs;
}

interface Span extends Pick<Moment, 'minutes' | 'chronometer'> {
  endsAt: EpochMs;
  endsPhase: boolean;
}

/** One moment now, and one for each coming minute and phase, and for the end of the trial. */
export function timelineOf(snapshot: Snapshot, now: EpochMs): Timeline {
  const restyledAt = proLapsesAt(snapshot, now);
  const moments: Moment[] = [];
  let at = now;
  let isBoundary = false;

  while (at < Infinity && moments.length < MAX_MOMENTS) {
    const { endsAt, endsPhase, ...shown } = spanFrom(snapshot.run, at);
    moments.push({ at, isBoundary, ...shown });
    at = at < restyledAt ? Math.min(endsAt, restyledAt) : endsAt;
    isBoundary = endsPhase && at === endsAt;
  }
  if (at === Infinity) return { moments };

  const renewsAt = moments[RENEWAL_MOMENT]?.at;
  return { moments: [...moments, ...overview(snapshot.run, at, isBoundary)], renewsAt };
}

function spanFrom(run: Run, at: EpochMs): Span {
  const { changesAt = Infinity } = readingAt(run, at);
  // Besides a run at rest, one whose clock was set back stands still until the clock catches up.
  if (changesAt - at > GAP_MS) return { endsAt: changesAt, endsPhase: false };

  if (run.mode === 'stopwatch') {
    const zeroAt = at - elapsedMs(run, at);
    const minutes = Math.floor((at - zeroAt) / MINUTE_MS);
    const endsAt = zeroAt + (minutes + 1) * MINUTE_MS;
    return { minutes, chronometer: { zeroAt, countsDown: false }, endsAt, endsPhase: false };
  }

  const [phase] = phasesAhead(run, at, 1);
  if (!phase) throw new Error('A countdown that changes by itself must be in a phase');
  const minutes = Math.ceil((phase.endsAt - Math.max(at, phase.startsAt)) / MINUTE_MS);
  const endsAt = phase.endsAt - (minutes - 1) * MINUTE_MS;
  return { minutes, chronometer: countdownTo(phase.endsAt), endsAt, endsPhase: minutes === 1 };
}

/** What stays true however long it shows: the whole run's count, and then its finish. */
function overview(run: Run, at: EpochMs, isBoundary: boolean): Moment[] {
  if (run.mode === 'stopwatch') {
    return [{ at, isBoundary, isOverview: true, chronometer: spanFrom(run, at).chronometer }];
  }
  const last = lastPhaseAhead(run, at);
  if (!last) return [{ at, isBoundary }];
  return [
    { at, isBoundary, isOverview: true, chronometer: countdownTo(last.endsAt) },
    { at: last.endsAt, isBoundary: true },
  ];
}

/** Android's chronometer rounds down, where the app rounds up. */
function countdownTo(endsAt: EpochMs): Chronometer {
  return { zeroAt: endsAt + SECOND_MS - 1, countsDown: true };
}

/** When the end of the trial takes a chosen setting away. */
function proLapsesAt(snapshot: Snapshot, now: EpochMs): EpochMs {
  const { trialEndsAt } = snapshot.trial;
  const [before, after] = [now, trialEndsAt].map((at) => JSON.stringify(settingsAt(snapshot, at)));
  return before === after ? Infinity : trialEndsAt;
}
