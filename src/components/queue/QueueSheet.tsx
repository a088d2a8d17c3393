import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryList } from '@/components/lists/EntryList';
import { TrackRow } from '@/components/track/TrackRow';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { upcomingItems } from '@/domain/queue';
import { countTracks } from '@/lib/words';
import { playerStore, usePlayer } from '@/stores/app/player';
import { colors, sizes, space } from '@/theme';

const HOW_TO_ADD = 'Long-press a track in the Library, then choose Play next or Add to queue.';

const { clearUpcoming, moveItem, playItem, removeItem, togglePlay } = playerStore.getState();

export function QueueSheet(): ReactElement {
  const track = usePlayer((player) => player.track);
  const queue = usePlayer((player) => player.queue);
  const repeatsAll = usePlayer((player) => player.repeat === 'all');
  const upcoming = useMemo(() => upcomingItems(queue), [queue]);

  return (
    <Sheet fill title="Queue">
      {track && (
        <View style={styles.current}>
          <Text role="heading" variant="overline" color={colors.active}>
            Now playing
          </Text>
          <TrackRow current figures track={track} onPress={togglePlay} />
        </View>
      )}
      {upcoming.length === 0 ? (
        <EmptyState
          icon="list-outline"
          title="Queue is empty"
          hint={
            track && repeatsAll ? `Repeat is on, so play starts over. ${HOW_TO_ADD}` : HOW_TO_ADD
          }
        />
      ) : (
        <>
          <View style={styles.upcoming}>
            <Text
              role="heading"
              variant="overline"
              color={colors.active}
              numberOfLines={1}
              style={styles.caption}
            >
              {`Up next · ${countTracks(upcoming.length)}`}
            </Text>
            <Chip label="Clear upcoming" onPress={clearUpcoming} />
          </View>
          <EntryList
            label="Upcoming tracks"
            entries={upcoming}
            onPlay={(item) => playItem(item.id)}
            onMove={moveItem}
            onRemove={removeItem}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  current: { gap: space.sm, paddingHorizontal: sizes.gutter, paddingBottom: space.xs },
  upcoming: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: sizes.gutter },
  caption: { flex: 1 },
});
