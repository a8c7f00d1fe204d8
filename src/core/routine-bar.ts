import type { HexColor } from './appearance';
import {
  blocksTotalSec,
  lengthMs,
  type Phase,
  phaseAt,
  phaseCount,
  phaseEndMs,
  type Routine,
} from './routine';
import { currentPhaseIndex, remainingMs } from './run';
import type { Countdown } from './run-schema';
import { type EpochMs, SECOND_MS } from './time';

/** More stripes than this blur into one colour on a phone. */
const CLEAR_STRIPES = 60;
/** Even the shortest phase of a long routine gets this much of the bar. */
const MIN_STRIPE_WIDTH = 0.006;

/** One coloured part of a routine's bar. */
export interface Stripe {
  colorHex?: HexColor;
  /** The left edge and the width are fractions of the bar. The stripes touch, and fill it. */
  left: number;
  width: number;
  /** The part of the routine's time that the stripe stands for. Gaps are not counted. */
  startMs: number;
  durationMs: number;
}

/** A stripe for each phase. A routine of many phases is drawn with fewer and wider rounds. */
export function barStripes(routine: Routine): Stripe[] {
  const totalMs = blocksTotalSec(routine) * SECOND_MS;
  const phases = drawnPhases(routine);
  const repeatedMs = sumMs(phases.filter(({ kind }) => kind === 'repeated'));
  const stretch = 1 + (totalMs - sumMs(phases)) / repeatedMs;
  const widthPerMs = (1 - phases.length * MIN_STRIPE_WIDTH) / totalMs;

  let startMs = 0;
  return phases.map((phase, index) => {
    const durationMs = lengthMs(phase) * (phase.kind === 'repeated' ? stretch : 1);
    const left = index * MIN_STRIPE_WIDTH + startMs * widthPerMs;
    const width = MIN_STRIPE_WIDTH + durationMs * widthPerMs;
    const stripe = { colorHex: phase.colorHex, left, width, startMs, durationMs };
    startMs += durationMs;
    return stripe;
  });
}

/** How far along its routine's stripes a countdown is, from 0 to 1. */
export function barPosition(stripes: Stripe[], run: Countdown, now: EpochMs): number {
  const doneMs = timeDoneMs(run, now);
  const stripe = stripes.find(({ startMs, durationMs }) => doneMs < startMs + durationMs);
  return stripe ? stripe.left + (stripe.width * (doneMs - stripe.startMs)) / stripe.durationMs : 1;
}

/** During a gap, and while added minutes run down, the position holds at the start of the phase. */
function timeDoneMs(run: Countdown, now: EpochMs): number {
  const index = currentPhaseIndex(run, now);
  const leftMs = Math.min(remainingMs(run, now), lengthMs(phaseAt(run.routine, index)));
  return phaseEndMs({ ...run.routine, hasGaps: false }, index) - leftMs;
}

/** Rounds are given up before sets are, and one whole round is always drawn. */
function drawnPhases(routine: Routine): Phase[] {
  const roundsThatFit = Math.max(1, Math.floor(CLEAR_STRIPES / routine.blocks.length));
  const sets = Math.min(routine.sets, roundsThatFit);
  const rounds = Math.min(routine.rounds, Math.floor(roundsThatFit / sets));
  const drawn = { ...routine, sets, rounds };
  return Array.from({ length: phaseCount(drawn) }, (_, index) => phaseAt(drawn, index));
}

function sumMs(phases: Phase[]): number {
  return phases.reduce((sum, phase) => sum + lengthMs(phase), 0);
}
