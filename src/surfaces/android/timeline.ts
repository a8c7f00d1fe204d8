import { readingAt } from '@/core/reading';
import { GAP_MS } from '@/core/routine';
import { stopwatchZeroAt } from '@/core/run';
import type { Run } from '@/core/run-schema';
import { lastPhaseAhead, runningPhase } from '@/core/schedule';
import { type EpochMs, MINUTE_MS, SECOND_MS } from '@/core/time';

import { proSettingsEndAt, type Snapshot } from '../snapshot';
import type { Chronometer } from './plan';

// A plan has fewer redraws than there are pending alerts, so its renewal also adds alerts in time.
const MAX_REDRAWS = 60;
const REDRAWS_BEFORE_RENEWAL = 48;

/** An instant from which the surfaces look different. */
export interface Redraw {
  at: EpochMs;
  isBoundary: boolean;
  /** What the face shows while the chronometer has the seconds. */
  minutes?: number;
  chronometer?: Chronometer;
  /** An overview covers all the rest of the run. It shows only if the renewal is late. */
  isOverview?: boolean;
}

export interface Timeline {
  redraws: Redraw[];
  renewsAt?: EpochMs;
}

/** What the surfaces count until their next redraw. */
interface Count extends Pick<Redraw, 'minutes' | 'chronometer'> {
  endsAt: EpochMs;
  endsPhase: boolean;
}

/** One redraw now, and one for each coming minute and phase, and for the end of the trial. */
export function timelineOf(snapshot: Snapshot, now: EpochMs): Timeline {
  const proEndsAt = proSettingsEndAt(snapshot, now) ?? Infinity;
  const redraws: Redraw[] = [];
  let at = now;
  let isBoundary = false;

  while (at < Infinity && redraws.length < MAX_REDRAWS) {
    const { endsAt, endsPhase, ...shown } = countAt(snapshot.run, at);
    redraws.push({ at, isBoundary, ...shown });
    at = at < proEndsAt ? Math.min(endsAt, proEndsAt) : endsAt;
    isBoundary = endsPhase && at === endsAt;
  }
  if (at === Infinity) return { redraws };

  const renewsAt = redraws[REDRAWS_BEFORE_RENEWAL]?.at;
  return { redraws: [...redraws, ...overview(snapshot.run, at, isBoundary)], renewsAt };
}

function countAt(run: Run, at: EpochMs): Count {
  const { seconds, changesAt = Infinity } = readingAt(run, at);
  // Even a running timer stands still if the clock has been set back to before its start.
  const standsStill = changesAt - at > GAP_MS;
  if (standsStill) return { endsAt: changesAt, endsPhase: false };

  const zeroAt = stopwatchZeroAt(run);
  if (zeroAt !== undefined) {
    const minutes = Math.floor(seconds / 60);
    const endsAt = zeroAt + (minutes + 1) * MINUTE_MS;
    return { minutes, chronometer: { zeroAt, countsDown: false }, endsAt, endsPhase: false };
  }

  const phase = runningPhase(run, at);
  if (!phase) throw new Error('A countdown that changes by itself must be in a phase');
  const minutes = Math.ceil((phase.endsAt - Math.max(at, phase.startsAt)) / MINUTE_MS);
  const endsAt = phase.endsAt - (minutes - 1) * MINUTE_MS;
  return { minutes, chronometer: countdownTo(phase.endsAt), endsAt, endsPhase: minutes === 1 };
}

/** One count that needs no redraw until the run finishes or waits for a tap, and then that end. */
function overview(run: Run, at: EpochMs, isBoundary: boolean): Redraw[] {
  if (run.mode === 'stopwatch') {
    return [{ at, isBoundary, isOverview: true, chronometer: countAt(run, at).chronometer }];
  }
  const last = lastPhaseAhead(run, at);
  if (!last) return [{ at, isBoundary }];
  return [
    { at, isBoundary, isOverview: true, chronometer: countdownTo(last.endsAt) },
    { at: last.endsAt, isBoundary: true },
  ];
}

/** Android's chronometer rounds down and the app rounds up, so its zero is almost a second later. */
function countdownTo(endsAt: EpochMs): Chronometer {
  return { zeroAt: endsAt + SECOND_MS - 1, countsDown: true };
}
