import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListCell } from '@/components/ui/ListCell';
import { DEFAULT_SORT } from '@/domain/library-view';
import type { Track } from '@/domain/models';
import { useBarsInset } from '@/hooks/useBarsInset';
import { useLibraryView } from '@/hooks/useLibraryView';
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
  const shown = useLibraryView(tracks, sort, query);
  const paddingBottom = useBarsInset();

  // `play` never changes, so a row is drawn again only when its own track does.
  const latestShown = useRef(shown);
  useLayoutEffect(() => {
    latestShown.current = shown;
  }, [shown]);
  const play = useCallback((track: Track) => {
    Keyboard.dismiss();
    const ids = latestShown.current.map(({ id }) => id);
    playerStore.getState().playTracks(ids, ids.indexOf(track.id));
  }, []);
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
        drawDistance={2 * sizes.trackRowPitch}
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
