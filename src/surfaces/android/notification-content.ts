import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { phaseAfter, phaseLabel } from '@/core/routine';
import type { Run, StampedRun } from '@/core/run-schema';
import { runningPhase } from '@/core/schedule';

import type { SurfaceReading } from '../surface-reading';
import { buttonLink } from './links';
import type { Argb, NotificationContent } from './plan';
import type { Redraw } from './timeline';

const BUTTON_LABELS = { pause: msg`Pause`, resume: msg`Resume`, reset: msg`Reset` };
const BUTTONS = { running: ['pause', 'reset'], paused: ['resume', 'reset'], finished: [] } as const;

/** There is no ongoing notification for an idle timer, or for a finish that the app has shown. */
export function notificationContent(
  { run, changedAt }: StampedRun,
  redraw: Redraw,
  { status, statusWord, time }: SurfaceReading,
  color: Argb,
  i18n: I18n,
): NotificationContent | undefined {
  if (status === 'idle' || run.progress.status === 'finished') return undefined;

  const isOngoing = status !== 'finished';
  const standsStill = isOngoing && !redraw.chronometer;
  return {
    key: `${changedAt}-${status}`,
    status,
    text: standsStill
      ? `${statusWord} · ${time}`
      : (describeNextPhase(run, redraw, i18n) ?? statusWord),
    chipText: standsStill ? time : '',
    color,
    isOngoing,
    buttons: BUTTONS[status].map((type) => ({
      label: i18n._(BUTTON_LABELS[type]),
      link: buttonLink(type),
    })),
  };
}

function describeNextPhase(run: Run, { at, isOverview }: Redraw, i18n: I18n): string | undefined {
  if (run.mode === 'stopwatch' || isOverview) return undefined;
  const current = runningPhase(run, at);
  const next = current && phaseAfter(run.routine, current);
  if (!next) return undefined;
  const phase = phaseLabel(next);
  return i18n._(msg`Next: ${phase}`);
}
