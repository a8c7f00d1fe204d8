import type { Block, Phase } from './routine';

const FREE_SOUND_IDS = ['none', 'chime'] as const;
export const PRO_SOUND_IDS = ['coin', 'levelup', 'fanfare', 'sparkle', 'sonar', 'lullaby'] as const;

/** The choices for the completion sound. */
export const SOUND_IDS = [...FREE_SOUND_IDS, ...PRO_SOUND_IDS] as const;
export type SoundId = (typeof SOUND_IDS)[number];

/** A block can also end with a rising sound, to start an effort, or a falling one, to start a rest. */
const FREE_BLOCK_SOUND_IDS = [...FREE_SOUND_IDS, 'rising', 'falling'] as const;
export const BLOCK_SOUND_IDS = [...FREE_BLOCK_SOUND_IDS, ...PRO_SOUND_IDS] as const;
export type BlockSoundId = (typeof BLOCK_SOUND_IDS)[number];

/** A sound that has a file. The beep counts the last three seconds. */
export type AudibleSound = Exclude<BlockSoundId, 'none'> | 'beep' | 'warning';

export const DEFAULT_SOUND: SoundId = 'chime';

/** The completion sound in effect, and whether the Pro sounds may play. */
export interface SoundChoice {
  soundId: SoundId;
  isPro: boolean;
}

type BlockWithSound = Pick<Block, 'soundId'>;

export function isProSound(soundId: string): boolean {
  return PRO_SOUND_IDS.some((id) => id === soundId);
}

/** A stored sound that no longer exists becomes the default one. */
export function knownSound(soundId: string): BlockSoundId {
  return BLOCK_SOUND_IDS.find((id) => id === soundId) ?? DEFAULT_SOUND;
}

/**
 * The sound at the end of a phase. Rising and falling announce what comes next, so neither marks
 * the finish, and only a repeated block can be announced as an effort.
 */
export function endSound(
  { ended, next }: { ended: BlockWithSound; next?: Phase },
  choice: SoundChoice,
): BlockSoundId {
  const sound = blockSound(ended, choice);
  if (sound !== 'rising' && sound !== 'falling') return sound;
  if (!next) return choice.soundId;
  return next.kind === 'repeated' ? sound : 'falling';
}

/** A phase that ends in silence has silent warnings too. */
export function warningSound(phase: BlockWithSound, choice: SoundChoice): 'warning' | 'none' {
  return blockSound(phase, choice) === 'none' ? 'none' : 'warning';
}

/**
 * A block's own sound beats the completion sound. One that no longer exists, or that needs Pro
 * without it, gives way to the default.
 */
function blockSound({ soundId }: BlockWithSound, choice: SoundChoice): BlockSoundId {
  if (soundId === undefined) return choice.soundId;
  const available = choice.isPro ? BLOCK_SOUND_IDS : FREE_BLOCK_SOUND_IDS;
  return available.find((id) => id === soundId) ?? DEFAULT_SOUND;
}
