import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { colors, radii, space, tint } from '@/theme';

export interface PadProps extends Omit<TouchableProps, 'style'> {
  /** Lights it in this six-digit hex colour. */
  color?: string | null;
  faceStyle?: StyleProp<ViewStyle>;
}

/** A tile that shares a row. The gap is drawn inside its touch area, so six fit a narrow phone. */
export function Pad({ color, faceStyle, children, ...touchable }: PadProps): ReactElement {
  const lit = color ? { backgroundColor: tint(color, 0.18), borderColor: tint(color, 0.6) } : null;
  return (
    <Touchable {...touchable} style={styles.box}>
      <View style={[styles.face, lit, faceStyle]}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, padding: space.xs - 1 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.glassFaint,
  },
});
