import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { MovingView } from '@/components/ui/MovingView';
import { TILE_DP } from '@/domain/waveform-tiles';
import { runOnUiThread } from '@/lib/ui-thread';

import { ALONG_STRIP, xInView } from './placement';
import type { Tiles } from './useTiles';
import { WaveformTile, type TileBox } from './WaveformTile';

interface TileSheetProps extends TileBox, Tiles {
  /** Which of the two sheets this is. */
  side: number;
  viewWidth: number;
}

/** All that React renders when a row is drawn. */
function SheetTiles({ side, sheets, shownRow, height, headroom }: TileSheetProps): ReactElement[] {
  const sheet = useStore(sheets, (bySide) => bySide[side]);
  const row = sheet?.row;
  useEffect(() => {
    if (!row) return;
    runOnUiThread(() => {
      'worklet';
      shownRow.set(row);
    });
  }, [row, shownRow]);

  if (!sheet) return [];
  return sheet.tiles.map((tile) => {
    // Keyed by place, a tile's views are used again after a jump or a zoom.
    const left = (tile.index - sheet.row.origin) * TILE_DP;
    return <WaveformTile key={left} tile={tile} left={left} height={height} headroom={headroom} />;
  });
}

/** Tiles side by side, moved and stretched as one while the shown row lies on this sheet. */
export const TileSheet = memo(function TileSheet(props: TileSheetProps): ReactElement {
  const { side, shownRow, viewport, viewWidth } = props;
  const placement = useAnimatedStyle(() => {
    const row = shownRow.get();
    if (row?.side !== side) return { opacity: 0 };
    const view = viewport.get();
    const x = xInView(row.origin * TILE_DP * row.msPerDp, view, viewWidth);
    return { opacity: 1, transform: [{ translateX: x }, { scaleX: row.msPerDp / view.msPerDp }] };
  });
  return (
    <MovingView style={[styles.sheet, placement]}>
      <SheetTiles {...props} />
    </MovingView>
  );
});

const styles = StyleSheet.create({
  sheet: { ...ALONG_STRIP, width: TILE_DP, transformOrigin: 'left' },
});
