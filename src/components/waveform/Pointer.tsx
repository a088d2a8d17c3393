import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface PointerProps {
  color: string;
  width: number;
  /** Where its tip is, from the left of its parent. */
  x: number;
  top?: number;
}

/** A small triangle that points down. */
export function Pointer({ color, width, x, top = 0 }: PointerProps): ReactElement {
  const shape = {
    top,
    left: x - width / 2,
    borderTopColor: color,
    borderTopWidth: width * 0.7,
    borderLeftWidth: width / 2,
    borderRightWidth: width / 2,
  };
  return <View style={[styles.pointer, shape]} />;
}

const styles = StyleSheet.create({
  pointer: { position: 'absolute', borderColor: 'transparent' },
});
