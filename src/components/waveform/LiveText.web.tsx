import { useRef, type ReactElement } from 'react';
import { Text } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';

import type { LiveTextProps } from './live-text';

/** Text that changes with no React render. */
export function LiveText({ text, style, testID }: LiveTextProps): ReactElement {
  const element = useRef<Text & HTMLElement>(null);
  const write = (value: string): void => {
    if (element.current) element.current.textContent = value;
  };
  useAnimatedReaction(() => text.get(), write, [text]);
  return <Text ref={element} numberOfLines={1} style={style} testID={testID} />;
}
