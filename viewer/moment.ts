import { atom, type ReadableAtom } from 'nanostores';

import { readLink, type SharedTimer } from '@/core/link-reader';
import { type Reading, readingAt } from '@/core/reading';
import type { EpochMs } from '@/core/time';

/** A longer delay overflows, and `setTimeout` then fires at once. */
const MAX_DELAY_MS = 2 ** 31 - 1;

/** What the link in the address shows at one instant. */
export interface Moment extends SharedTimer {
  now: EpochMs;
  reading: Reading;
}

/** Holds nothing while the address has no valid link. */
export type MomentStore = ReadableAtom<Moment | undefined>;

/** Changes when the shown second does, and at once with the link or the clock's correction. */
export function followLink($clockOffsetMs: ReadableAtom<number>): MomentStore {
  const $moment = atom<Moment | undefined>();
  let link: SharedTimer | undefined;
  let timer: number | undefined;

  // In a hidden tab Chrome slows a chain of timers to one a minute, which would freeze the title
  // and delay the chime. A message between two timers breaks the chain.
  const relay = new MessageChannel();
  relay.port1.onmessage = update;

  function update(): void {
    const now = Date.now() + $clockOffsetMs.get();
    const moment = link && {
      ...link,
      now,
      reading: readingAt(link.run, now, link.appearance.endBehaviour),
    };
    const changesAt = moment?.reading.changesAt;

    clearTimeout(timer);
    if (changesAt !== undefined) {
      const wake = document.hidden ? () => relay.port2.postMessage(null) : update;
      timer = window.setTimeout(wake, Math.min(changesAt - now, MAX_DELAY_MS));
    }
    $moment.set(moment);
  }

  function open(): void {
    link = readLink(location.hash.slice(1));
    update();
  }

  window.addEventListener('hashchange', open);
  document.addEventListener('visibilitychange', update);
  $clockOffsetMs.listen(update);
  open();
  return $moment;
}
