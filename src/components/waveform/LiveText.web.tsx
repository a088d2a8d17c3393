import { useEffect, useRef, type ReactElement } from 'react';
import { Text } from 'react-native';
import { startMapper, stopMapper } from 'react-native-reanimated';

import { createPaced } from '@/lib/paced';

import type { LiveTextProps } from './live-text';

/** Each change costs a layout and a paint, and nobody reads digits that change faster. */
const REST_MS = 80;

const unwritten = new Map<CharacterData, string>();

/** All texts change in the same frame, and share its layout and paint. */
const writeAll = createPaced(async () => {
  await Promise.resolve();
  unwritten.forEach((text, node) => (node.data = text));
  unwritten.clear();
}, REST_MS);

/** Text that changes with no React render. */
export function LiveText({ text, style, testID }: LiveTextProps): ReactElement {
  const element = useRef<Text & HTMLElement>(null);
  useEffect(() => {
    const node = document.createTextNode(text.get());
    element.current?.replaceChildren(node);
    // Its size is fixed, so nothing around it need be laid out again.
    element.current?.style.setProperty('contain', 'strict');
    const mapper = startMapper(() => {
      unwritten.set(node, text.get());
      writeAll();
    }, [text]);
    return () => stopMapper(mapper);
  }, [text]);
  return <Text ref={element} numberOfLines={1} style={style} testID={testID} />;
}
