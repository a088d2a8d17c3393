import { useEffect, useRef, type ReactElement } from 'react';
import { Text } from 'react-native';
import { startMapper, stopMapper } from 'react-native-reanimated';

import { createPaced } from '@/lib/paced';

import type { LiveTextProps } from './live-text';

/** Each change costs a layout and a paint, and nobody reads digits that change faster. */
const REST_MS = 60;

/** Text that changes with no React render. */
export function LiveText({ text, style, testID }: LiveTextProps): ReactElement {
  const element = useRef<Text & HTMLElement>(null);
  useEffect(() => {
    const write = createPaced(() => element.current?.replaceChildren(text.get()), REST_MS);
    write();
    const mapper = startMapper(write, [text]);
    return () => stopMapper(mapper);
  }, [text]);
  return <Text ref={element} numberOfLines={1} style={style} testID={testID} />;
}
