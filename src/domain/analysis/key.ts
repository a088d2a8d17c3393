/** Krumhansl and Schmuckler's method: the key whose profile correlates best with the chroma. */
import { keyFromTonic, type Mode } from '../camelot';
import { CHROMA_BINS } from './feature-blocks';

const PITCH_CLASSES = 12;
const BINS_PER_SEMITONE = CHROMA_BINS / PITCH_CLASSES;
/** Noise and speech spread evenly, a third to each bin of a semitone. Notes gather in one. */
const LEAST_SHARE_IN_TUNE = 0.42;

/** How much each degree above the tonic is played, as Albrecht and Shanahan (2013) counted. */
const PROFILES: [Mode, number[]][] = [
  ['major', [238, 6, 111, 6, 137, 94, 16, 214, 9, 80, 8, 81]],
  ['minor', [220, 6, 104, 123, 19, 103, 12, 214, 62, 22, 61, 52]],
];

const sumOf = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);

/** With a mean of 0 and a length of 1, so that a dot product is a correlation. */
function standardised(values: number[]): number[] {
  const mean = sumOf(values) / values.length;
  const centred = values.map((value) => value - mean);
  const length = Math.hypot(...centred);
  return centred.map((value) => value / length);
}

/** Adds frames of chroma to a track's sum. Each counts alike, so that a drop's drums do not decide. */
export function addChroma(sum: number[], frames: Float32Array): void {
  for (let start = 0; start < frames.length; start += CHROMA_BINS) {
    const frame = [...frames.subarray(start, start + CHROMA_BINS)];
    const total = sumOf(frame) || 1;
    frame.forEach((strength, bin) => (sum[bin] = (sum[bin] ?? 0) + strength / total));
  }
}

/** One bin a semitone: those that are flat, true or sharp, whichever hold the most. */
function pitchClassesInTune(chroma: number[]): number[] {
  return [0, -1, 1]
    .map((detune) =>
      Array.from(
        { length: PITCH_CLASSES },
        (_, pitchClass) => chroma.at(pitchClass * BINS_PER_SEMITONE + detune) ?? 0,
      ),
    )
    .reduce((best, tuning) => (sumOf(tuning) > sumOf(best) ? tuning : best));
}

export function hasSteadyPitches(chroma: number[]): boolean {
  return sumOf(pitchClassesInTune(chroma)) > sumOf(chroma) * LEAST_SHARE_IN_TUNE;
}

/** The likeliest Camelot code for a track's summed chroma. */
export function estimateKey(chroma: number[]): string {
  const pitches = pitchClassesInTune(chroma);
  const candidates = PROFILES.flatMap(([mode, profile]) => {
    const weights = standardised(profile);
    return pitches.map((_, tonic) => ({
      key: keyFromTonic(tonic, mode),
      fit: sumOf(
        weights.map((weight, degree) => weight * (pitches[(tonic + degree) % PITCH_CLASSES] ?? 0)),
      ),
    }));
  });
  return candidates.reduce((best, other) => (other.fit > best.fit ? other : best)).key;
}
