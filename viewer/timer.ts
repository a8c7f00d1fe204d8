import { readLink, type SharedTimer } from '@/core/link-reader';
import { type Reading, readingAt } from '@/core/reading';
import type { Transition } from '@/core/run';
import type { Countdown } from '@/core/run-schema';
import type { EpochMs } from '@/core/time';

import type { Clock } from './clock';
import { load, save } from './tab-storage';

/** A longer delay overflows, and `setTimeout` then fires at once. */
const MAX_DELAY_MS = 2 ** 31 - 1;

interface OpenedLink extends SharedTimer {
  fragment: string;
  /** Whoever opens a ready link runs the timer. A running or paused link can only be watched. */
  canControl: boolean;
}

/** What the link in the address shows at one instant. */
export interface TimerView extends OpenedLink {
  now: EpochMs;
  reading: Reading;
}

/** Brings one part of the page up to date. There is no view while the address has no valid link. */
export type PagePart = (view: TimerView | undefined) => void;

export interface Timer {
  /** Shows the timer now, and again whenever the shown second changes. */
  update: () => void;
  apply: (transition: Transition) => void;
}

export function createTimer(clock: Clock, show: PagePart): Timer {
  let link = openLink();
  let timeout: number | undefined;

  // In a hidden tab Chrome slows a chain of timers to one a minute, which would freeze the title
  // and delay the chime. A message between two timers breaks the chain.
  const relay = new MessageChannel();
  relay.port1.onmessage = update;

  function update(): void {
    // A timer that was started here has no other clock to agree with.
    const view = link && viewAt(link, link.canControl ? Date.now() : clock.now());
    clearTimeout(timeout);
    if (view?.reading.changesAt !== undefined) {
      const wake = document.hidden ? () => relay.port2.postMessage(null) : update;
      timeout = window.setTimeout(wake, Math.min(view.reading.changesAt - view.now, MAX_DELAY_MS));
    }
    show(view);
  }

  function apply(transition: Transition): void {
    if (!link?.canControl) return;
    const run = transition(link.run, Date.now());
    if (run.mode === 'stopwatch') return;
    link = { ...link, run };
    save(`#${link.fragment}`, run.progress);
    update();
  }

  document.addEventListener('visibilitychange', update);
  window.addEventListener('hashchange', () => {
    link = openLink();
    update();
  });
  return { update, apply };
}

/** A ready timer that was started in this tab goes on from where it is. */
function openLink(): OpenedLink | undefined {
  const fragment = location.hash.slice(1);
  const link = readLink(fragment);
  if (!link) return undefined;
  const progress = load<Countdown['progress']>(`#${fragment}`) ?? link.run.progress;
  const canControl = link.run.progress.status === 'idle';
  return { ...link, run: { ...link.run, progress }, fragment, canControl };
}

function viewAt(link: OpenedLink, now: EpochMs): TimerView {
  const reading = readingAt(link.run, now, link.appearance.endBehaviour);
  // Overtime stops counting after an hour. Nobody can clear it here, so it becomes a plain finish.
  const hasOvertimeEnded = reading.status === 'overtime' && reading.changesAt === undefined;
  return { ...link, now, reading: hasOvertimeEnded ? readingAt(link.run, now) : reading };
}
