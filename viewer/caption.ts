import { t } from '@lingui/core/macro';

import { phaseAfter } from '@/core/routine';
import { totalRemainingMs } from '@/core/run';
import { progressAt } from '@/core/schedule';
import { type EpochMs, formatTime, HOUR_MS, SECOND_MS } from '@/core/time';
import { memoize } from '@/faces/memoize';

import type { TimerView } from './timer';

/** After this long, the time of day alone no longer says when a timer ended. */
const RECENT_MS = 12 * HOUR_MS;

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
      return joined([setText(view), nextText(view) || endsText(view)]);
    case 'paused':
      return joined([setText(view), view.canControl ? t`Tap to resume` : nextText(view)]);
    case 'finished':
      return endedText(progress.finishedAt, view.now);
  }
}

export function joined(parts: string[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** `4:37` or `1:05:00`. */
export function durationText(ms: number): string {
  return formatTime(Math.ceil(ms / SECOND_MS)).replace(/^0/, '');
}

function setText({ reading: { phase } }: TimerView): string {
  if (!phase?.set) return '';
  const { current, total } = phase.set;
  return t`Set ${current} of ${total}`;
}

function nextText({ run, reading, now }: TimerView): string {
  const next = reading.phase && phaseAfter(run.routine, reading.phase);
  if (!next) return '';
  const phase = next.name;
  const duration = durationText(totalRemainingMs(run, now));
  return joined([phase && t`Next: ${{ phase: isolated(phase) }}`, t`${duration} left`]);
}

/** Without these marks, a name in Arabic or Hebrew would swap places with the number after it. */
function isolated(name: string): string {
  return /[\u0590-\u08FF]/.test(name) ? `\u2068${name}\u2069` : name;
}

function endsText({ run, now }: TimerView): string {
  const time = timeOfDay(now + totalRemainingMs(run, now));
  return t`Ends at ${time}`;
}

function endedText(finishedAt: EpochMs, now: EpochMs): string {
  const time = timeOfDay(finishedAt);
  if (now - finishedAt < RECENT_MS) return t`Ended at ${time}`;
  const date = new Date(finishedAt).toLocaleDateString(undefined, { dateStyle: 'medium' });
  return joined([date, time]);
}
