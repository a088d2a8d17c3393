import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, gradients, radii, shadows, space } from '@/theme';

export type ButtonLook = 'primary' | 'tinted' | 'glass' | 'bare' | 'active' | 'danger';

interface ButtonFaceProps {
  look: ButtonLook;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The colour of text and icons on each look. */
export const INK_ON: Record<ButtonLook, string> = {
  primary: colors.white,
  tinted: colors.text,
  glass: colors.text,
  bare: colors.textSoft,
  active: colors.active,
  danger: colors.dangerText,
};

/** The drawn pill or circle of a control, which may be smaller than its touch area. */
export function ButtonFace({ look, style, children }: ButtonFaceProps): ReactElement {
  const face = [styles.face, styles[look], style];
  if (look !== 'primary') return <View style={face}>{children}</View>;
  return (
    <LinearGradient colors={gradients.action} start={[0, 0]} end={[1, 1]} style={face}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + space.xxs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  primary: { borderWidth: 0, boxShadow: shadows.action },
  tinted: { backgroundColor: colors.actionTint, borderColor: colors.actionOutline },
  glass: { backgroundColor: colors.glass, borderColor: colors.hairline },
  bare: { borderColor: 'transparent' },
  active: { backgroundColor: colors.activeTint, borderColor: colors.activeOutline },
  danger: { backgroundColor: colors.dangerTint, borderColor: colors.dangerOutline },
});
