/**
 * Fits a constant grid by folding the onsets into one beat. At the true tempo they pile up
 * sharply, and the tallest pile is the beat.
 */
import { clamp } from '../clamp';
import { addAt, BIN_MS, densityAt } from './histogram';
import type { Onset } from './onsets';
import type { Work } from './sliced-work';
import { MS_PER_MINUTE } from './tempo';

/** How far from the rough tempo to look, as a share of it. */
const SEARCH_SHARE = 0.005;
/** Neighbouring candidates part by this much over the music that they are tried on. */
const CANDIDATE_DRIFT_MS = 6;
/** Candidates are never further apart than on this much music, which is about 0.01 BPM. */
const LEAST_SEARCH_SPAN_MS = 60_000;
/** A longer track is searched in rounds, each over more music and a narrower range. */
const FIRST_SEARCH_SPAN_MS = 300_000;
const SPAN_GROWTH = 4;
const PHASE_STEP_BINS = 0.25;
/** Syncopation leaves piles this alike. Then the beat is the one that the music starts on. */
const CLOSE_CALL = 0.75;
/** An onset this near a line is on it. */
const ON_BEAT_MS = 20;
const BEATS_PER_PASSAGE = 16;
/** A passage follows the grid if its lines catch this many times what chance would. */
const LEAST_CATCH = 1.5;
const LEAST_SHARE_FOLLOWING = 0.7;
const ONSETS_PER_STEP = 500;

function* fold(
  onsets: Onset[],
  beatMs: number,
  binCount: number,
  endMs = Infinity,
): Work<Float64Array> {
  const bins = new Float64Array(binCount);
  let count = 0;
  for (const { timeMs, accent } of onsets) {
    if (timeMs > endMs) break;
    addAt(bins, ((timeMs / beatMs) % 1) * binCount, accent);
    if (count++ % ONSETS_PER_STEP === 0) yield;
  }
  return bins;
}

const binsIn = (beatMs: number): number => Math.round(beatMs / BIN_MS);

/** Over three bins at a time, so that it does not matter where a pile falls among them. */
function sharpnessOf(bins: Float64Array): number {
  let sum = 0;
  let first = bins.at(-2) ?? 0;
  let second = bins.at(-1) ?? 0;
  for (const third of bins) {
    sum += (first + 2 * second + third) ** 2;
    first = second;
    second = third;
  }
  return sum;
}

/** The tempo near `roughBpm` that holds over the whole track. */
export function* refineTempo(onsets: Onset[], roughBpm: number): Work<number> {
  const lastMs = onsets.at(-1)?.timeMs ?? 0;
  const binCount = binsIn(MS_PER_MINUTE / roughBpm);
  let bpm = roughBpm;
  let reachBpm = roughBpm * SEARCH_SHARE;
  for (let spanMs = FIRST_SEARCH_SPAN_MS; ; spanMs *= SPAN_GROWTH) {
    const heardMs = clamp(lastMs, LEAST_SEARCH_SPAN_MS, spanMs);
    const stepBpm = (bpm * CANDIDATE_DRIFT_MS) / heardMs;
    let best = { bpm, sharpness: 0 };
    for (let candidate = bpm - reachBpm; candidate <= bpm + reachBpm; candidate += stepBpm) {
      const sharpness = sharpnessOf(
        yield* fold(onsets, MS_PER_MINUTE / candidate, binCount, spanMs),
      );
      if (sharpness > best.sharpness) best = { bpm: candidate, sharpness };
    }
    if (spanMs >= lastMs) return best.bpm;
    bpm = best.bpm;
    reachBpm = 2 * stepBpm;
  }
}

/** The tallest pile between two places, in bins. The places may lie outside the beat. */
function tallestPile(bins: Float64Array, from: number, to: number): { at: number; height: number } {
  let tallest = { at: from, height: 0 };
  for (let at = from; at < to; at += PHASE_STEP_BINS) {
    const height = densityAt(bins, at);
    if (height > tallest.height) tallest = { at, height };
  }
  return tallest;
}

function* findPhaseMs(onsets: Onset[], beatMs: number, startMs: number): Work<number> {
  const bins = yield* fold(onsets, beatMs, binsIn(beatMs));
  const binMs = beatMs / bins.length;
  const [start, reach] = [(startMs % beatMs) / binMs, ON_BEAT_MS / binMs];
  const tallest = tallestPile(bins, 0, bins.length);
  // Sound from the first instant may have been cut from the middle of something.
  if (startMs < ON_BEAT_MS) return tallest.at * binMs;
  const opening = tallestPile(bins, start - reach, start + reach);
  return (opening.height >= CLOSE_CALL * tallest.height ? opening : tallest).at * binMs;
}

/** The share of the music, by the accents of its onsets, in passages that follow the grid. */
function* shareFollowing(onsets: Onset[], beatMs: number, phaseMs: number): Work<number> {
  const leastShareOnBeat = (LEAST_CATCH * 2 * ON_BEAT_MS) / beatMs;
  const passages: { onBeat: number; all: number }[] = [];
  let count = 0;
  for (const { timeMs, accent } of onsets) {
    const passage = (passages[Math.floor(timeMs / beatMs / BEATS_PER_PASSAGE)] ??= {
      onBeat: 0,
      all: 0,
    });
    const beats = (timeMs - phaseMs) / beatMs;
    if (Math.abs(beats - Math.round(beats)) * beatMs <= ON_BEAT_MS) passage.onBeat += accent;
    passage.all += accent;
    if (count++ % ONSETS_PER_STEP === 0) yield;
  }
  let following = 0;
  let total = 0;
  passages.forEach(({ onBeat, all }) => {
    if (onBeat >= all * leastShareOnBeat) following += all;
    total += all;
  });
  return following / total;
}

/** The first line of the grid at which there is sound, or null if the music does not keep to one. */
export function* findFirstBeatMs(onsets: Onset[], bpm: number): Work<number | null> {
  const [firstOnset] = onsets;
  if (!firstOnset) return null;
  const beatMs = MS_PER_MINUTE / bpm;
  const phaseMs = yield* findPhaseMs(onsets, beatMs, firstOnset.timeMs);
  if ((yield* shareFollowing(onsets, beatMs, phaseMs)) < LEAST_SHARE_FOLLOWING) return null;
  const beatsToSound = Math.ceil((firstOnset.timeMs - ON_BEAT_MS - phaseMs) / beatMs);
  return Math.max(0, Math.round(phaseMs + beatsToSound * beatMs));
}
