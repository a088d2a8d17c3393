import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListCell } from '@/components/ui/ListCell';
import { DEFAULT_SORT, searchTracks, sortTracks } from '@/domain/library-view';
import type { Track } from '@/domain/models';
import { useBarsInset } from '@/hooks/useBarsInset';
import { playerStore } from '@/stores/app/player';
import { sizes, space } from '@/theme';

import { LibraryRow } from './LibraryRow';
import { SearchBox } from './SearchBox';
import { SortChips } from './SortChips';

interface TrackBrowserProps {
  tracks: readonly Track[];
}

/** New tracks arrive at the top, where they should be seen rather than scrolled past. */
const UNANCHORED = { disabled: true };

/** The search box, the sorts and the list that they shape. */
export function TrackBrowser({ tracks }: TrackBrowserProps): ReactElement {
  const list = useRef<FlashListRef<Track>>(null);
  const [query, setQuery] = useState('');
  const [sort, setSort] = useState(DEFAULT_SORT);
  const sorted = useMemo(() => sortTracks(tracks, sort), [tracks, sort]);
  const shown = useMemo(() => searchTracks(sorted, query), [sorted, query]);
  const paddingBottom = useBarsInset();

  const play = useCallback(
    (track: Track) => {
      Keyboard.dismiss();
      playerStore.getState().playTracks(
        shown.map(({ id }) => id),
        shown.indexOf(track),
      );
    },
    [shown],
  );
  const toTop = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });

  return (
    <>
      <View style={styles.controls}>
        <SearchBox
          query={query}
          onChange={(typed) => {
            setQuery(typed);
            toTop();
          }}
        />
        <SortChips
          sort={sort}
          onChange={(chosen) => {
            setSort(chosen);
            toTop();
          }}
        />
      </View>
      <FlashList
        ref={list}
        data={shown}
        keyExtractor={(track) => track.id}
        renderItem={({ item }) => <LibraryRow track={item} onPlay={play} />}
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={UNANCHORED}
        keyboardShouldPersistTaps="always"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        contentContainerStyle={{ paddingBottom }}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No matches"
            hint="Check the spelling, or try fewer words."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.xs, paddingHorizontal: sizes.gutter, paddingBottom: space.sm },
});
