import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchBox } from '@/components/library/SearchBox';
import { TrackRow } from '@/components/track/TrackRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListCell } from '@/components/ui/ListCell';
import { Sheet } from '@/components/ui/Sheet';
import type { Sort } from '@/domain/library-view';
import type { Track } from '@/domain/models';
import type { TrackList } from '@/domain/playlist';
import { useLibraryView } from '@/hooks/useLibraryView';
import { countTracks } from '@/lib/words';
import { useLibrary } from '@/stores/app/library';
import { playlistsStore } from '@/stores/app/playlists';
import { sizes, space } from '@/theme';

interface AddTracksSheetProps {
  list: TrackList;
}

const BY_TITLE: Sort = { field: 'title', descending: false };

const { addTrack, removeEntry } = playlistsStore.getState();

/** The Library as a checklist: a tap adds a track to the list, and another takes it out again. */
export function AddTracksSheet({ list }: AddTracksSheetProps): ReactElement {
  const tracks = useLibrary((library) => library.tracks);
  const [query, setQuery] = useState('');
  const shown = useLibraryView(tracks, BY_TITLE, query);
  const entryIds = new Map(list.entries.map((entry) => [entry.trackId, entry.id]));

  function renderRow(track: Track): ReactElement {
    const entryId = entryIds.get(track.id);
    const toggle = (): void =>
      void (entryId ? removeEntry(list.id, entryId) : addTrack(list.id, track.id));
    return (
      <View style={styles.row}>
        <TrackRow
          track={track}
          onPress={toggle}
          trailing={
            <IconButton
              role="checkbox"
              label={`Add ${track.title}`}
              icon={entryId ? 'checkmark' : 'add'}
              active={entryId !== undefined}
              size={36}
              onPress={toggle}
              style={styles.check}
            />
          }
        />
      </View>
    );
  }

  return (
    <Sheet fill title="Add tracks" subtitle={`${countTracks(list.entries.length)} in ${list.name}`}>
      <View style={styles.search}>
        <SearchBox query={query} onChange={setQuery} />
      </View>
      <FlashList
        // Each search starts at the top.
        key={query}
        data={shown}
        keyExtractor={(track) => track.id}
        renderItem={({ item }) => renderRow(item)}
        CellRendererComponent={ListCell}
        keyboardShouldPersistTaps="always"
        ListEmptyComponent={
          tracks.length === 0 ? (
            <EmptyState
              icon="albums-outline"
              title="Nothing to add"
              hint="Import music in the Library first."
            />
          ) : (
            <EmptyState icon="search-outline" title="No matches" hint="Try fewer words." />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: sizes.gutter, paddingBottom: space.md },
  row: { height: sizes.trackRowPitch, paddingHorizontal: sizes.gutter },
  check: { marginRight: space.sm },
});
