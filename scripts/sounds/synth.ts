// Every note is a sum of sines, so no overtone passes the top of the band and folds back as the
// harsh aliasing of a real 8-bit chip.

export const SAMPLE_RATE = 24_000;

const TOP_HZ = 9000;
/** Overtones fade above this, which takes the edge off a square wave. */
const MELLOW_HZ = 4500;
const ATTACK_SEC = 0.006;
const RELEASE_SHARE = 0.3;
const VIBRATO_HZ = 6;

export interface Overtone {
  /** Its frequency, as a multiple of the note's. */
  ratio: number;
  gain: number;
  /** How many times faster than the note it dies away. */
  damping?: number;
}

export interface Note {
  timbre: Overtone[];
  hz: number;
  atSec: number;
  lengthSec: number;
  /** The time in which the note falls to half its level. */
  halfLifeSec: number;
  gain?: number;
  /** How far the pitch wavers by the note's end, as a share of it. */
  vibrato?: number;
}

export function synthesise(notes: Note[]): Float64Array {
  const ends = notes.map((note) => sampleCount(note.atSec) + sampleCount(note.lengthSec));
  const mix = new Float64Array(Math.max(...ends));
  for (const note of notes) {
    const from = sampleCount(note.atSec);
    const part = mix.subarray(from, from + sampleCount(note.lengthSec));
    part.set(part.map((sample, index) => sample + levelAt(note, index / SAMPLE_RATE)));
  }
  return mix;
}

export function sampleCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

const { min, PI, sin } = Math;

function levelAt(note: Note, sec: number): number {
  const { timbre, hz, lengthSec, halfLifeSec, gain = 1, vibrato = 0 } = note;
  const waver = (sec / lengthSec) * (vibrato / VIBRATO_HZ) * sin(2 * PI * VIBRATO_HZ * sec);
  const angle = hz * (2 * PI * sec + waver);

  let level = 0;
  for (const { ratio, gain: overtoneGain, damping = 1 } of timbre) {
    const decay = 0.5 ** ((sec * damping) / halfLifeSec);
    level += overtoneGain * lowPass(hz * ratio) * decay * sin(angle * ratio);
  }
  const release = fade((lengthSec - sec) / (lengthSec * RELEASE_SHARE));
  return gain * fade(sec / ATTACK_SEC) * release * level;
}

function lowPass(hz: number): number {
  return hz > TOP_HZ ? 0 : 1 / (1 + (hz / MELLOW_HZ) ** 4);
}

/** From silence to full level with no corner, which would be heard as a click. */
function fade(progress: number): number {
  return sin((PI / 2) * min(1, progress)) ** 2;
}
