import type { Boundary } from '@/core/boundaries';
import type { Reading } from '@/core/reading';
import type { Phase } from '@/core/routine';
import { type AudibleSound, endSound, type SoundChoice } from '@/core/sounds';

import type { Context } from './context';
import type { State } from './state';

const BEEPING_SECONDS = 3;

/** What a person hears and feels while the app is in front. */
export interface Cues {
  play(sound: AudibleSound | 'none'): void;
  tapped(): void;
  phaseEnded(boundary: Boundary): void;
  phaseBegan(phase: Phase): void;
  secondPassed(reading: Reading): void;
}

export function soundChoice(state: State): SoundChoice {
  return { soundId: state.$settings.get().soundId, isPro: state.$isPro.get() };
}

export function createCues({ state, services, chores }: Context): Cues {
  const { sound, haptics, log } = services;

  function play(soundId: AudibleSound | 'none'): void {
    if (soundId !== 'none') chores.attempt('sound', () => sound.play(soundId));
  }

  return {
    play,
    tapped() {
      if (state.$settings.get().haptics) haptics.tap().catch(log.error);
    },
    phaseEnded(phase) {
      play(endSound(phase, soundChoice(state)));
      if (state.$settings.get().haptics) haptics.phaseEnd().catch(log.error);
    },
    phaseBegan({ name }) {
      if (!state.$settings.get().speakPhases || name === '') return;
      chores.attempt('sound', () => sound.speak(name, state.$locale.get()));
    },
    secondPassed({ status, phase, seconds }) {
      const isEnding = phase !== undefined && status === 'running' && seconds <= BEEPING_SECONDS;
      if (isEnding && state.$settings.get().countdownBeeps) play('beep');
    },
  };
}
