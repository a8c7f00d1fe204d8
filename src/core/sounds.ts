const FREE_SOUND_IDS = ['none', 'chime'] as const;
const PRO_SOUND_IDS = ['coin', 'levelup', 'fanfare', 'sparkle', 'sonar', 'lullaby'] as const;

export const SOUND_IDS = [...FREE_SOUND_IDS, ...PRO_SOUND_IDS] as const;
export type SoundId = (typeof SOUND_IDS)[number];

/** A sound that has a file: the completion sounds, and the beep of the last three seconds. */
export type AudibleSound = Exclude<SoundId, 'none'> | 'beep';

export const DEFAULT_SOUND: SoundId = 'chime';

export function isProSound(soundId: SoundId): boolean {
  return PRO_SOUND_IDS.some((id) => id === soundId);
}

/** A sound that no longer exists, or that needs Pro without it, gives way to the default. */
export function playableSound(wanted: string, isPro: boolean): SoundId {
  const available: readonly SoundId[] = isPro ? SOUND_IDS : FREE_SOUND_IDS;
  return available.find((id) => id === wanted) ?? DEFAULT_SOUND;
}
