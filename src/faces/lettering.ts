import type { Lettering } from './face-style';
import { memoize } from './memoize';
import { move } from './path';

/** An alphabet in which `draw` is asked for a letter and its accent apart: É is E and U+0301. */
export function createLettering(
  advance: number,
  draw: (letterOrAccent: string) => string | undefined,
): Lettering {
  function drawLetter(letter: string): string | undefined {
    if (letter === ' ') return '';
    const parts = [...letter.normalize('NFD')].map((part) => draw(part));
    // There is room for one accent only.
    return parts.length > 2 || parts.includes(undefined) ? undefined : parts.join('');
  }

  const spell = memoize((line: string) => {
    const paths = [...line]
      .map(drawLetter)
      .map((path, index) => path && move(path, index * advance));
    return paths.includes(undefined) ? undefined : paths.join('');
  });
  return { advance, spell };
}
