import path from 'node:path';

import { WaveFile } from 'wavefile';

import { loudnessDb } from './loudness';
import { type Note, SAMPLE_RATE, synthesise } from './synth';

/** As loud as the spikiest of the sounds can be without clipping. */
const LOUDNESS_DB = -10;
const FULL_SCALE = 32_767;

export function wavPath(soundId: string): string {
  return path.join(__dirname, `../../assets/sounds/${soundId}.wav`);
}

/** Mono 16-bit PCM, which both iOS and Android take as a notification's sound. */
export function wavOf(score: Note[]): Uint8Array {
  const samples = synthesise(score);
  const gain = FULL_SCALE * 10 ** ((LOUDNESS_DB - loudnessDb(samples)) / 20);
  const pcm = samples.map((sample) => Math.round(sample * gain));

  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '16', pcm);
  return wav.toBuffer();
}
