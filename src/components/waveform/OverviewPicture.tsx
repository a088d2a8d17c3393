import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedStyle, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { MovingView } from '@/components/ui/MovingView';
import { clamp } from '@/domain/clamp';
import { bandPaths, COLUMN_DP, resampleColumns } from '@/domain/waveform-shape';
import { playhead } from '@/hooks/usePlayhead';
import { useJumpedFromMs } from '@/stores/app/jump';
import { colors, radii, space } from '@/theme';
import { cueColor, waveformColors } from '@/theme/waveform';

import { Bands } from './Bands';
import type { Marks } from './marks';
import { ALONG_STRIP, toPixel } from './placement';
import { Pointer } from './Pointer';

interface OverviewPictureProps extends Marks {
  overview: Float32Array | null;
  durationMs: number;
  spanMs: SharedValue<number>;
  width: number;
  height: number;
}

/** Room above the bands for the cues' pointers. */
const POINTER_ROOM = 8;
const LINE_WIDTH = 2;

function xAt(positionMs: number, durationMs: number, width: number): number {
  'worklet';
  return toPixel(clamp(positionMs / durationMs, 0, 1) * width);
}

/** Where the last jump began, while it can be undone. */
function JumpMark({ at, height }: { at: (ms: number) => number; height: number }): ReactNode {
  const fromMs = useJumpedFromMs();
  if (fromMs === null) return null;
  return (
    <Svg width="100%" height={height} style={StyleSheet.absoluteFill}>
      <Line
        x1={at(fromMs)}
        x2={at(fromMs)}
        y2={height}
        stroke={colors.text}
        strokeWidth={1.5}
        strokeDasharray={[3, 2]}
      />
    </Svg>
  );
}

/** The whole track, with the playhead and the part that the scrolling view shows. */
export const OverviewPicture = memo(function OverviewPicture({
  overview,
  durationMs,
  spanMs,
  cues,
  loop,
  width,
  height,
}: OverviewPictureProps): ReactElement {
  const bandsHeight = height - POINTER_ROOM;
  const paths = useMemo(() => {
    const heights = resampleColumns(overview ?? new Float32Array(), Math.floor(width / COLUMN_DP));
    return bandPaths(heights, 'bars', 0, bandsHeight / 2 - 1);
  }, [overview, width, bandsHeight]);

  // In whole pixels these change a few times a second at most, and the styles rest in between.
  const x = useDerivedValue(() => xAt(playhead.positionMs.get(), durationMs, width));
  const slipX = useDerivedValue(() => {
    const slipMs = playhead.slipMs.get();
    return slipMs === null ? null : xAt(slipMs, durationMs, width);
  });
  const windowDp = useDerivedValue(() => toPixel((spanMs.get() / durationMs) * width));
  const follow = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
  const zoom = useAnimatedStyle(() => ({ transform: [{ scaleX: windowDp.get() / width }] }));
  const slip = useAnimatedStyle(() => ({
    opacity: slipX.get() === null ? 0 : 1,
    transform: [{ translateX: slipX.get() ?? 0 }],
  }));

  const at = (positionMs: number): number => xAt(positionMs, durationMs, width);
  return (
    <View style={{ width, height }}>
      <View testID="overview-bands" style={styles.bands}>
        <Svg
          width={width}
          height={bandsHeight}
          viewBox={`0 ${-bandsHeight / 2} ${width} ${bandsHeight}`}
        >
          <Bands paths={paths} look="bars" />
        </Svg>
        <MovingView style={[styles.played, { left: -width, width }, follow]}>
          <MovingView style={[styles.visible, { left: width / 2, width }, zoom]} />
          <View style={[styles.line, { left: width - LINE_WIDTH / 2 }]} />
        </MovingView>
        {loop && (
          <View
            style={[
              styles.loop,
              { left: at(loop.startMs), width: at(loop.endMs) - at(loop.startMs) },
            ]}
          />
        )}
        <JumpMark at={at} height={bandsHeight} />
        <MovingView style={[styles.line, styles.slip, slip]} />
      </View>
      {cues.map(({ slot, positionMs }) => (
        <Pointer key={slot} color={cueColor(slot)} width={space.sm} x={at(positionMs)} top={1} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  bands: { ...StyleSheet.absoluteFill, top: POINTER_ROOM, overflow: 'hidden' },
  /** Dims what has been played. Its right edge carries the playhead and the visible window. */
  played: { ...ALONG_STRIP, backgroundColor: waveformColors.playedOverview },
  visible: { ...ALONG_STRIP, backgroundColor: waveformColors.window },
  loop: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: LINE_WIDTH,
    borderWidth: 1,
    borderColor: waveformColors.loop,
    backgroundColor: waveformColors.loopRegion,
  },
  line: {
    ...ALONG_STRIP,
    left: -LINE_WIDTH / 2,
    width: LINE_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
  slip: { backgroundColor: waveformColors.slip },
});
