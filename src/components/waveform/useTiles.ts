import { useEffect, useState } from 'react';
import {
  startMapper,
  stopMapper,
  useAnimatedReaction,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  drawnSpanMs,
  tileAt,
  viewportToShow,
  type TileRow,
  type TileSource,
  type Viewport,
} from '@/domain/waveform-tiles';
import { playhead } from '@/hooks/usePlayhead';

import { createTileFeed, type TileFeed } from './tile-feed';

export interface Tiles extends Pick<TileFeed, 'sheets'> {
  /** A sheet sets this once its tiles are in place. */
  shownRow: SharedValue<TileRow | null>;
  /** What is on screen. Markers follow this, not the playhead, to stay on their sound. */
  viewport: DerivedValue<Viewport>;
}

/** Keeps tiles drawn around the playhead. */
export function useTiles(
  source: TileSource,
  spanMs: SharedValue<number>,
  settledMs: number,
  width: number,
): Tiles {
  const [feed] = useState(createTileFeed);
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

  const shownRow = useSharedValue<TileRow | null>(null);

  // A derived value cannot read its own last value, so this is the mapper that one is made of.
  const viewport = useSharedValue<Viewport>({ centreMs: 0, msPerDp: settledMs / width });
  useEffect(() => {
    const follow = (): void => {
      'worklet';
      const wanted = { centreMs: playhead.positionMs.get(), msPerDp: spanMs.get() / width };
      viewport.set(viewportToShow(wanted, viewport.get(), shownRow.get(), width));
    };
    const mapper = startMapper(
      follow,
      [playhead.positionMs, spanMs, shownRow],
      [viewport as SharedValue<unknown>],
    );
    return () => stopMapper(mapper);
  }, [viewport, spanMs, shownRow, width]);

  return { sheets: feed.sheets, shownRow, viewport };
}
