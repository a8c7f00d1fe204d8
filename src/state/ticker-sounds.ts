import type { Phase } from '@/core/routine';
import { warningSound } from '@/core/sounds';
import { SECOND_MS } from '@/core/time';

import { isInFront } from './app-state';
import type { Context } from './context';
import { attempt } from './errors';
import { getSoundChoice, playPhaseEnd, playSound } from './feedback';
import { getLocale } from './locale';
import type { Ringer } from './ringer';
import { getSettings } from './settings';
import { getReading, type TickerEvents } from './ticker';
import { createTimeout } from './timeout';

const BEEPING_SECONDS = 3;
/** A phase's name waits this long after a boundary, so as not to talk over the chime. */
const SPEECH_DELAY_MS = SECOND_MS;

/** What a person hears and feels of a countdown while the app is in front. */
export function createTickerSounds(context: Context, ringer: Ringer): TickerEvents {
  const { clock, sound } = context.services;
  const delayedSpeech = createTimeout(context);
  let lastBoundaryAt = 0;

  function speakName({ name, index }: Phase): void {
    const { status, phase } = getReading(context);
    if (!isInFront(context) || status !== 'running' || phase?.index !== index) return;
    void attempt(context, 'sound', () => sound.speak(name, getLocale(context)));
  }

  return {
    onPhaseStart(phase) {
      if (!getSettings(context).speakPhases || phase.name === '') return;
      const followsChime = clock.now() - lastBoundaryAt < SPEECH_DELAY_MS;
      if (followsChime) delayedSpeech.set(SPEECH_DELAY_MS, () => speakName(phase));
      else speakName(phase);
    },
    onPhaseEnd(boundary) {
      lastBoundaryAt = boundary.at;
      if (!boundary.next && getSettings(context).ringUntilStopped) ringer.start(boundary);
      else playPhaseEnd(context, boundary);
    },
    onWarning: (phase) => playSound(context, warningSound(phase, getSoundChoice(context))),
    onSecond(secondsLeft) {
      const shouldBeep = secondsLeft <= BEEPING_SECONDS && getSettings(context).countdownBeeps;
      if (shouldBeep) playSound(context, 'beep');
    },
  };
}
