import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Appearance } from '@/core/appearance';
import { readingAt } from '@/core/reading';
import type { RunStatus } from '@/core/run';
import type { Run } from '@/core/run-schema';
import { phasesAhead } from '@/core/schedule';
import { type EpochMs, formatTime, SECOND_MS } from '@/core/time';
import { CHECKMARK } from '@/faces/glyphs';
import { timerName } from '@/words/timer-names';

import { surfaceReading } from '../surface-reading';
import { agendaAt, type AgendaItem, ENDS } from './agenda';
import { type Digits, digitsOf, type Ticking } from './digits';
import { type Look, lookOf } from './look';
import { currentTicking, wholeRunTicking } from './ticking';

const TOTAL = msg({ message: 'Total left', comment: 'Labels the countdown of a whole routine' });

/** All that a widget or the live activity draws, for as long as nothing but its digits changes. */
export interface Card {
  status: RunStatus;
  /** The name of an SF Symbol. */
  symbol: string;
  title: string;
  /** Small text: the status, or the label of the whole run's countdown. */
  caption: string;
  /** The whole run's countdown, to follow the caption. */
  total?: Ticking;
  digits: Digits;
  /** How full the progress bar is while nothing ticks. A stopwatch has no bar. */
  shareLeft?: number;
  agenda: AgendaItem[];
  look: Look;
}

/** The run as the app shows it. This stays true until the running phase ends. */
export function phaseCard(run: Run, at: EpochMs, appearance: Appearance, i18n: I18n): Card {
  const { status, statusWord, title, time, phaseColor } = surfaceReading(run, at, i18n);
  const ticking = currentTicking(run, at);
  const total = totalBeyondPhase(run, at);
  const showsCheckmark = status === 'finished' && appearance.endBehaviour !== 'freeze';
  return {
    status,
    symbol: symbolOf(run, status),
    title,
    caption: total ? i18n._(TOTAL) : statusWord,
    total,
    digits: digitsOf(showsCheckmark ? CHECKMARK : time, appearance.styleId, ticking),
    shareLeft: ticking ? undefined : shareLeft(run, at),
    agenda: agendaAt(run, at, 'next', i18n),
    look: lookOf(appearance, phaseColor),
  };
}

/** The countdown to the finish, with the coming phases. This stays true to the end of the run. */
export function wholeRunCard(run: Run, at: EpochMs, appearance: Appearance, i18n: I18n): Card {
  const total = totalBeyondPhase(run, at);
  if (!total) return phaseCard(run, at, appearance, i18n);
  return {
    ...unchangingRunCard(run, total, appearance, i18n),
    digits: digitsFrom(at, total, appearance),
    agenda: agendaAt(run, at, 'running', i18n),
  };
}

/** The countdown to the finish. It names no phase, so it is the same card in every phase. */
export function unchangingRunCard(
  run: Run,
  total: Ticking,
  appearance: Appearance,
  i18n: I18n,
): Card {
  return {
    status: 'running',
    symbol: symbolOf(run, 'running'),
    title: timerName(run, i18n),
    caption: i18n._(TOTAL),
    digits: digitsFrom(total.from, total, appearance),
    agenda: [{ title: i18n._(ENDS), at: total.to, showsSeconds: false }],
    look: lookOf(appearance),
  };
}

/** The live activity's second card. It can be left standing at zero, so it never says "Running". */
export function staleCard(run: Run, at: EpochMs, appearance: Appearance, i18n: I18n): Card {
  const card = wholeRunCard(run, at, appearance, i18n);
  return card.digits.ticking?.countsDown ? { ...card, caption: i18n._(TOTAL) } : card;
}

/** In the last phase, the whole run's countdown would only repeat the phase's own. */
function totalBeyondPhase(run: Run, at: EpochMs): Ticking | undefined {
  const [, next] = phasesAhead(run, at, 2);
  return next && wholeRunTicking(run, at);
}

/** Ticking digits that are wide enough for the time left at `at`. */
function digitsFrom(at: EpochMs, countdown: Ticking, { styleId }: Appearance): Digits {
  return digitsOf(formatTime(Math.ceil((countdown.to - at) / SECOND_MS)), styleId, countdown);
}

function symbolOf(run: Run, status: RunStatus): string {
  if (status === 'paused') return 'pause.fill';
  if (status === 'finished') return 'checkmark';
  return run.mode === 'stopwatch' ? 'stopwatch' : 'timer';
}

function shareLeft(run: Run, at: EpochMs): number | undefined {
  const { seconds, phase } = readingAt(run, at);
  return phase && Math.min(1, seconds / phase.durationSec);
}
