import { SAMPLE_RATE, sampleCount } from './synth';

/** About how long the ear sums a sound for. */
const WINDOW_SEC = 0.2;

/** The level of a sound's loudest moment as the ear weighs it, in dB below full scale. */
export function loudnessDb(samples: Float64Array): number {
  const power = weighted(samples).map((sample) => sample ** 2);
  const window = sampleCount(WINDOW_SEC);
  let sum = 0;
  let loudest = 0;
  power.forEach((entering, index) => {
    sum += entering - (power[index - window] ?? 0);
    if (sum > loudest) loudest = sum;
  });
  return 10 * Math.log10(loudest / window);
}

/** A shelf that lifts tones above 1.5 kHz by 4 dB, as loudness meters do for the ear's sake. */
function weighted(samples: Float64Array): Float64Array {
  const lift = 10 ** (4 / 20);
  const warp = Math.tan((Math.PI * 1500) / SAMPLE_RATE) * Math.sqrt(lift);
  let previous = 0;
  let low = 0;
  return samples.map((sample) => {
    low = (warp * (sample + previous) + (1 - warp) * low) / (1 + warp);
    previous = sample;
    return low + lift * (sample - low);
  });
}
