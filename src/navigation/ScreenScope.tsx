import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

interface ScreenScopeProps {
  children: ReactNode;
}

/** A browser keeps covered screens in the page, where the Tab key would still reach them. */
export function ScreenScope({ children }: ScreenScopeProps): ReactElement {
  const covered = !useIsFocused();
  return (
    <View {...(Platform.OS === 'web' && { inert: covered })} style={styles.scope}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scope: { flex: 1 },
});
