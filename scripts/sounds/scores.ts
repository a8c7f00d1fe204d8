import type { AudibleSound } from '@/core/sounds';

import type { Note, Overtone } from './synth';

// No note is below D5: a phone's speaker gives very little under 500 Hz.
const D5 = 587.33;
const E5 = 659.26;
const F5 = 698.46;
const G5 = 783.99;
const A5 = 880;
const B5 = 987.77;
const C6 = 1046.5;
const D6 = 2 * D5;
const E6 = 2 * E5;
const F6 = 2 * F5;
const G6 = 2 * G5;
const A6 = 2 * A5;
const C7 = 2 * C6;
const D7 = 2 * D6;
const E7 = 2 * E6;

/** A sound chip's pulse wave, which is high for `duty` of each cycle. */
function pulse(duty: number): Overtone[] {
  return Array.from({ length: 15 }, (_, index) => index + 1).map((ratio) => ({
    ratio,
    gain: Math.sin(Math.PI * ratio * duty) / ratio,
  }));
}

const SQUARE = pulse(1 / 2);
const BRASS = pulse(1 / 4);
const TRIANGLE = [1, 3, 5, 7].map((ratio) => ({ ratio, gain: 1 / ratio ** 2 }));

/** The near-unison pairs beat slowly, as a cast bell does, and the bright strike dies first. */
const BELL: Overtone[] = [
  { ratio: 1, gain: 1 },
  { ratio: 1.003, gain: 0.25 },
  { ratio: 1.5, gain: 0.16, damping: 1.3 },
  { ratio: 2, gain: 0.42, damping: 1.5 },
  { ratio: 2.006, gain: 0.12, damping: 1.5 },
  { ratio: 3.01, gain: 0.2, damping: 2.6 },
  { ratio: 4.17, gain: 0.1, damping: 5 },
  { ratio: 5.43, gain: 0.07, damping: 9 },
];

type Voice = Omit<Note, 'hz' | 'atSec'>;

/** Pitches one after another, `stepSec` apart. */
function scale(pitches: number[], stepSec: number, voice: Voice): Note[] {
  return pitches.map((hz, step) => ({ ...voice, hz, atSec: step * stepSec }));
}

/** A melody note with a quieter second voice under it. */
function duet(melodyHz: number, harmonyHz: number, atSec: number, voice: Voice): Note[] {
  return [
    { ...voice, hz: melodyHz, atSec },
    { ...voice, hz: harmonyHz, atSec, gain: 0.4 },
  ];
}

/** The notes once for each of `gains`, `delaySec` apart. */
function echo(notes: Note[], delaySec: number, gains: number[]): Note[] {
  return gains.flatMap((gain, repeat) =>
    notes.map((note) => ({ ...note, gain, atSec: note.atSec + repeat * delaySec })),
  );
}

const STEP: Voice = { timbre: SQUARE, lengthSec: 0.12, halfLifeSec: 0.5 };
const TONGUED: Voice = { timbre: BRASS, lengthSec: 0.1, halfLifeSec: 0.3 };
const MUSIC_BOX: Voice = { timbre: TRIANGLE, lengthSec: 0.55, halfLifeSec: 0.25, vibrato: 0.005 };

export const SCORES: Record<AudibleSound, Note[]> = {
  chime: [{ timbre: BELL, hz: G5, atSec: 0, lengthSec: 2.4, halfLifeSec: 0.45 }],
  rising: [
    ...scale([G5, C6, E6], 0.11, STEP),
    { ...STEP, hz: G6, atSec: 0.33, lengthSec: 0.55, halfLifeSec: 0.3 },
  ],
  falling: [
    ...scale([E6, C6, G5], 0.16, { ...STEP, timbre: TRIANGLE, lengthSec: 0.17 }),
    { timbre: TRIANGLE, hz: E5, atSec: 0.48, lengthSec: 0.5, halfLifeSec: 0.25 },
  ],
  warning: scale([B5, B5], 0.2, { ...STEP, lengthSec: 0.14 }),
  coin: [
    { timbre: SQUARE, hz: C6, atSec: 0, lengthSec: 0.09, halfLifeSec: 1 },
    { timbre: SQUARE, hz: G6, atSec: 0.08, lengthSec: 0.72, halfLifeSec: 0.18 },
  ],
  levelup: [
    ...scale([D5, F5, A5, D6, F5, A5, C6, F6, G5, B5, D6, G6], 0.06, {
      timbre: SQUARE,
      lengthSec: 0.065,
      halfLifeSec: 0.3,
    }),
    ...duet(C7, E6, 0.72, { timbre: SQUARE, lengthSec: 0.55, halfLifeSec: 0.13 }),
  ],
  fanfare: [
    ...[0, 0.13, 0.26].flatMap((atSec) => duet(G5, E5, atSec, TONGUED)),
    ...duet(C6, E5, 0.39, { ...TONGUED, lengthSec: 0.24 }),
    ...duet(D6, G5, 0.65, TONGUED),
    ...duet(E6, C6, 0.78, { timbre: BRASS, lengthSec: 0.9, halfLifeSec: 0.5, vibrato: 0.012 }),
  ],
  sparkle: echo(
    scale([E7, C7, D7, A6, C7, G6, A6, E6, G6, C7], 0.075, {
      timbre: pulse(1 / 8),
      lengthSec: 0.3,
      halfLifeSec: 0.05,
    }),
    0.26,
    [1, 0.25, 0.08],
  ),
  sonar: echo(
    [{ timbre: TRIANGLE, hz: D6, atSec: 0, lengthSec: 0.55, halfLifeSec: 0.13 }],
    0.5,
    [1, 0.55, 0.28, 0.12],
  ),
  lullaby: [
    ...scale([C6, A5, G5, A5], 0.34, MUSIC_BOX),
    { ...MUSIC_BOX, hz: F5, atSec: 1.36, lengthSec: 1.04, halfLifeSec: 0.32 },
  ],
  beep: [{ timbre: TRIANGLE, hz: A5, atSec: 0, lengthSec: 0.15, halfLifeSec: 1 }],
};
