import { allBlocks, type Block, type RoutineBlocks } from './routine';
import { BLOCK_SOUND_IDS, type BlockSoundId, knownSound } from './sounds';

// A link spells its blocks' sounds with one letter each, which keeps its QR code small. The order is
// warm-up, blocks, rest between sets, cool-down. Links live on, so a letter never changes its meaning.

const NO_OWN_SOUND = '0';
const LETTERS: Record<BlockSoundId, string> = {
  none: 'n',
  chime: 'c',
  rising: 'r',
  falling: 'f',
  coin: 'o',
  levelup: 'u',
  fanfare: 'a',
  sparkle: 'k',
  sonar: 's',
  lullaby: 'l',
};

/** Empty when no block has a sound of its own. */
export function soundLetters(routine: RoutineBlocks): string {
  const letters = allBlocks(routine).map(letterOf);
  return letters.every((letter) => letter === NO_OWN_SOUND) ? '' : letters.join('');
}

/** A block whose letter is missing or unknown gets no sound of its own. */
export function withSounds(
  { warmUp, blocks, setRest, coolDown }: RoutineBlocks,
  letters: string,
): RoutineBlocks {
  const unused = [...letters];
  function withNextSound(block: Block): Block {
    const letter = unused.shift();
    return { ...block, soundId: BLOCK_SOUND_IDS.find((id) => LETTERS[id] === letter) };
  }
  return {
    warmUp: warmUp && withNextSound(warmUp),
    blocks: blocks.map(withNextSound),
    setRest: setRest && withNextSound(setRest),
    coolDown: coolDown && withNextSound(coolDown),
  };
}

function letterOf({ soundId }: Block): string {
  return soundId === undefined ? NO_OWN_SOUND : LETTERS[knownSound(soundId)];
}
