import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { TrackRow } from '@/components/track/TrackRow';
import { IconButton } from '@/components/ui/IconButton';
import type { Track } from '@/domain/models';
import { usePlayer } from '@/stores/app/player';
import { sizes } from '@/theme';

interface LibraryRowProps {
  track: Track;
  onPlay: (track: Track) => void;
}

export const LibraryRow = memo(function LibraryRow({
  track,
  onPlay,
}: LibraryRowProps): ReactElement {
  const current = usePlayer((state) => state.track?.id === track.id);
  const showActions = (): void => {
    Keyboard.dismiss();
    router.navigate(`/track/${track.id}/actions`);
  };
  return (
    <View style={styles.slot}>
      <TrackRow
        testID="track-row"
        track={track}
        current={current}
        figures
        onPress={() => onPlay(track)}
        onLongPress={showActions}
        trailing={
          <IconButton
            icon="ellipsis-vertical"
            look="bare"
            size={36}
            label={`More for ${track.title}`}
            onPress={showActions}
          />
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  slot: { height: sizes.trackRowPitch, paddingHorizontal: sizes.gutter },
});
