import { readLink, type SharedTimer } from '@/core/link-reader';
import { type Reading, readingAt } from '@/core/reading';
import type { EpochMs } from '@/core/time';

export interface OpenedLink extends SharedTimer {
  fragment: string;
  /** Whoever opens a ready link runs the timer. A running or paused link can only be watched. */
  canControl: boolean;
}

/** What a link shows at one instant. */
export interface TimerView extends OpenedLink {
  now: EpochMs;
  reading: Reading;
}

/** Brings one part of the page up to date. There is no view while the address has no valid link. */
export type PagePart = (view: TimerView | undefined) => void;

export function openLink(fragment: string): OpenedLink | undefined {
  const link = readLink(fragment);
  return link && { ...link, fragment, canControl: link.run.progress.status === 'idle' };
}

export function viewAt(link: OpenedLink, now: EpochMs): TimerView {
  const reading = readingAt(link.run, now, link.appearance.endBehaviour);
  // Overtime stops counting after an hour. Nobody can clear it here, so it becomes a plain finish.
  const hasOvertimeEnded = reading.status === 'overtime' && reading.changesAt === undefined;
  return { ...link, now, reading: hasOvertimeEnded ? readingAt(link.run, now) : reading };
}
