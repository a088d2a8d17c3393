import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { TrackList } from '@/domain/playlist';
import { playerStore } from '@/stores/app/player';
import { sizes, space } from '@/theme';

interface ListPlayButtonsProps {
  list: TrackList;
}

const { playList } = playerStore.getState();

export function ListPlayButtons({ list: { kind, entries } }: ListPlayButtonsProps): ReactElement {
  const play = {
    label: 'Play',
    icon: 'play',
    onPress: () => playList(entries, 'in order'),
  } as const;
  const shuffle = {
    label: 'Shuffle',
    icon: 'shuffle',
    onPress: () => playList(entries, 'shuffled'),
  } as const;

  return (
    <View style={styles.row}>
      {kind === 'mixlist' ? (
        <>
          <Button
            label="Start Auto Mix"
            icon="infinite"
            look="primary"
            onPress={() => playList(entries, 'auto mix')}
            style={styles.wide}
          />
          <IconButton {...play} size={sizes.touch} />
          <IconButton {...shuffle} size={sizes.touch} />
        </>
      ) : (
        <>
          <Button {...play} look="primary" style={styles.wide} />
          <Button {...shuffle} style={styles.wide} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    marginBottom: space.md,
    paddingHorizontal: sizes.gutter,
  },
  wide: { flex: 1 },
});
