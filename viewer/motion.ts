import { MOTIONS } from '@/faces/motions';
import type { Box, Motion, Shape, Sprite } from '@/faces/scene';

import { drawShapes } from './scene-elements';

const { wipe, scan, stamp, blink } = MOTIONS;

const ENTRANCES: Record<Exclude<Motion, 'flip'>, Parameters<Element['animate']>> = {
  wipe: [
    { clipPath: ['inset(0 100% 0 0)', 'inset(0)'] },
    { duration: wipe.durationMs, easing: `steps(${wipe.steps})` },
  ],
  scan: [
    { clipPath: ['inset(0 0 100%)', 'inset(0)'] },
    { duration: scan.durationMs, easing: `steps(${scan.steps})` },
  ],
  stamp: [
    { transform: [`scale(${stamp.fromScale})`, 'none'] },
    { duration: stamp.durationMs, easing: 'cubic-bezier(0.3, 1.6, 0.6, 1)' },
  ],
  blink: [
    { opacity: [0, ...blink.opacities] },
    { duration: blink.stepMs * blink.opacities.length },
  ],
};

const FALL = { duration: MOTIONS.flip.durationMs, easing: 'ease-in', fill: 'forwards' } as const;
const TOP_HALF = 'inset(0 0 50%)';
const BOTTOM_HALF = 'inset(50% 0 0)';

/** Plays the motion of a sprite that has just been drawn in `layer`. */
export function playMotion(layer: HTMLElement, sprite: Sprite, before?: Sprite): void {
  const { motion, box, shapes, character, blank } = sprite;
  if (!motion || document.hidden || matchMedia('(prefers-reduced-motion)').matches) return;

  if (motion === 'flip') {
    const isInPlace = before?.box.x === box.x && before.box.y === box.y;
    const leaving = isInPlace ? before.shapes : blank;
    if (leaving && before?.character !== character) void flip(layer, box, leaving, shapes);
  } else if (!before) {
    layer.animate(...ENTRANCES[motion]);
  }
}

/** The old card's top half falls over its bottom half, with the new card's on its back. */
async function flip(layer: HTMLElement, box: Box, old: Shape[], next: Shape[]): Promise<void> {
  function addHalf(shapes: Shape[], clipPath: string): HTMLElement {
    const half = layer.appendChild(document.createElement('div'));
    Object.assign(half.style, { clipPath, backfaceVisibility: 'hidden' });
    drawShapes(half, box, shapes);
    return half;
  }

  function swing(half: HTMLElement, degrees: number[]): Promise<Animation> {
    const perspective = `perspective(${box.height * MOTIONS.flip.viewingDistance}px)`;
    const transform = degrees.map((angle) => `${perspective} rotateX(${angle}deg)`);
    return half.animate({ transform, filter: ['none', 'brightness(0.4)', 'none'] }, FALL).finished;
  }

  const oldBottom = addHalf(old, BOTTOM_HALF);
  const front = addHalf(old, TOP_HALF);
  const back = addHalf(next, BOTTOM_HALF);
  await Promise.all([swing(front, [0, -180]), swing(back, [180, 0])]);
  for (const half of [oldBottom, front, back]) half.remove();
}
