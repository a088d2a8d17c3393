import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { playerStore, usePlayer } from '@/stores/app/player';
import { space } from '@/theme';

/** On a narrower screen, or with larger text, the icons would cut the words short. */
const WIDTH_FOR_ICONS = 360;

const { mixNow, toggleAutoMix } = playerStore.getState();

/** The Deck's two mixing buttons. They share the width that their row has left. */
export function MixButtons(): ReactElement {
  const canMix = usePlayer((player) => player.canMix);
  const autoMix = usePlayer((player) => player.autoMix);
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= WIDTH_FOR_ICONS;
  return (
    <View style={styles.row}>
      <Button
        compact
        label="Mix Now"
        icon={hasIcons ? 'flash' : undefined}
        look="primary"
        disabled={!canMix}
        onPress={mixNow}
        style={styles.button}
      />
      <Button
        compact
        label="Auto Mix"
        icon={hasIcons ? 'infinite' : undefined}
        active={autoMix}
        onPress={toggleAutoMix}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
