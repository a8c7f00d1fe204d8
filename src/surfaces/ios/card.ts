import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Appearance } from '@/core/appearance';
import { readingAt } from '@/core/reading';
import type { RunStatus } from '@/core/run';
import type { Run } from '@/core/run-schema';
import { type EpochMs, formatTime, SECOND_MS } from '@/core/time';
import { CHECKMARK } from '@/faces/glyphs';
import { timerName } from '@/words/timer-names';

import { surfaceReading } from '../surface-reading';
import { agendaAt, type AgendaItem } from './agenda';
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
  /** Small text: the status, or what the whole run's countdown is. */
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
  const total = wholeRunTicking(run, at);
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

/** The countdown to the finish. It names no phase as the running one, so it stays true to the end. */
export function wholeRunCard(run: Run, at: EpochMs, appearance: Appearance, i18n: I18n): Card {
  const total = wholeRunTicking(run, at);
  if (!total) return phaseCard(run, at, appearance, i18n);

  const timeLeft = formatTime(Math.ceil((total.to - at) / SECOND_MS));
  return {
    status: 'running',
    symbol: symbolOf(run, 'running'),
    title: timerName(run, i18n),
    caption: i18n._(TOTAL),
    digits: digitsOf(timeLeft, appearance.styleId, total),
    agenda: agendaAt(run, at, 'running', i18n),
    look: lookOf(appearance),
  };
}

/** For when no card can follow. It may be left at zero, so it must not say that the timer runs. */
export function lastCard(run: Run, at: EpochMs, appearance: Appearance, i18n: I18n): Card {
  const card = wholeRunCard(run, at, appearance, i18n);
  return card.digits.ticking?.countsDown ? { ...card, caption: i18n._(TOTAL) } : card;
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
