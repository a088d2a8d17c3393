import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/theme';
import { trackColors } from '@/theme/track-colors';

interface WashProps {
  trackId: string | null;
  /** During a transition, the track that is fading out. */
  outgoingTrackId?: string | null | undefined;
  /** The crossfade position: 1 shows the current track and 0, or null, the outgoing one. */
  mix?: Pick<SharedValue<number | null>, 'get'>;
}

/** Centres and radii are shares of the screen. Stronger pools would cost muted text its contrast. */
const POOLS = [
  { color: 'lead', cx: 0.08, cy: 0.02, rx: 1.05, ry: 0.46, opacity: 0.36 },
  { color: 'third', cx: 1.05, cy: 0.22, rx: 0.7, ry: 0.28, opacity: 0.17 },
  { color: 'second', cx: 0, cy: 0.58, rx: 0.8, ry: 0.3, opacity: 0.06 },
] as const;

const Pools = memo(function Pools({ trackId }: Pick<WashProps, 'trackId'>): ReactElement {
  const id = useId();
  const palette = trackColors(trackId);
  return (
    <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
      <Defs>
        {POOLS.map(({ color, cx, cy, rx, ry, opacity }) => (
          <RadialGradient
            key={color}
            id={id + color}
            cx={0}
            cy={0}
            r={1}
            gradientUnits="userSpaceOnUse"
            gradientTransform={`translate(${cx} ${cy}) scale(${rx} ${ry})`}
          >
            <Stop offset={0} stopColor={palette[color]} stopOpacity={opacity} />
            <Stop offset={0.5} stopColor={palette[color]} stopOpacity={opacity * 0.42} />
            <Stop offset={1} stopColor={palette[color]} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {POOLS.map(({ color }) => (
        <Rect key={color} width={1} height={1} fill={`url(#${id}${color})`} />
      ))}
    </Svg>
  );
});

/** The opaque page behind a screen, tinted in a track's colours. */
export function Wash({ trackId, outgoingTrackId, mix }: WashProps): ReactElement {
  const dissolve = useAnimatedStyle(() => ({ opacity: 1 - (mix?.get() ?? 0) }));
  return (
    <View aria-hidden style={styles.layer}>
      <Pools trackId={trackId} />
      {outgoingTrackId ? (
        <Animated.View style={[styles.layer, dissolve]}>
          <Pools trackId={outgoingTrackId} />
        </Animated.View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, backgroundColor: colors.page, pointerEvents: 'none' },
});
