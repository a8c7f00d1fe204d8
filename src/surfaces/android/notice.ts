import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { phaseLabel } from '@/core/routine';
import type { Run, StampedRun } from '@/core/run-schema';
import { phasesAhead } from '@/core/schedule';

import type { SurfaceReading } from '../surface-reading';
import { buttonLink } from './links';
import type { Argb, Notice } from './plan';
import type { Moment } from './timeline';

const BUTTON_LABELS = { pause: msg`Pause`, resume: msg`Resume`, reset: msg`Reset` };
const BUTTONS = { running: ['pause', 'reset'], paused: ['resume', 'reset'], finished: [] } as const;

/** The ongoing notification. There is none when idle, nor for a finish that the app has shown. */
export function noticeOf(
  { run, changedAt }: StampedRun,
  moment: Moment,
  { status, statusWord, time }: SurfaceReading,
  color: Argb,
  i18n: I18n,
): Notice | undefined {
  if (status === 'idle' || run.progress.status === 'finished') return undefined;

  const isOngoing = status !== 'finished';
  const standsStill = isOngoing && !moment.chronometer;
  return {
    key: `${changedAt}-${status}`,
    status,
    text: standsStill ? `${statusWord} · ${time}` : (nextPhase(run, moment, i18n) ?? statusWord),
    chipText: standsStill ? time : '',
    color,
    isOngoing,
    buttons: BUTTONS[status].map((type) => ({
      label: i18n._(BUTTON_LABELS[type]),
      link: buttonLink(type),
    })),
  };
}

function nextPhase(run: Run, { at, isOverview }: Moment, i18n: I18n): string | undefined {
  const [, next] = phasesAhead(run, at, 2);
  if (!next || isOverview) return undefined;
  const phase = phaseLabel(next);
  return i18n._(msg`Next: ${phase}`);
}
