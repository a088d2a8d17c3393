// A track that says where it is being read. Its right channel is constant and its left rises
// evenly, so their ratio is the position at any speed or level, and the right alone is the level.
import type { Sound } from '../../../scripts/lib/wav-file';

export const RULER_MS = 20_000;
const RULER_LEVEL = 0.5;
const READABLE_LEVEL = 0.02;

export function ruler(sampleRate = 44100): Sound {
  const length = (RULER_MS * sampleRate) / 1000;
  const left = Float32Array.from({ length }, (_, frame) => (RULER_LEVEL * frame) / length);
  return { sampleRate, left, right: new Float32Array(length).fill(RULER_LEVEL) };
}

const frameAt = (heard: Sound, atMs: number): number =>
  Math.round((atMs * heard.sampleRate) / 1000);

export const levelAt = (heard: Sound, atMs: number): number =>
  (heard.right[frameAt(heard, atMs)] ?? NaN) / RULER_LEVEL;

/** NaN where there is too little sound to read. */
export function positionAt(heard: Sound, atMs: number): number {
  const level = levelAt(heard, atMs);
  const mark = (heard.left[frameAt(heard, atMs)] ?? NaN) / RULER_LEVEL;
  return level > READABLE_LEVEL ? (RULER_MS * mark) / level : NaN;
}

export const speedAt = (heard: Sound, atMs: number): number =>
  (positionAt(heard, atMs + 1) - positionAt(heard, atMs - 1)) / 2;

export const everyMs = (fromMs: number, toMs: number): number[] =>
  Array.from({ length: toMs - fromMs }, (_, index) => fromMs + index);
