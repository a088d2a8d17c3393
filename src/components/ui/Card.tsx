import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, space } from '@/theme';

interface CardProps {
  style?: StyleProp<ViewStyle>;
  /** For the inner surface, which has 16 of padding and clips its content. */
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A surface with two nested outlines. Together they take 4 from each side. */
export function Card({ style, contentStyle, children }: CardProps): ReactElement {
  return (
    <View style={[styles.outer, style]}>
      <View style={[styles.inner, contentStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  outer: {
    padding: space.xxs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.glassFaint,
  },
  inner: {
    flexGrow: 1,
    flexShrink: 1,
    padding: space.lg,
    overflow: 'hidden',
    borderRadius: radii.inner,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
});
