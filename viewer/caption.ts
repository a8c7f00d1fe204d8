import { t } from '@lingui/core/macro';

import { formatDuration, isolateName, joinCaption, needsDate } from '@/core/caption';
import { phaseAfter } from '@/core/routine';
import { totalRemainingMs } from '@/core/run';
import { progressAt } from '@/core/schedule';
import type { EpochMs } from '@/core/time';
import { memoize } from '@/faces/memoize';

import type { TimerView } from './view';

const timeOfDay = memoize((at: EpochMs) =>
  new Date(at).toLocaleTimeString(undefined, { timeStyle: 'short' }),
);

/** The line under the face: what a tap does, what comes next, or when the timer ends. */
export function captionOf(view: TimerView): string {
  const progress = progressAt(view.run, view.now);
  switch (progress.status) {
    case 'idle':
      return t`Tap to start`;
    case 'running':
      return joinCaption([describeSet(view), describeNext(view) || describeEnd(view)]);
    case 'paused':
      return joinCaption([
        describeSet(view),
        view.canControl ? t`Tap to resume` : describeNext(view),
      ]);
    case 'finished':
      return describeFinish(progress.finishedAt, view.now);
  }
}

function describeSet({ reading: { phase } }: TimerView): string {
  if (!phase?.set) return '';
  const { current, total } = phase.set;
  return t`Set ${current} of ${total}`;
}

function describeNext({ run, reading, now }: TimerView): string {
  const next = reading.phase && phaseAfter(run.routine, reading.phase);
  if (!next) return '';
  const phase = isolateName(next.name);
  const duration = formatDuration(totalRemainingMs(run, now));
  return joinCaption([phase && t`Next: ${phase}`, t`${duration} left`]);
}

function describeEnd({ run, now }: TimerView): string {
  const time = timeOfDay(now + totalRemainingMs(run, now));
  return t`Ends at ${time}`;
}

function describeFinish(finishedAt: EpochMs, now: EpochMs): string {
  const time = timeOfDay(finishedAt);
  if (!needsDate(finishedAt, now)) return t`Ended at ${time}`;
  const date = new Date(finishedAt).toLocaleDateString(undefined, { dateStyle: 'medium' });
  return joinCaption([date, time]);
}
