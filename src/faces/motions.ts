import type { Motion } from './scene';

/** The timings of each motion, so that the app and the viewer play it alike. */
export const MOTIONS = {
  /** The eye is `viewingDistance` card heights away. */
  flip: { durationMs: 340, viewingDistance: 3 },
  /** A step for each column of dots in a checkmark's box. */
  wipe: { durationMs: 520, steps: 22 },
  /** A step for each scan line in it. */
  scan: { durationMs: 640, steps: 16 },
  stamp: { durationMs: 360, fromScale: 0.2 },
  /** Starts invisible, and passes through each of these opacities. */
  blink: { stepMs: 220, opacities: [1, 0.1, 1, 0.1, 1] },
} satisfies Record<Motion, object>;
