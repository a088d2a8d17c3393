import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, radii, shadows, sizes, space, typography } from '@/theme';

import { MAX_FONT_SCALE } from './Text';

export interface InputBoxProps extends TextInputProps {
  /** What a screen reader calls it. */
  label: string;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text input in its outlined box, which glows while it has the focus. */
export function InputBox({
  label,
  invalid = false,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: InputBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.actionText}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.actionText, boxShadow: shadows.action },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingLeft: 0,
    paddingRight: space.md,
    color: colors.text,
    // With a line height, iOS sets a single line off centre.
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
  },
  multiline: {
    minHeight: 3 * sizes.touch,
    maxHeight: 5 * sizes.touch,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
});
