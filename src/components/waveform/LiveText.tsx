import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';

import type { LiveTextProps } from './live-text';

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

/** Text that changes with no React render. Only an input's text can be set from the UI thread. */
export function LiveText({ text, style, testID }: LiveTextProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));
  return (
    <AnimatedInput
      aria-hidden
      editable={false}
      allowFontScaling={false}
      underlineColorAndroid="transparent"
      animatedProps={animatedProps}
      style={[styles.input, style]}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, pointerEvents: 'none' },
});
