import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

interface TopLayerProps {
  /** Whether a screen reader is kept from what lies beneath. */
  modal: boolean;
  children: ReactNode;
}

/** Draws over every screen. iOS presents sheets above the root view, so there it needs the window. */
export function TopLayer({ modal, children }: TopLayerProps): ReactElement {
  if (Platform.OS !== 'ios') return <View style={styles.layer}>{children}</View>;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={modal}>
      <GestureHandlerRootView style={styles.layer}>{children}</GestureHandlerRootView>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
