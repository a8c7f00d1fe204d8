import type { Transition } from '@/core/run';
import type { Countdown } from '@/core/run-schema';

import type { Clock } from './clock';
import { load, save } from './tab-storage';
import { type OpenedLink, openLink, type PagePart, viewAt } from './view';

/** A longer delay overflows, and `setTimeout` then fires at once. */
const MAX_DELAY_MS = 2 ** 31 - 1;

export interface Timer {
  /** Shows the timer now, and again whenever the shown second changes. */
  update: () => void;
  /** Starts, pauses or resets the timer of a ready link. Any other link is left as it is. */
  apply: (transition: Transition) => void;
}

export function createTimer(clock: Clock, show: PagePart): Timer {
  let link = linkInAddress();
  let timeout: ReturnType<typeof setTimeout> | undefined;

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
      timeout = setTimeout(wake, Math.min(view.reading.changesAt - view.now, MAX_DELAY_MS));
    }
    show(view);
  }

  function apply(transition: Transition): void {
    if (!link?.canControl) return;
    const run = transition(link.run, Date.now());
    if (run.mode === 'stopwatch') return;
    link = { ...link, run };
    save(progressKey(link), run.progress);
    update();
  }

  document.addEventListener('visibilitychange', update);
  window.addEventListener('hashchange', () => {
    link = linkInAddress();
    update();
  });
  return { update, apply };
}

/** A ready timer that was started in this tab goes on from where it is. */
function linkInAddress(): OpenedLink | undefined {
  const link = openLink(location.hash.slice(1));
  if (!link) return undefined;
  const progress = load<Countdown['progress']>(progressKey(link)) ?? link.run.progress;
  return { ...link, run: { ...link.run, progress } };
}

function progressKey({ fragment }: OpenedLink): string {
  return `progress:${fragment}`;
}
