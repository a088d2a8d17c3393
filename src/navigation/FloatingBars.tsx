import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, space, tint } from '@/theme';

interface FloatingBarsProps {
  children: ReactNode;
}

/** Holds the capsule and the tab bar over the foot of a screen, whose content fades out behind. */
export function FloatingBars({ children }: FloatingBarsProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bars, { paddingBottom: Math.max(bottom, space.sm) }]}>
      <LinearGradient
        colors={[tint(colors.page, 0), colors.page]}
        locations={[0, 0.4]}
        style={styles.fade}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: space.sm,
    paddingHorizontal: sizes.gutter,
  },
  fade: { ...StyleSheet.absoluteFill, top: -space.xl, pointerEvents: 'none' },
});
