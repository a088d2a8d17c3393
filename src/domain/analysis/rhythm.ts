/** A track's BPM and first beat, from its sound and its tag. */
import { findFirstBeatMs, refineTempo } from './grid-fit';
import { pickOnsets, type Onset } from './onsets';
import type { Work } from './sliced-work';
import { estimateTempo, type TempoRange } from './tempo';

const USUAL_RANGE: TempoRange = { slowestBpm: 60, fastestBpm: 200 };
/** Taggers round, so the sound may correct a tag by this share of it, and no more. */
const TAG_TOLERANCE = 0.01;
/** Most produced music is at a whole tempo, which an estimate can only come near. */
const WHOLE_TOLERANCE_BPM = 0.05;

export interface Rhythm {
  bpm: number | null;
  firstBeatMs: number | null;
}

function* measureBpm(onsets: Onset[], range: TempoRange): Work<number | null> {
  const rough = yield* estimateTempo(onsets, range);
  if (rough === null) return null;
  const bpm = yield* refineTempo(onsets, rough);
  return Math.abs(bpm - Math.round(bpm)) <= WHOLE_TOLERANCE_BPM ? Math.round(bpm) : bpm;
}

function* refineTag(onsets: Onset[], taggedBpm: number): Work<number> {
  // Wider than what is accepted, so that a tempo just outside is not mistaken for the edge.
  const reachBpm = 2 * TAG_TOLERANCE * taggedBpm;
  const bpm = yield* measureBpm(onsets, {
    slowestBpm: taggedBpm - reachBpm,
    fastestBpm: taggedBpm + reachBpm,
  });
  return bpm !== null && Math.abs(bpm / taggedBpm - 1) <= TAG_TOLERANCE ? bpm : taggedBpm;
}

export function* findRhythm(flux: Float32Array, taggedBpm: number | null): Work<Rhythm> {
  const onsets = yield* pickOnsets(flux);
  const bpm = yield* taggedBpm === null
    ? measureBpm(onsets, USUAL_RANGE)
    : refineTag(onsets, taggedBpm);
  return { bpm, firstBeatMs: bpm === null ? null : yield* findFirstBeatMs(onsets, bpm) };
}
