import type { Boundary } from '@/core/boundaries';
import { type AudibleSound, endSound, type SoundChoice } from '@/core/sounds';

import type { Context } from './context';
import { attempt } from './errors';
import { getIsPro } from './pro';
import { getSettings } from './settings';

export function getSoundChoice(context: Context): SoundChoice {
  return { soundId: getSettings(context).soundId, isPro: getIsPro(context) };
}

export function playSound(context: Context, sound: AudibleSound | 'none'): void {
  if (sound !== 'none') void attempt(context, 'sound', () => context.services.sound.play(sound));
}

export function playTapHaptic(context: Context): void {
  const { haptics, log } = context.services;
  if (getSettings(context).haptics) haptics.tap().catch(log.error);
}

/** The sound and the haptic at the end of a phase. */
export function playPhaseEnd(context: Context, boundary: Boundary): void {
  const { haptics, log } = context.services;
  playSound(context, endSound(boundary, getSoundChoice(context)));
  if (getSettings(context).haptics) haptics.phaseEnd().catch(log.error);
}
