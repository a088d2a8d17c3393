/** Krumhansl and Schmuckler's method: the key whose profile correlates best with the chroma. */
import { keyFromTonic, type Mode } from '../camelot';
import { CHROMA_BINS } from './feature-blocks';

const PITCH_CLASSES = 12;
const BINS_PER_SEMITONE = CHROMA_BINS / PITCH_CLASSES;
/** Noise and speech spread evenly, a third to each bin of a semitone. Notes gather in one. */
const LEAST_SHARE_IN_TUNE = 0.42;

/** The weight of each degree above the tonic: Krumhansl's, as Sha'ath (2011) adapted them to audio. */
const PROFILES: [Mode, number[]][] = [
  ['major', [6.6, 2.0, 3.5, 2.3, 4.6, 4.0, 2.5, 5.2, 2.4, 3.7, 2.3, 3.4]],
  ['minor', [6.5, 2.7, 3.5, 5.4, 2.6, 3.5, 2.5, 5.2, 4.0, 2.7, 4.3, 3.2]],
];

const sumOf = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);

/** With a mean of 0 and a length of 1, so that a dot product is a correlation. */
function standardised(values: number[]): number[] {
  const mean = sumOf(values) / values.length;
  const centred = values.map((value) => value - mean);
  const length = Math.hypot(...centred);
  return centred.map((value) => value / length);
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
