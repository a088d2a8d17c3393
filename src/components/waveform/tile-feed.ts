import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  drawRow,
  planRow,
  type Tile,
  type TileRow,
  type TileSource,
  type Viewport,
} from '@/domain/waveform-tiles';
import { nextTask } from '@/lib/next-task';
import { createPaced } from '@/lib/paced';

interface Sheet {
  row: TileRow;
  /** The row's tiles, and any of the row before, which may still be on screen. */
  tiles: Tile[];
}

export interface TileFeed {
  /** What was last drawn on each side. */
  sheets: StoreApi<Record<number, Sheet>>;
  setSource: (source: TileSource, width: number, settledSpanMs: number) => void;
  setView: (view: Viewport) => void;
}

/** A drag along the overview lands somewhere new on every frame. This bounds the redrawing. */
const REST_MS = 70;
/** Spare tiles wait this long, since one jump or zoom is often followed by another. */
const SPARES_AFTER_MS = 600;

/** Draws a new row of tiles whenever the view or its source has moved on from the last. */
export function createTileFeed(): TileFeed {
  const sheets = createStore<Record<number, Sheet>>(() => ({}));
  let target: { source: TileSource; width: number; msPerDp: number } | null = null;
  let view: Viewport | null = null;
  let last: Sheet | null = null;
  let sparesTimer: ReturnType<typeof setTimeout> | undefined;

  async function draw(): Promise<void> {
    // The call may come from within a frame, which must not wait for the drawing.
    await nextTask();
    if (!target || !view) return;
    const { row, complete } = planRow(view, target.source.look, target.width, last?.row ?? null);
    const before = last?.tiles ?? [];
    const tiles = await drawRow(target.source, row, before);
    const onSameSheet = row.side === last?.row.side;
    const sameReach = row.first === last?.row.first && row.last === last.row.last;
    if (onSameSheet && sameReach && tiles.every((tile) => before.includes(tile))) return;

    const leaving = before.filter(
      (old) => onSameSheet && !tiles.some(({ index }) => index === old.index),
    );
    const inOrder = [...leaving, ...tiles].sort((one, other) => one.index - other.index);
    last = { row, tiles };
    sheets.setState({ [row.side]: { row, tiles: inOrder } });
    clearTimeout(sparesTimer);
    if (!complete) sparesTimer = setTimeout(redraw, onSameSheet ? 0 : SPARES_AFTER_MS);
  }
  const redraw = createPaced(draw, REST_MS);

  return {
    sheets,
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
