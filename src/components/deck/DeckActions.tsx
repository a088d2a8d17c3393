import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MixButtons } from '@/components/mixing/MixButtons';
import { IconButton } from '@/components/ui/IconButton';
import { sizes, space } from '@/theme';

export function DeckActions(): ReactElement {
  return (
    <View style={styles.row}>
      <MixButtons />
      <IconButton
        icon="chatbox-ellipses-outline"
        label="Lyrics"
        size={sizes.touch}
        onPress={() => router.push('/lyrics')}
      />
      <IconButton
        icon="list"
        label="Queue"
        size={sizes.touch}
        onPress={() => router.push('/queue')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: sizes.touch, flexDirection: 'row', gap: space.sm },
});
