/**
 * What a waveform is drawn from. A point is three bytes: the peak levels of the lows, mids and
 * highs. Point `n` covers the sound from `n * MS_PER_POINT` up to the next point.
 */

export const POINTS_PER_SECOND = 500;
export const MS_PER_POINT = 1000 / POINTS_PER_SECOND;
/** Lows (under 200 Hz), mids and highs (over 2.5 kHz), in that order. */
export const BAND_COUNT = 3;
export const LEVEL_COUNT = 256;

/** A track's waveform as far as it is known. A new one replaces it as analysis goes on. */
export interface TrackWaveform {
  pointCount: number;
  /** Points before this one are final; the rest are not analysed yet. */
  readyPoints: number;
  /** The level that fills the view. It can change until every point is ready. */
  fullLevel: number;
  /** The whole track in columns of equal time: three heights from 0 to 1 each, low band first. */
  overview: Float32Array;
  /** Exactly `count` points from `firstPoint`. Those outside the track, or not ready, are 0. */
  read(firstPoint: number, count: number): Promise<Uint8Array>;
}

/**
 * A level is the fourth root of an amplitude, so a quiet recording keeps most of its steps, and
 * the greatest of several levels is still their peak.
 */
export const relativeAmplitude = (level: number, fullLevel: number): number =>
  (level / fullLevel) ** 4;

/** Makes a `TrackWaveform.read` from a reader that is only asked for bytes that exist. */
export function paddedReader(
  readyPoints: number,
  readBytes: (offset: number, length: number) => Promise<Uint8Array>,
): TrackWaveform['read'] {
  return async (firstPoint, count) => {
    const levels = new Uint8Array(count * BAND_COUNT);
    const from = Math.max(0, firstPoint);
    const to = Math.min(readyPoints, firstPoint + count);
    if (to > from) {
      const bytes = await readBytes(from * BAND_COUNT, (to - from) * BAND_COUNT);
      levels.set(bytes, (from - firstPoint) * BAND_COUNT);
    }
    return levels;
  };
}

/** The waveform of a track of which only the overview is at hand. */
export function overviewOnly(overview: Float32Array, durationMs: number): TrackWaveform {
  return {
    pointCount: Math.ceil(durationMs / MS_PER_POINT),
    readyPoints: 0,
    fullLevel: LEVEL_COUNT - 1,
    overview,
    read: (_firstPoint, count) => Promise.resolve(new Uint8Array(count * BAND_COUNT)),
  };
}
