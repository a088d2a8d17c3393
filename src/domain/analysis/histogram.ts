/** Histograms of time, whose bins are finer than the timing of a note. */

export const BIN_MS = 4;
/** Notes that are meant to fall together come within about 16 ms of each other. */
export const BLUR_BINS = 4;

/** Shares a weight between the two bins around a position. The last bin wraps to the first. */
export function addAt(bins: Float64Array, position: number, weight: number): void {
  const lower = Math.floor(position);
  const upper = (lower + 1) % bins.length;
  const upperWeight = weight * (position - lower);
  bins[lower] = (bins[lower] ?? 0) + weight - upperWeight;
  bins[upper] = (bins[upper] ?? 0) + upperWeight;
}

/** The mean around a position, weighted by a triangle and wrapping at the ends. */
export function densityAt(bins: Float64Array, position: number): number {
  let sum = 0;
  for (let bin = Math.ceil(position - BLUR_BINS); bin < position + BLUR_BINS; bin++) {
    sum += (bins[(bin + bins.length) % bins.length] ?? 0) * (BLUR_BINS - Math.abs(bin - position));
  }
  return sum / BLUR_BINS ** 2;
}
