const FREE_SOUND_IDS = ['none', 'chime'] as const;
export const PRO_SOUND_IDS = ['coin', 'levelup', 'fanfare', 'sparkle', 'sonar', 'lullaby'] as const;

export const SOUND_IDS = [...FREE_SOUND_IDS, ...PRO_SOUND_IDS] as const;
export type SoundId = (typeof SOUND_IDS)[number];

/** A sound that has a file: the completion sounds, and the beep of the last three seconds. */
export type AudibleSound = Exclude<SoundId, 'none'> | 'beep';

export const DEFAULT_SOUND: SoundId = 'chime';

/** The completion sound from Settings, and whether the Pro sounds may play. */
export interface SoundChoice {
  soundId: SoundId;
  isPro: boolean;
}

/** A block's own sound beats the completion sound. */
export function endSound(block: { soundId?: string }, choice: SoundChoice): SoundId {
  return playableSound(block.soundId ?? choice.soundId, choice.isPro);
}

/** A sound that no longer exists, or that needs Pro without it, gives way to the default. */
export function playableSound(wanted: string, isPro: boolean): SoundId {
  const available: readonly SoundId[] = isPro ? SOUND_IDS : FREE_SOUND_IDS;
  return available.find((id) => id === wanted) ?? DEFAULT_SOUND;
}
