/** Turns levels into SVG paths. Sizes are dp, and heights run from 0 to 1. */
import { BAND_COUNT, MS_PER_POINT, relativeAmplitude } from './waveform-detail';

/** Separate bars, for finding a place; or one filled outline, for seeing a sound's attack. */
export type WaveformLook = 'bars' | 'filled';

/** Lows, mids and highs, to be painted in that order. */
export type BandPaths = [string, string, string];

export const COLUMN_DP = 2;

/**
 * A bass note's own cycle lasts ten points and would be drawn as a comb, so each band's peak is
 * held and then falls away, as on a meter. Only the fall is smoothed: attacks stay in place.
 * The mids and highs are painted over the lows, and are kept smaller to let those show.
 */
const BANDS = [
  { holdPoints: 7, fallMs: 45, scale: 1 },
  { holdPoints: 3, fallMs: 25, scale: 0.66 },
  { holdPoints: 1, fallMs: 15, scale: 0.28 },
] as const;
/** After this long a peak has fallen out of sight, so columns need no earlier sound. */
const LEAD_IN_MS = 240;
/** Silence is a thin line, so that it can be told from no track at all. */
const MIN_HALF_HEIGHT_DP = 0.5;

/** Columns of equal time, numbered from the start of the track so that they never shift. */
export interface Columns {
  first: number;
  count: number;
  columnMs: number;
}

const pointAt = (column: number, columnMs: number): number =>
  Math.floor((column * columnMs) / MS_PER_POINT);

const leadInColumns = (columnMs: number): number => Math.ceil(LEAD_IN_MS / columnMs);

/** The points that `columnHeights` needs. */
export function pointsForColumns({ first, count, columnMs }: Columns): {
  firstPoint: number;
  pointCount: number;
} {
  const firstPoint = pointAt(first - leadInColumns(columnMs), columnMs);
  return { firstPoint, pointCount: pointAt(first + count, columnMs) + 1 - firstPoint };
}

/** Three heights a column. Each is the peak of its points, so no hit is lost at any zoom. */
export function columnHeights(
  levels: Uint8Array,
  columns: Columns,
  fullLevel: number,
): Float32Array {
  const { first, count, columnMs } = columns;
  const { firstPoint } = pointsForColumns(columns);
  const heights = new Float32Array(count * BAND_COUNT);
  BANDS.forEach(({ holdPoints, fallMs }, band) => {
    const fall = Math.exp(-columnMs / fallMs);
    let height = 0;
    for (let column = -leadInColumns(columnMs); column < count; column++) {
      const start = pointAt(first + column, columnMs) - firstPoint;
      const end = Math.max(start + 1, pointAt(first + column + 1, columnMs) - firstPoint);
      let peak = 0;
      for (let point = Math.max(0, Math.min(start, end - 1 - holdPoints)); point < end; point++) {
        peak = Math.max(peak, levels[point * BAND_COUNT + band] ?? 0);
      }
      height = Math.max(height * fall, Math.min(1, relativeAmplitude(peak, fullLevel)));
      if (column >= 0) heights[column * BAND_COUNT + band] = height;
    }
  });
  return heights;
}

/** Fits three-band columns to another count, keeping their peaks. */
export function resampleColumns(heights: Float32Array, count: number): Float32Array {
  const step = heights.length / BAND_COUNT / count;
  return Float32Array.from({ length: count * BAND_COUNT }, (_, index) => {
    const column = Math.floor(index / BAND_COUNT);
    const from = Math.floor(column * step);
    const to = Math.max(from + 1, Math.floor((column + 1) * step));
    let peak = 0;
    for (let source = from; source < to; source++) {
      peak = Math.max(peak, heights[source * BAND_COUNT + (index % BAND_COUNT)] ?? 0);
    }
    return peak;
  });
}

/** Paths about the line y = 0, whose first column starts at `left`. Bars are to be stroked. */
export function bandPaths(
  heights: Float32Array,
  look: WaveformLook,
  left: number,
  halfHeight: number,
): BandPaths {
  const pathOf = (band: 0 | 1 | 2): string => {
    const scale = halfHeight * BANDS[band].scale;
    let forwards = '';
    let back = '';
    for (let column = 0; column < heights.length / BAND_COUNT; column++) {
      const x = left + (column + 0.5) * COLUMN_DP;
      const exact = Math.max(
        MIN_HALF_HEIGHT_DP,
        (heights[column * BAND_COUNT + band] ?? 0) * scale,
      );
      const y = Math.round(exact * 4) / 4;
      if (look === 'bars') {
        forwards += `M${x} ${-y}V${y}`;
      } else {
        forwards += `${column === 0 ? 'M' : 'L'}${x} ${-y}`;
        back = `L${x} ${y}${back}`;
      }
    }
    return forwards + back;
  };
  return [pathOf(0), pathOf(1), pathOf(2)];
}
