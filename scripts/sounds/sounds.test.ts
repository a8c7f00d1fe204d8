import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { loudnessDb } from './loudness';
import { SCORES } from './scores';
import { SAMPLE_RATE } from './synth';
import { wavOf, wavPath } from './wav';

const FRAME = 256;

/** One windowed cosine and sine for each frequency of a Fourier transform. */
const BINS = Array.from({ length: FRAME / 2 }, (_, bin) => {
  const wave = (shape: (angle: number) => number) =>
    Float64Array.from({ length: FRAME }, (_, at) => {
      const angle = (2 * Math.PI * at) / FRAME;
      return shape(bin * angle) * (1 - Math.cos(angle));
    });
  return { hz: (bin * SAMPLE_RATE) / FRAME, waves: [wave(Math.cos), wave(Math.sin)] };
});

function energyBetween(samples: Float64Array, fromHz: number, toHz: number) {
  const waves = BINS.filter(({ hz }) => hz >= fromHz && hz < toHz).flatMap((bin) => bin.waves);
  let energy = 0;
  for (let from = 0; from < samples.length; from += FRAME) {
    for (const wave of waves) {
      let match = 0;
      for (let at = 0; at < FRAME; at++) match += (wave[at] ?? 0) * (samples[from + at] ?? 0);
      energy += match ** 2;
    }
  }
  return energy;
}

function peak(samples: Float64Array) {
  return Math.max(...samples.map(Math.abs));
}

describe.each(Object.entries(SCORES))('%s', (soundId, score) => {
  const file = readFileSync(wavPath(soundId));
  const wav = new WaveFile(file);
  const samples = wav.getSamples().map((sample) => sample / 32_768);
  const energy = energyBetween(samples, 0, Infinity);

  test('is what the script makes', () => {
    expect(file.equals(wavOf(score))).toBe(true);
  });

  test('is mono 16-bit PCM', () => {
    expect(wav.fmt).toMatchObject({ audioFormat: 1, numChannels: 1, bitsPerSample: 16 });
  });

  test('is over well before the shortest phase is', () => {
    expect(samples.length / SAMPLE_RATE).toBeLessThan(2.5);
  });

  test('is as loud as the others', () => {
    expect(loudnessDb(samples)).toBeCloseTo(-10, 1);
  });

  test('stays a decibel clear of clipping', () => {
    expect(20 * Math.log10(peak(samples))).toBeLessThan(-1);
  });

  test('starts and ends in silence', () => {
    expect(peak(samples.subarray(0, 5))).toBeLessThan(0.002);
    expect(peak(samples.subarray(-5))).toBeLessThan(0.002);
  });

  test('lies in the band that a phone speaker plays well', () => {
    expect(energyBetween(samples, 500, 6000) / energy).toBeGreaterThan(0.95);
  });

  test('has nothing at the top of the band, where clicks and aliasing would show', () => {
    expect(energyBetween(samples, 10_000, Infinity) / energy).toBeLessThan(1e-8);
  });
});
