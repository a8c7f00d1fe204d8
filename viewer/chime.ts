import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { byId } from './elements';
import type { Moment, MomentStore } from './moment';
import chimeUrl from '../assets/sounds/chime.wav?url';

/** A page that slept for longer than this does not replay what it missed. */
const MAX_LATENESS_MS = 3000;

/** A switch for a chime at the end of each phase. */
export function offerChime($moment: MomentStore, i18n: I18n): void {
  const button = byId('chime');
  let chime: HTMLAudioElement | undefined;

  function setChime(audio: HTMLAudioElement | undefined): void {
    chime?.pause();
    chime = audio;
    button.setAttribute('aria-pressed', String(audio !== undefined));
  }

  /** A chime that can't be played switches itself off, so that nobody relies on it. */
  function ring(): void {
    if (chime) chime.currentTime = 0;
    chime?.play().catch(() => setChime(undefined));
  }

  button.title = i18n._(msg`Chime`);
  button.addEventListener('click', () => {
    setChime(chime ? undefined : new Audio(chimeUrl));
    // Safari lets a sound play by itself only after a tap has played it once.
    ring();
  });
  $moment.subscribe((moment, before) => {
    button.hidden = !moment;
    if (moment && before && hasPhaseJustEnded(before, moment)) ring();
  });
}

function hasPhaseJustEnded(before: Moment, after: Moment): boolean {
  const isNextTick = before.run === after.run && after.now - before.now <= MAX_LATENESS_MS;
  return isNextTick && endedPhases(after) > endedPhases(before);
}

function endedPhases({ reading: { phase, status } }: Moment): number {
  const isOver = status === 'finished' || status === 'overtime';
  return (phase?.index ?? 0) + (isOver ? 1 : 0);
}
