/** Picks the moments at which notes and drums start from the core's spectral flux. */
import { FLUX_FRAMES_PER_SECOND, FLUX_VALUES_PER_FRAME } from './feature-blocks';
import type { Work } from './sliced-work';

const MS_PER_FRAME = 1000 / FLUX_FRAMES_PER_SECOND;
/** A peak is judged against the mean of this many frames on either side. */
const CONTEXT_FRAMES = 8;
/** Noise and held tones ripple by less than this share of their loudness. */
const LEAST_RISE = 0.04;
/** Quieter than the last bit of a 16-bit file. */
const SILENT_LOUDNESS = 0.1;
/** The flux peaks this long before a click, which enters the window ahead of its centre. */
const FLUX_LEAD_MS = 7;
/** A note takes the length of the window to enter it: these frames around the flux's peak. */
const ATTACK_FRAMES = [-1, 0, 1, 2];
const FRAMES_PER_STEP = 200;
/** Places within a frame, after the flux as loudness. */
const AS_AMPLITUDE = 1;
const LOUDNESS = 2;

export interface Onset {
  timeMs: number;
  /** How sharply it stands out, which is greatest for hi-hats and snares. */
  strength: number;
  /** How much it is felt, which is greatest for kicks and chords. */
  accent: number;
}

function onsetAt(flux: Float32Array, frame: number): Onset | null {
  const index = frame * FLUX_VALUES_PER_FRAME;
  const peak = flux[index] ?? 0;
  const before = flux[index - FLUX_VALUES_PER_FRAME] ?? 0;
  const after = flux[index + FLUX_VALUES_PER_FRAME] ?? 0;
  if (peak <= before || peak < after) return null;

  const reach = CONTEXT_FRAMES * FLUX_VALUES_PER_FRAME;
  let sum = 0;
  for (let other = index - reach; other <= index + reach; other += FLUX_VALUES_PER_FRAME) {
    sum += flux[other] ?? 0;
  }
  const mean = sum / (2 * CONTEXT_FRAMES + 1);
  const loudness = flux[index + LOUDNESS] ?? 0;
  if (loudness < SILENT_LOUDNESS || peak - mean <= loudness * LEAST_RISE) return null;

  const vertex = (after - before) / (2 * (2 * peak - before - after));
  return {
    timeMs: (frame + vertex) * MS_PER_FRAME + FLUX_LEAD_MS,
    strength: peak - mean,
    accent: ATTACK_FRAMES.reduce(
      (rise, step) => rise + (flux[index + step * FLUX_VALUES_PER_FRAME + AS_AMPLITUDE] ?? 0),
      0,
    ),
  };
}

/** In order of time. */
export function* pickOnsets(flux: Float32Array): Work<Onset[]> {
  const onsets: Onset[] = [];
  for (let frame = 0; frame * FLUX_VALUES_PER_FRAME < flux.length; frame++) {
    const onset = onsetAt(flux, frame);
    if (onset) onsets.push(onset);
    if (frame % FRAMES_PER_STEP === 0) yield;
  }
  return onsets;
}
