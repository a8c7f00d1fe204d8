import { warningSound } from '@/core/sounds';
import { SECOND_MS } from '@/core/time';

import { onAppStateChange } from './app-state';
import type { Context } from './context';
import { attempt } from './errors';
import { getSoundChoice, playPhaseEnd, playSound } from './feedback';
import { getLocale } from './locale';
import type { Ringer } from './ringer';
import { getSettings } from './settings';
import type { TickerEvents } from './ticker';
import { createTimeout } from './timeout';

const BEEPING_SECONDS = 3;
/** A phase's name waits this long after a boundary, so as not to talk over the chime. */
const SPEECH_DELAY_MS = SECOND_MS;

/** What a person hears and feels of a countdown while the app is in front. */
export function createTickerSounds(context: Context, ringer: Ringer): TickerEvents {
  const { clock, sound } = context.services;
  const delayedSpeech = createTimeout(context);
  let lastBoundaryAt = 0;

  onAppStateChange(context, delayedSpeech.clear);

  function speak(text: string): void {
    void attempt(context, 'sound', () => sound.speak(text, getLocale(context)));
  }

  return {
    onPhaseStart({ name }) {
      if (!getSettings(context).speakPhases || name === '') return;
      const followsChime = clock.now() - lastBoundaryAt < SPEECH_DELAY_MS;
      if (followsChime) delayedSpeech.set(SPEECH_DELAY_MS, () => speak(name));
      else speak(name);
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
