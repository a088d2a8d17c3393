import {
  drawRow,
  planRow,
  type Tile,
  type TileRow,
  type TileSource,
  type Viewport,
} from '@/domain/waveform-tiles';
import { createPaced } from '@/lib/paced';

export interface DrawnRow {
  row: TileRow;
  /** The row's tiles, and those of the row before, which may still be on screen. */
  tiles: Tile[];
}

interface TileFeed {
  setSource: (source: TileSource, width: number, settledSpanMs: number) => void;
  setView: (view: Viewport) => void;
}

/** A drag along the overview lands somewhere new on every frame. This bounds the redrawing. */
const REST_MS = 70;

const samePlace = (a: Tile, b: Tile): boolean => a.layer === b.layer && a.index === b.index;

/** Draws a new row of tiles whenever the view or its source has moved on from the last. */
export function createTileFeed(onDrawn: (drawn: DrawnRow) => void): TileFeed {
  let target: { source: TileSource; width: number; msPerDp: number } | null = null;
  let view: Viewport | null = null;
  let last: DrawnRow | null = null;

  async function draw(): Promise<void> {
    if (!target || !view) return;
    const { row, complete } = planRow(view, target.source.look, target.width, last?.row ?? null);
    const before = last?.tiles ?? [];
    const tiles = await drawRow(target.source, row, before);
    const changed =
      row.first !== last?.row.first ||
      row.last !== last.row.last ||
      tiles.some((tile) => !before.includes(tile));
    if (!changed) return;

    const leaving = before.filter((old) => !tiles.some((tile) => samePlace(tile, old)));
    last = { row, tiles };
    onDrawn({ row, tiles: [...leaving, ...tiles] });
    if (!complete) redraw();
  }
  const redraw = createPaced(draw, REST_MS);

  return {
    setSource: (source, width, settledSpanMs) => {
      const msPerDp = settledSpanMs / width;
      // A new mode brings its zoom and its look together, ahead of word from the UI thread.
      if (view && msPerDp !== target?.msPerDp) view = { ...view, msPerDp };
      target = { source, width, msPerDp };
      redraw();
    },
    setView: (next) => {
      view = next;
      redraw();
    },
  };
}
