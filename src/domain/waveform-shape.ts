/** Turns levels into SVG paths. Sizes are dp, and heights run from 0 to 1. */
import { BAND_COUNT, MS_PER_POINT } from './waveform-detail';

/** Separate bars, for finding a place; or one filled outline, for seeing a sound's attack. */
export type WaveformLook = 'bars' | 'filled';

/** Lows, mids and highs, to be painted in that order. */
export type BandPaths = [string, string, string];

export const COLUMN_DP = 2;

/**
 * How many earlier points each band's peak is held for. A bass note's own cycle lasts ten
 * points, and would be drawn as a comb. Holding only forwards in time keeps attacks in place.
 */
const HOLD_POINTS = [8, 5, 3];
const LONGEST_HOLD = Math.max(...HOLD_POINTS);
/** The mids and highs are painted over the lows, so they are kept smaller to let those show. */
const BAND_SCALES = [1, 0.72, 0.42];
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

/** The points that `columnHeights` needs. */
export function pointsForColumns({ first, count, columnMs }: Columns): {
  firstPoint: number;
  pointCount: number;
} {
  const firstPoint = pointAt(first, columnMs) - LONGEST_HOLD;
  return { firstPoint, pointCount: pointAt(first + count, columnMs) + 1 - firstPoint };
}

/** Three heights a column. Each is the peak of its points, so no hit is lost at any zoom. */
export function columnHeights(
  levels: Uint8Array,
  columns: Columns,
  heightOfLevel: Float32Array,
): Float32Array {
  const { firstPoint } = pointsForColumns(columns);
  const heights = new Float32Array(columns.count * BAND_COUNT);
  for (let column = 0; column < columns.count; column++) {
    const from = pointAt(columns.first + column, columns.columnMs) - firstPoint;
    const to = Math.max(
      from + 1,
      pointAt(columns.first + column + 1, columns.columnMs) - firstPoint,
    );
    for (let band = 0; band < BAND_COUNT; band++) {
      let peak = 0;
      const heldFrom = Math.min(from, to - 1 - (HOLD_POINTS[band] ?? 0));
      for (let point = heldFrom; point < to; point++) {
        peak = Math.max(peak, levels[point * BAND_COUNT + band] ?? 0);
      }
      heights[column * BAND_COUNT + band] = heightOfLevel[peak] ?? 0;
    }
  }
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
  const pathOf = (band: number): string => {
    const scale = halfHeight * (BAND_SCALES[band] ?? 1);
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
