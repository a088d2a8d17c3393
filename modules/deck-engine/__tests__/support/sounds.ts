import { seededRandom } from '../../../../scripts/lib/seeded-random';
import { synthesise } from '../../../../scripts/lib/synth-music';
import type { Sound } from '../../../../scripts/lib/wav-file';
import { OUTPUT_RATE } from '../../lab/studio';

export { NEUTRAL } from '../../src/track-slots';

/** A `sharpness` above this, on `bass`, is a click. */
export const CLICK = 0.01;

/** It starts and stops at full level, as a careless edit does. */
export const bass = (seconds = 10) =>
  synthesise({ seconds }, (time) => 0.7 * Math.cos(2 * Math.PI * 93 * time));

/** No two stretches of it are alike, and it needs no resampling. */
export function hiss(seconds = 10) {
  const random = seededRandom(7);
  return synthesise({ seconds, sampleRate: OUTPUT_RATE }, () => random() - 0.5);
}

export const peak = ({ left }: Sound) => left.reduce((most, x) => Math.max(most, Math.abs(x)), 0);

export const largestDifference = (a: Sound, b: Sound) =>
  a.left.reduce((most, sample, frame) => Math.max(most, Math.abs(sample - b.left[frame])), 0);

export function joined(...parts: Sound[]): Sound {
  const side = (name) => Float32Array.from(parts.flatMap((part) => Array.from(part[name])));
  return { sampleRate: parts[0].sampleRate, left: side('left'), right: side('right') };
}
