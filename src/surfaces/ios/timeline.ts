import type { I18n } from '@lingui/core';

import { lengthMs } from '@/core/routine';
import { advance } from '@/core/run';
import type { Run } from '@/core/run-schema';
import { lastPhaseAhead, phasesAhead } from '@/core/schedule';
import { type EpochMs, MINUTE_MS } from '@/core/time';

import { proSettingsEndAt, settingsAt, type Snapshot } from '../snapshot';
import { type Card, phaseCard, wholeRunCard } from './card';
import { stopwatchWidensAt } from './ticking';

/** WidgetKit wants a timeline's entries at least this far apart. */
const MIN_STEP_MS = 5 * MINUTE_MS;
/** The extension draws every step in advance, in about 30 MB. */
const MAX_PHASE_STEPS = 24;

export interface TimelineStep {
  card: Card;
  /** When the next step takes over. The last one stays. */
  until?: EpochMs;
}

/**
 * What the widgets show from `now` on, should the app stay closed. No step holds `now` itself, so
 * an unchanged run gives an equal timeline, which need not be drawn again.
 */
export function widgetTimeline(snapshot: Snapshot, now: EpochMs, i18n: I18n): TimelineStep[] {
  const { run } = snapshot;
  const phaseEnds = endsOfFollowedPhases(run, now);
  const changes = [
    ...phaseEnds,
    lastPhaseAhead(run, now)?.endsAt,
    ...stopwatchWidensAt(run, now),
    proSettingsEndAt(snapshot, now),
  ].filter((at) => at !== undefined);
  const starts = [...new Set([now, ...changes])].sort((a, b) => a - b);

  return starts.map((at, index) => {
    const cardAt = phaseEnds.some((end) => at < end) ? phaseCard : wholeRunCard;
    const card = cardAt(advance(run, at), at, settingsAt(snapshot, at), i18n);
    return { card, until: starts[index + 1] };
  });
}

/** A widget follows a routine phase by phase, up to the first that is too short for it. */
function endsOfFollowedPhases(run: Run, now: EpochMs): EpochMs[] {
  const phases = phasesAhead(run, now, MAX_PHASE_STEPS);
  const firstShort = phases.findIndex((phase) => lengthMs(phase) < MIN_STEP_MS);
  return (firstShort === -1 ? phases : phases.slice(0, firstShort)).map((phase) => phase.endsAt);
}
