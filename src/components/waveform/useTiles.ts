import { useEffect, useState } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import {
  drawnSpanMs,
  tileAt,
  viewportToShow,
  type Tile,
  type TileRow,
  type TileSource,
  type Viewport,
} from '@/domain/waveform-tiles';
import { playhead } from '@/hooks/usePlayhead';

import { createTileFeed, type DrawnRow } from './tile-feed';
import type { Zoom } from './useZoom';

interface Tiles {
  tiles: Tile[];
  shownRow: DerivedValue<TileRow | null>;
  /** What is on screen. Markers follow this, not the playhead, to stay on their sound. */
  viewport: DerivedValue<Viewport>;
}

/** Keeps tiles drawn around the playhead. React renders only when the row of tiles changes. */
export function useTiles(source: TileSource, { spanMs, settledMs }: Zoom, width: number): Tiles {
  const [drawn, setDrawn] = useState<DrawnRow | null>(null);
  const [feed] = useState(() => createTileFeed(setDrawn));
  useEffect(() => feed.setSource(source, width, settledMs), [feed, source, width, settledMs]);

  const { setView } = feed;
  useAnimatedReaction(
    (): Viewport => ({
      centreMs: playhead.positionMs.get(),
      msPerDp: drawnSpanMs(spanMs.get(), settledMs) / width,
    }),
    (view, last) => {
      const sameTile =
        last?.msPerDp === view.msPerDp &&
        tileAt(last.centreMs, last.msPerDp) === tileAt(view.centreMs, view.msPerDp);
      if (!sameTile) scheduleOnRN(setView, view);
    },
  );

  // New tiles mount out of sight, and the UI thread changes over to them within one frame.
  const shownRow = useSharedValue<TileRow | null>(null);
  const row = drawn?.row ?? null;
  useEffect(() => scheduleOnUI(() => shownRow.set(row)), [row, shownRow]);

  // Its field is written in place, so that remembering a viewport does not count as a change.
  const memory = useSharedValue<{ shown: Viewport | null }>({ shown: null });
  const viewport = useDerivedValue(() => {
    const wanted = { centreMs: playhead.positionMs.get(), msPerDp: spanMs.get() / width };
    const shown = viewportToShow(wanted, memory.get().shown ?? wanted, shownRow.get(), width);
    memory.get().shown = shown;
    return shown;
  });

  return { tiles: drawn?.tiles ?? [], shownRow, viewport };
}
