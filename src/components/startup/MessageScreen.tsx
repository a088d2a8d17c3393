import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Wash } from '@/components/ui/Wash';

/** A whole screen that says why the app cannot go on, and what to do. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <View style={styles.screen}>
      <Wash trackId={null} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
