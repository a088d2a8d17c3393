import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { colors, sizes } from '@/theme';

interface AppFrameProps {
  children: ReactNode;
}

/** What every screen sits in. A wide browser window shows it as a column of a phone's width. */
export function AppFrame({ children }: AppFrameProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="light" />
      <View role="main" style={[styles.column, Platform.OS === 'web' && styles.phoneWide]}>
        {children}
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.black },
  column: { flex: 1, width: '100%', overflow: 'hidden', backgroundColor: colors.page },
  phoneWide: { maxWidth: sizes.phoneWidth, boxShadow: `0 0 0 1px ${colors.outline}` },
});
