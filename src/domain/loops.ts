/** The rules of loops. Times are milliseconds of the track, so a loop keeps its beats at any tempo. */
import { UserError } from './user-error';

export interface LoopSpan {
  startMs: number;
  endMs: number;
}

export const LOOP_BEATS = [1, 2, 4, 8, 16] as const;
const SHORTEST_LOOP_MS = 50;

const lengthMsOf = (beats: number, bpm: number): number => (beats * 60_000) / bpm;

/** Near the end of the track it starts earlier, so that it keeps its length. */
export function beatLoop(fromMs: number, beats: number, bpm: number, durationMs: number): LoopSpan {
  const lengthMs = lengthMsOf(beats, bpm);
  if (lengthMs > durationMs) throw new UserError(`This track is shorter than ${beats} beats`);
  const startMs = Math.min(Math.round(fromMs), Math.floor(durationMs - lengthMs));
  return { startMs, endMs: startMs + lengthMs };
}

export function manualLoop(inMs: number, outMs: number, durationMs: number): LoopSpan {
  const [startMs, endMs] = [Math.round(inMs), Math.min(Math.round(outMs), durationMs)];
  if (endMs - startMs >= SHORTEST_LOOP_MS) return { startMs, endMs };
  throw new UserError(`A loop must end at least ${SHORTEST_LOOP_MS} ms after it starts`);
}

/** Which of the beat lengths a loop has, if any. */
export function beatsOf({ startMs, endMs }: LoopSpan, bpm: number | null): number | null {
  if (bpm === null) return null;
  return LOOP_BEATS.find((beats) => Math.abs(endMs - startMs - lengthMsOf(beats, bpm)) < 1) ?? null;
}
