import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { MovingView } from '@/components/ui/MovingView';
import type { Point } from '@/domain/touch';
import { colors, radii, tint } from '@/theme';

interface FingerRingProps {
  /** Null hides the ring. */
  point: Pick<SharedValue<Point | null>, 'get'>;
}

/** Wider than a fingertip, so that it shows round one. */
const SIZE = 64;

/** Shows that a surface has taken hold of a finger. */
export function FingerRing({ point }: FingerRingProps): ReactElement {
  const placement = useAnimatedStyle(() => {
    const at = point.get();
    return {
      opacity: at ? 1 : 0,
      transform: [{ translateX: at?.x ?? 0 }, { translateY: at?.y ?? 0 }],
    };
  });
  return <MovingView style={[styles.ring, placement]} />;
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    left: -SIZE / 2,
    top: -SIZE / 2,
    width: SIZE,
    height: SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: tint(colors.white, 0.16),
    boxShadow: `0 0 0 8px ${colors.activeTint}`,
    pointerEvents: 'none',
  },
});
