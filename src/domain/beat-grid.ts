/** Evenly spaced beats. They run on both ways from the first, and are numbered from it. */
export interface BeatGrid {
  firstBeatMs: number;
  beatMs: number;
}

export function beatGrid(bpm: number | null, firstBeatMs: number | null): BeatGrid | null {
  return bpm === null || firstBeatMs === null ? null : { firstBeatMs, beatMs: 60_000 / bpm };
}

export function nearestBeatMs({ firstBeatMs, beatMs }: BeatGrid, positionMs: number): number {
  'worklet';
  return firstBeatMs + Math.round((positionMs - firstBeatMs) / beatMs) * beatMs;
}

/** The times of every `every`th beat, from `fromMs` up to but not including `toMs`. */
export function beatsBetween(grid: BeatGrid, fromMs: number, toMs: number, every = 1): number[] {
  const stepMs = grid.beatMs * every;
  const first = Math.ceil((fromMs - grid.firstBeatMs) / stepMs);
  const end = Math.ceil((toMs - grid.firstBeatMs) / stepMs);
  return Array.from({ length: end - first }, (_, i) => grid.firstBeatMs + (first + i) * stepMs);
}
