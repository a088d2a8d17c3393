import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { TILE_DP, type Tile, type TileRow, type Viewport } from '@/domain/waveform-tiles';
import { waveformColors } from '@/theme/waveform';

import { Bands } from './Bands';
import { MOVING, xInView } from './placement';

interface WaveformTileProps {
  tile: Tile;
  viewport: DerivedValue<Viewport>;
  shownRow: DerivedValue<TileRow | null>;
  viewWidth: number;
  height: number;
  /** Room above the bands for the markers' flags. */
  headroom: number;
}

export const WaveformTile = memo(function WaveformTile({
  tile,
  viewport,
  shownRow,
  viewWidth,
  height,
  headroom,
}: WaveformTileProps): ReactElement {
  // The worklet takes these alone, so that the paths are never copied to the UI thread.
  const { layer, index, msPerDp } = tile;
  const placement = useAnimatedStyle(() => {
    const view = viewport.get();
    const x = xInView(index * TILE_DP * msPerDp, view, viewWidth);
    const stretch = msPerDp / view.msPerDp;
    // Each tile is placed by itself: one offset for hours of track would outgrow a float.
    const inView = shownRow.get()?.layer === layer && x < viewWidth && x + TILE_DP * stretch > 0;
    return {
      transform: [{ translateX: inView ? x : viewWidth }, { scaleX: inView ? stretch : 1 }],
    };
  });

  const top = -(height + headroom) / 2;
  const lines = (xs: number[]): string =>
    xs.map((x) => `M${x.toFixed(2)} ${top + headroom}v${height}`).join('');
  return (
    <Animated.View testID="waveform-tile" style={[styles.tile, { height }, placement]}>
      <Svg width={TILE_DP} height={height} viewBox={`0 ${top} ${TILE_DP} ${height}`}>
        <Path d={lines(tile.beatsX)} stroke={waveformColors.beat} />
        <Path d={lines(tile.barsX)} stroke={waveformColors.bar} />
        <Bands paths={tile.bands} look={tile.look} />
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  tile: { ...MOVING, width: TILE_DP, transformOrigin: 'left' },
});
