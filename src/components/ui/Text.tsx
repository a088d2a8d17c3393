import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: string;
  ref?: Ref<NativeText>;
}

/** Text follows the system's size up to here, which rows and the Deck's bands can still hold. */
export const MAX_FONT_SCALE = 1.35;

const variants = StyleSheet.create(typography);

export function Text({
  variant = 'body',
  color = colors.text,
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variants[variant], { color }, style]}
      {...rest}
    />
  );
}
