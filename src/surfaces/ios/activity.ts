import type { I18n } from '@lingui/core';

import type { Appearance } from '@/core/appearance';
import { advance } from '@/core/run';
import { phasesAhead } from '@/core/schedule';
import { type EpochMs, SECOND_MS } from '@/core/time';

import { settingsAt, type Snapshot } from '../snapshot';
import { type Card, lastCard, phaseCard } from './card';
import { stopwatchWidenings } from './ticking';

const FINISH_HOLD_MS = 4 * SECOND_MS;

export interface ActivityPlan {
  /** The system switches from one to the other at `staleAt`. A suspended app can do no more. */
  cards: { fresh: Card; stale?: Card };
  staleAt?: EpochMs;
  /** The activity shows the finish, and is to be ended at this instant. */
  endsAt?: EpochMs;
}

/** What the live activity shows. There is no plan when there should be no activity. */
export function activityPlan(
  snapshot: Snapshot,
  now: EpochMs,
  i18n: I18n,
): ActivityPlan | undefined {
  const { run } = snapshot;
  const { progress } = advance(run, now);
  if (progress.status === 'idle') return undefined;

  const fresh = phaseCard(run, now, appearanceAt(snapshot, now), i18n);
  if (progress.status === 'finished') {
    const endsAt = progress.finishedAt + FINISH_HOLD_MS;
    return now < endsAt ? { cards: { fresh }, endsAt } : undefined;
  }

  const changesAt = phasesAhead(run, now, 1)[0]?.endsAt ?? stopwatchWidenings(run, now)[0];
  if (changesAt === undefined) return { cards: { fresh } };

  const stale = lastCard(run, changesAt, appearanceAt(snapshot, changesAt), i18n);
  // An activity that is already stale when it reaches the system does not appear.
  const staleAt = Math.max(changesAt, now + SECOND_MS);
  return { cards: { fresh, stale }, staleAt };
}

/** A live activity ends on the checkmark, whatever the app's own face does. */
function appearanceAt(snapshot: Snapshot, at: EpochMs): Appearance {
  return { ...settingsAt(snapshot, at), endBehaviour: 'checkmark' };
}
