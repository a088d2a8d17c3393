import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { playerStore, usePlayer } from '@/stores/app/player';
import { space } from '@/theme';

const { mixNow, toggleAutoMix } = playerStore.getState();

/** The Deck's two mixing buttons. They share the width that their row has left. */
export function MixButtons(): ReactElement {
  const canMix = usePlayer((player) => player.canMix);
  const autoMix = usePlayer((player) => player.autoMix);
  return (
    <View style={styles.row}>
      <Button
        compact
        label="Mix Now"
        icon="flash"
        look="primary"
        disabled={!canMix}
        onPress={mixNow}
        style={styles.button}
      />
      <Button
        compact
        label="Auto Mix"
        icon="infinite"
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
