import { clamp } from './clamp';

export const CUE_SLOTS = [1, 2, 3, 4] as const;

/** A cue cannot lie beyond the track. */
export const cuePositionMs = (positionMs: number, durationMs: number): number =>
  clamp(Math.round(positionMs), 0, durationMs);
