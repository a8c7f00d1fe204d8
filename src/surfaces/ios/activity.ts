import type { I18n } from '@lingui/core';

import type { Appearance } from '@/core/appearance';
import { lengthMs, phaseAt } from '@/core/routine';
import { advance } from '@/core/run';
import type { Run } from '@/core/run-schema';
import { runningPhase } from '@/core/schedule';
import { type EpochMs, SECOND_MS } from '@/core/time';

import { settingsAt, type Snapshot } from '../snapshot';
import { type Card, staleCard, phaseCard, unchangingRunCard } from './card';
import { stopwatchWidensAt, wholeRunTicking } from './ticking';

const FINISH_HOLD_MS = 4 * SECOND_MS;
/** iOS switches to the stale card no sooner than this after the last update. */
const MIN_SWITCH_DELAY_MS = 120 * SECOND_MS;

/** iOS switches from `fresh` to `stale` by itself. Nothing else changes while the app sleeps. */
interface ActivityCards {
  fresh: Card;
  stale?: Card;
}

interface ActivityContent {
  cards: ActivityCards;
  staleAt?: EpochMs;
}

/** Every update delays the switch, so Swift sends `cards` only if they have changed. */
export interface ActivityPlan extends ActivityContent {
  /** The cards from earlier in the phase. An activity that has them switches on time if left alone. */
  earlierCards?: ActivityCards;
  /** When the run was started. A new value gets a new activity, and no value keeps the current one. */
  startedAt?: EpochMs;
  /** The activity shows the finish, and is to be ended at this instant. */
  endsAt?: EpochMs;
}

/** What the live activity shows. There is no plan when there should be no activity. */
export function activityPlan(
  snapshot: Snapshot,
  now: EpochMs,
  i18n: I18n,
): ActivityPlan | undefined {
  const { progress } = advance(snapshot.run, now);
  if (progress.status === 'idle') return undefined;

  const content = phaseContent(snapshot, now, i18n);
  if (progress.status === 'finished') {
    const endsAt = progress.finishedAt + FINISH_HOLD_MS;
    return now < endsAt ? { ...content, endsAt } : undefined;
  }

  const startedAt = runStartedAt(snapshot.run);
  const wouldSwitchLate = (content.staleAt ?? Infinity) - now < MIN_SWITCH_DELAY_MS;
  const wholeRun = wouldSwitchLate ? wholeRunContent(snapshot, now, i18n) : undefined;
  if (wholeRun) return { ...wholeRun, earlierCards: content.cards, startedAt };
  return { ...content, startedAt };
}

/** The current phase and then what follows it. The cards stay the same throughout the phase. */
function phaseContent(snapshot: Snapshot, now: EpochMs, i18n: I18n): ActivityContent {
  const { run } = snapshot;
  const phase = runningPhase(run, now);
  const fresh = phaseCard(run, phase?.startsAt ?? now, appearanceAt(snapshot, now), i18n);

  const changesAt = phase?.endsAt ?? stopwatchWidensAt(run, now)[0];
  if (changesAt === undefined) return { cards: { fresh } };

  const stale = staleCard(run, changesAt, appearanceAt(snapshot, changesAt), i18n);
  return { cards: { fresh, stale }, staleAt: staleInstant(changesAt, now) };
}

/** The whole run's countdown and then the checkmark, for a routine that goes on by itself. */
function wholeRunContent(
  snapshot: Snapshot,
  now: EpochMs,
  i18n: I18n,
): ActivityContent | undefined {
  const { run } = snapshot;
  const total = wholeRunTicking(run, now);
  if (!total) return undefined;

  const fresh = unchangingRunCard(run, total, appearanceAt(snapshot, now), i18n);
  const stale = phaseCard(run, total.to, appearanceAt(snapshot, total.to), i18n);
  return { cards: { fresh, stale }, staleAt: staleInstant(total.to, now) };
}

/** An activity that is already stale when it reaches the system does not appear. */
function staleInstant(changesAt: EpochMs, now: EpochMs): EpochMs {
  return Math.max(changesAt, now + SECOND_MS);
}

/** The start is known only until the run is paused, is lengthened or leaves its first phase. */
function runStartedAt(run: Run): EpochMs | undefined {
  if (run.mode === 'stopwatch') {
    const { progress } = run;
    return progress.status === 'running' && progress.elapsedMs === 0
      ? progress.startedAt
      : undefined;
  }
  const { progress, routine } = run;
  if (progress.status !== 'running' || progress.phaseIndex > 0) return undefined;
  const isUnchanged = progress.endsAt - progress.startedAt === lengthMs(phaseAt(routine, 0));
  return isUnchanged ? progress.startedAt : undefined;
}

/** A live activity ends on the checkmark, whatever the app's own face does. */
function appearanceAt(snapshot: Snapshot, at: EpochMs): Appearance {
  return { ...settingsAt(snapshot, at), endBehaviour: 'checkmark' };
}
