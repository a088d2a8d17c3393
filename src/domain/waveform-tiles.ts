/**
 * The scrolling waveform is a row of tiles, each drawn once and then only moved. A few around
 * the playhead exist at a time, however long the track is. The row lies on one of two sheets: after
 * a jump or a zoom it is drawn on the hidden one, and the two change places within a frame.
 */
import { beatsBetween, type BeatGrid } from './beat-grid';
import { clamp } from './clamp';
import type { TrackWaveform } from './waveform-detail';
import {
  bandPaths,
  COLUMN_DP,
  columnHeights,
  pointsForColumns,
  type BandPaths,
  type Columns,
  type WaveformLook,
} from './waveform-shape';

/** A whole number of pixels at every screen density, so that tiles meet with no seam. */
export const TILE_DP = 256;
const TILE_COLUMNS = TILE_DP / COLUMN_DP;
/** Kept ready on each side of the view: enough for the fastest glide between two redraws. */
const SPARE_TILES = 2;
const BEATS_PER_BAR = 4;
const MIN_BEAT_GAP_DP = 10;
/** Beyond this, stretched tiles look wrong, and the picture waits for new ones. */
const MAX_STRETCH = 2.5;
/** Further from its sheet's origin than this many tiles, a 32-bit float would misplace a row. */
const SHEET_REACH = 256;

/** What tiles are drawn from. */
export interface TileSource {
  trackId: string;
  waveform: TrackWaveform | null;
  grid: BeatGrid | null;
  durationMs: number;
  look: WaveformLook;
  halfHeight: number;
}

export interface Tile {
  index: number;
  look: WaveformLook;
  /** Differs when the tile would be drawn differently. */
  edition: string;
  bands: BandPaths;
  beatsX: number[];
  barsX: number[];
}

/** What is in view: a time under the playhead, and a zoom. */
export interface Viewport {
  centreMs: number;
  msPerDp: number;
}

/** A row of tiles, and the viewport that it was drawn for. */
export interface TileRow extends Viewport {
  look: WaveformLook;
  /** Which sheet it lies on, 0 or 1, and the index of the tile at that sheet's left edge. */
  side: number;
  origin: number;
  first: number;
  last: number;
}

export function tileAt(positionMs: number, msPerDp: number): number {
  'worklet';
  return Math.floor(positionMs / (msPerDp * TILE_DP));
}

/** During a pinch, tiles are stretched, and redrawn only each time the zoom halves or doubles. */
export function drawnSpanMs(liveSpanMs: number, settledSpanMs: number): number {
  'worklet';
  return settledSpanMs * 2 ** Math.round(Math.log2(liveSpanMs / settledSpanMs));
}

function rowFills(row: TileRow, view: Viewport, width: number): boolean {
  'worklet';
  const stretch = row.msPerDp / view.msPerDp;
  const halfMs = (width / 2) * view.msPerDp;
  return (
    Math.max(stretch, 1 / stretch) <= MAX_STRETCH &&
    tileAt(view.centreMs - halfMs, row.msPerDp) >= row.first &&
    tileAt(view.centreMs + halfMs, row.msPerDp) <= row.last
  );
}

/** After a jump the old picture stays for the moment that new tiles take, so it is never blank. */
export function viewportToShow(
  wanted: Viewport,
  shown: Viewport,
  row: TileRow | null,
  width: number,
): Viewport {
  'worklet';
  if (!row || rowFills(row, wanted, width)) {
    return wanted.centreMs === shown.centreMs && wanted.msPerDp === shown.msPerDp ? shown : wanted;
  }
  return rowFills(row, shown, width) ? shown : row;
}

function canExtend(row: TileRow, view: Viewport, look: WaveformLook): boolean {
  const centre = tileAt(view.centreMs, view.msPerDp);
  const isNear = centre >= row.first && centre <= row.last;
  const isAlike = row.look === look && row.msPerDp === view.msPerDp;
  return isNear && isAlike && Math.abs(centre - row.origin) <= SHEET_REACH;
}

/**
 * The row to draw next. After a jump or a zoom it holds only what is in view, to be quick. Each
 * later row adds a spare tile on each side, until it is `complete`.
 */
export function planRow(
  view: Viewport,
  look: WaveformLook,
  width: number,
  previous: TileRow | null,
): { row: TileRow; complete: boolean } {
  const centre = tileAt(view.centreMs, view.msPerDp);
  // A pinch squeezes tiles by up to √2 before they are redrawn.
  const inView = Math.ceil((Math.SQRT2 * width) / 2 / TILE_DP);
  if (!previous || !canExtend(previous, view, look)) {
    const sheet = { side: previous?.side === 0 ? 1 : 0, origin: centre };
    const row = { ...view, ...sheet, look, first: centre - inView, last: centre + inView };
    return { row, complete: false };
  }
  const fullReach = inView + SPARE_TILES;
  const reach = Math.min(fullReach, Math.floor((previous.last - previous.first) / 2) + 1);
  // Scratching to and fro across a tile's edge must not drop and redraw the outermost tile.
  const first = previous.first === centre - reach - 1 ? previous.first : centre - reach;
  const last = previous.last === centre + reach + 1 ? previous.last : centre + reach;
  return { row: { ...previous, ...view, first, last }, complete: reach === fullReach };
}

/** A tile's columns and one more on each side, so that outlines join, cut to the track. */
function tileColumns(index: number, msPerDp: number, durationMs: number): Columns {
  const columnMs = msPerDp * COLUMN_DP;
  const first = Math.max(0, index * TILE_COLUMNS - 1);
  const end = Math.min(Math.ceil(durationMs / columnMs), (index + 1) * TILE_COLUMNS + 1);
  return { first, count: Math.max(0, end - first), columnMs };
}

function editionOf({ waveform, grid, ...source }: TileSource, columns: Columns): string {
  const { firstPoint, pointCount } = pointsForColumns(columns);
  const ready = clamp((waveform?.readyPoints ?? 0) - firstPoint, 0, pointCount);
  const parts = [ready, waveform?.fullLevel, grid?.firstBeatMs, grid?.beatMs];
  return [...parts, ...Object.values(source), columns.columnMs].join();
}

async function drawTile(source: TileSource, msPerDp: number, index: number): Promise<Tile> {
  const { waveform, grid, durationMs, look, halfHeight } = source;
  const columns = tileColumns(index, msPerDp, durationMs);
  const { firstPoint, pointCount } = pointsForColumns(columns);
  // Peaks that are missing or unreadable are drawn as a line, and seeking goes on without them.
  const levels =
    (await waveform?.read(firstPoint, pointCount).catch(() => null)) ?? new Uint8Array();
  const heights = columnHeights(levels, columns, waveform?.fullLevel ?? 1);

  const startMs = index * TILE_DP * msPerDp;
  const lines = (every: number): number[] => {
    if (!grid || (grid.beatMs * every) / msPerDp < MIN_BEAT_GAP_DP) return [];
    const fromMs = columns.first * columns.columnMs;
    const beats = beatsBetween(grid, fromMs, fromMs + columns.count * columns.columnMs, every);
    return beats.map((beatMs) => (beatMs - startMs) / msPerDp);
  };
  return {
    index,
    look,
    edition: editionOf(source, columns),
    bands: bandPaths(heights, look, columns.first * COLUMN_DP - index * TILE_DP, halfHeight),
    beatsX: lines(1),
    barsX: lines(BEATS_PER_BAR),
  };
}

/** The row's tiles that show any of the track. Those in `drawn` that still hold are reused. */
export async function drawRow(source: TileSource, row: TileRow, drawn: Tile[]): Promise<Tile[]> {
  const tiles: Promise<Tile>[] = [];
  const last = Math.min(row.last, tileAt(source.durationMs, row.msPerDp));
  for (let index = Math.max(0, row.first); index <= last; index++) {
    const edition = editionOf(source, tileColumns(index, row.msPerDp, source.durationMs));
    const kept = drawn.find((tile) => tile.index === index && tile.edition === edition);
    tiles.push(kept ? Promise.resolve(kept) : drawTile(source, row.msPerDp, index));
  }
  return Promise.all(tiles);
}
