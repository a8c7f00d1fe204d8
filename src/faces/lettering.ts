import type { Lettering } from './face-style';
import { memoize } from './memoize';
import { move } from './path';

/** An alphabet in which `draw` is asked for a letter and its accent apart: É is E and U+0301. */
export function createLettering(
  advance: number,
  draw: (letterOrAccent: string) => string | undefined,
): Lettering {
  const spell = memoize((line: string) => {
    const paths = [...line].flatMap((letter, index) =>
      [...letter.normalize('NFD')].map((part) => {
        const path = part === ' ' ? '' : draw(part);
        return path && move(path, index * advance);
      }),
    );
    return paths.includes(undefined) ? undefined : paths.join('');
  });
  return { advance, spell };
}
