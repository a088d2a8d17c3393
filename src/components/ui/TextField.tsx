import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, space } from '@/theme';

import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';

interface TextFieldProps extends Omit<InputBoxProps, 'invalid' | 'style'> {
  error?: string | undefined;
  /** Shown under the field while there is no error. */
  hint?: string | undefined;
  style?: StyleProp<ViewStyle>;
}

/** A browser brings only a newly focused input into view, which can leave its error hidden. */
function reveal(message: unknown): void {
  if (Platform.OS !== 'web' || !(message instanceof HTMLElement)) return;
  if (message.parentElement?.contains(document.activeElement))
    message.scrollIntoView({ block: 'nearest' });
}

export function TextField({ error, hint, style, ...input }: TextFieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="label" color={colors.textSoft}>
        {input.label}
      </Text>
      <InputBox invalid={Boolean(error)} {...input} />
      {error ? (
        <Text
          key="error"
          ref={reveal}
          role="alert"
          aria-live="polite"
          variant="caption"
          color={colors.dangerText}
        >
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" color={colors.textMuted}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs + space.xxs },
});
