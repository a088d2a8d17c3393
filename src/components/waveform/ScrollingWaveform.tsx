import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { BeatGrid } from '@/domain/beat-grid';
import type { TrackWaveform } from '@/domain/waveform-detail';
import type { TileSource } from '@/domain/waveform-tiles';
import { colors, glow, space } from '@/theme';
import { waveformColors } from '@/theme/waveform';

import { FLAG_HEIGHT } from './Flag';
import type { Marks } from './marks';
import { Pointer } from './Pointer';
import { TileSheet } from './TileSheet';
import { useTiles } from './useTiles';
import { useSettledSpanMs } from './useZoom';
import { ViewMarks } from './ViewMarks';

interface ScrollingWaveformProps extends Marks {
  trackId: string;
  waveform: TrackWaveform | null;
  grid: BeatGrid | null;
  durationMs: number;
  scratching: boolean;
  spanMs: SharedValue<number>;
  width: number;
  height: number;
}

const PLAYHEAD_WIDTH = 2;
/** In a lower view the flags overlap the bands, which need all the height there is. */
const HEADROOM_FROM = 90;

/** The track passing under a fixed playhead. It is only a picture: touches go to a layer above. */
export const ScrollingWaveform = memo(function ScrollingWaveform({
  trackId,
  waveform,
  grid,
  durationMs,
  scratching,
  spanMs,
  width,
  height,
  cues,
  loop,
}: ScrollingWaveformProps): ReactElement {
  const headroom = height >= HEADROOM_FROM ? FLAG_HEIGHT : 0;
  const halfHeight = (height - headroom) / 2 - space.xs;
  const source = useMemo(
    (): TileSource => ({
      trackId,
      waveform,
      grid,
      durationMs,
      look: scratching ? 'filled' : 'bars',
      halfHeight,
    }),
    [trackId, waveform, grid, durationMs, scratching, halfHeight],
  );
  const tiles = useTiles(source, spanMs, useSettledSpanMs(scratching), width);

  return (
    <View aria-hidden style={styles.picture}>
      {[0, 1].map((side) => (
        <TileSheet
          key={side}
          side={side}
          {...tiles}
          viewWidth={width}
          height={height}
          headroom={headroom}
        />
      ))}
      <View style={styles.played} />
      <ViewMarks
        cues={cues}
        loop={loop}
        showsSlip={scratching}
        viewport={tiles.viewport}
        width={width}
      />
      <View style={styles.playhead} />
      <Pointer color={colors.white} width={space.md} x={width / 2} />
    </View>
  );
});

const styles = StyleSheet.create({
  picture: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  played: { ...StyleSheet.absoluteFill, right: '50%', backgroundColor: waveformColors.played },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '50%',
    width: PLAYHEAD_WIDTH,
    marginLeft: -PLAYHEAD_WIDTH / 2,
    backgroundColor: colors.white,
    boxShadow: glow(colors.white, 0.55, 8),
  },
});
