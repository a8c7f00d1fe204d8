import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { formatDuration, isolateName, joinCaption, needsDate } from '@/core/caption';
import { type Phase, phaseAfter, phaseAt, phaseCount } from '@/core/routine';
import { currentPhaseIndex, totalRemainingMs } from '@/core/run';
import type { Countdown } from '@/core/run-schema';
import { type EpochMs, SECOND_MS } from '@/core/time';
import type { Language } from '@/services/system';
import { durationInWords } from '@/words/durations';

/** "Set 2 of 3", for a live routine of several sets. */
export function describeSet(run: Countdown, i18n: I18n): string {
  const set = livePhase(run)?.set;
  if (!set) return '';
  const { current, total } = set;
  return i18n._(msg`Set ${current} of ${total}`);
}

export function nextPhase(run: Countdown): Phase | undefined {
  const phase = livePhase(run);
  return phase && phaseAfter(run.routine, phase);
}

export function describeNext({ name }: Phase, i18n: I18n): string {
  const phase = isolateName(name);
  return name && i18n._(msg`Next: ${phase}`);
}

/** What is left of the whole routine: "4:37 left", and the same in words for a screen reader. */
export function describeTotalLeft(
  run: Countdown,
  now: EpochMs,
  i18n: I18n,
): { shown: string; spoken: string } {
  const leftMs = totalRemainingMs(run, now);
  const left = (duration: string): string => i18n._(msg`${duration} left`);
  return {
    shown: left(formatDuration(leftMs)),
    spoken: left(durationInWords(Math.ceil(leftMs / SECOND_MS), i18n)),
  };
}

/** When the countdown ended, or when it ends if it runs from `now` on. */
export function describeEnd(run: Countdown, now: EpochMs, i18n: I18n, language: Language): string {
  if (run.progress.status !== 'finished') {
    // Nobody knows how long a wait for a tap will last, so only the time left can be told.
    const isInLastPhase = currentPhaseIndex(run, now) === phaseCount(run.routine) - 1;
    if (run.routine.waitsForTap && !isInLastPhase) return describeTotalLeft(run, now, i18n).shown;
    const time = language.formatClockTime(now + totalRemainingMs(run, now));
    return i18n._(msg`Ends at ${time}`);
  }
  const { finishedAt } = run.progress;
  const time = language.formatClockTime(finishedAt);
  return joinCaption([
    needsDate(finishedAt, now) &&
      new Date(finishedAt).toLocaleDateString(i18n.locale, { month: 'short', day: 'numeric' }),
    i18n._(msg`Ended at ${time}`),
  ]);
}

function livePhase({ routine, progress }: Countdown): Phase | undefined {
  return 'phaseIndex' in progress ? phaseAt(routine, progress.phaseIndex) : undefined;
}
