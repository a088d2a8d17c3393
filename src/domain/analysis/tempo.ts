/**
 * The tempo, to about half a percent: a comb over the autocorrelation of the onsets, weighted by
 * the tempos at which people tap.
 */
import { addAt, BIN_MS, BLUR_BINS, densityAt } from './histogram';
import type { Onset } from './onsets';
import type { Work } from './sliced-work';

export const MS_PER_MINUTE = 60_000;

/** The teeth of the comb, in beats. Powers of two tell the beat from a dotted rhythm. */
const COMB_BEATS = [0.5, 1, 2, 4];
/** With less on the one-beat tooth than this share of the mean, every other beat would be empty. */
const LEAST_BEAT_TOOTH = 0.1;
const CANDIDATE_RATIO = 1.001;
/** Between a tempo and its double, this favours the one from 88 to 177. */
const PREFERRED_BPM = 125;
const PREFERENCE_WIDTH_OCTAVES = 0.85;
/** The comb against the mean of all lags. Speech comes to about 1, and loose playing to 2 or more. */
const LEAST_CLARITY = 1.8;
/** Few onsets are clear by luck, so the comb must also pass chance by this many deviations. */
const LEAST_DEVIATIONS = 8;
/** In less than this, a rhythm has hardly repeated. */
const LEAST_SPAN_MS = 5000;
const ONSETS_PER_STEP = 25;
const CANDIDATES_PER_STEP = 25;

export interface TempoRange {
  slowestBpm: number;
  fastestBpm: number;
}

function addIntervalsFrom(onsets: Onset[], first: number, lags: Float64Array): void {
  const from = onsets[first];
  for (let index = first + 1; from; index++) {
    const to = onsets[index];
    if (!to) return;
    const lag = (to.timeMs - from.timeMs) / BIN_MS;
    if (lag >= lags.length - 1) return;
    // The root keeps a few loud hits from deciding alone.
    addAt(lags, lag, Math.sqrt(from.strength * to.strength));
  }
}

/** Onsets are sparse, so their autocorrelation is the histogram of the intervals between them. */
function* autocorrelate(onsets: Onset[], longestLagMs: number): Work<Float64Array> {
  const lags = new Float64Array(Math.ceil(longestLagMs / BIN_MS));
  for (let first = 0; first < onsets.length; first++) {
    addIntervalsFrom(onsets, first, lags);
    if (first % ONSETS_PER_STEP === 0) yield;
  }
  return lags;
}

function combAt(lags: Float64Array, bpm: number): number {
  const beatBins = MS_PER_MINUTE / bpm / BIN_MS;
  const sum = COMB_BEATS.reduce((total, beats) => total + densityAt(lags, beats * beatBins), 0);
  const mean = sum / COMB_BEATS.length;
  return densityAt(lags, beatBins) < mean * LEAST_BEAT_TOOTH ? 0 : mean;
}

const preferenceFor = (bpm: number): number =>
  Math.exp(-0.5 * (Math.log2(bpm / PREFERRED_BPM) / PREFERENCE_WIDTH_OCTAVES) ** 2);

/** Null if the onsets keep no tempo in the range. */
export function* estimateTempo(onsets: Onset[], range: TempoRange): Work<number | null> {
  const spanMs = (onsets.at(-1)?.timeMs ?? 0) - (onsets[0]?.timeMs ?? 0);
  if (spanMs < LEAST_SPAN_MS) return null;

  const longestLagMs = ((Math.max(...COMB_BEATS) + 0.5) * MS_PER_MINUTE) / range.slowestBpm;
  const lags = yield* autocorrelate(onsets, longestLagMs);
  let best = { bpm: range.slowestBpm, score: 0 };
  for (let bpm = range.slowestBpm, tried = 0; bpm <= range.fastestBpm; bpm *= CANDIDATE_RATIO) {
    const score = combAt(lags, bpm) * preferenceFor(bpm);
    if (score > best.score) best = { bpm, score };
    if (++tried % CANDIDATES_PER_STEP === 0) yield;
  }
  const chance = lags.reduce((sum, weight) => sum + weight, 0) / lags.length;
  const clarity = combAt(lags, best.bpm) / chance;
  // Random onsets would leave about this many intervals under the comb, give or take its root
  // and one more.
  const luckyIntervals = (onsets.length ** 2 * COMB_BEATS.length * BLUR_BINS * BIN_MS) / spanMs;
  const deviations = ((clarity - 1) * luckyIntervals) / (1 + Math.sqrt(luckyIntervals));
  return clarity >= LEAST_CLARITY && deviations >= LEAST_DEVIATIONS ? best.bpm : null;
}
