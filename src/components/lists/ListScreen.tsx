import { router } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NowPlaying } from '@/components/library/NowPlaying';
import { PlayerWash } from '@/components/track/PlayerWash';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import type { PlaylistEntry, Track } from '@/domain/models';
import type { TrackList } from '@/domain/playlist';
import { useLibrary } from '@/stores/app/library';
import { playerStore, usePlayer } from '@/stores/app/player';
import { playlistsStore } from '@/stores/app/playlists';
import { useSettings } from '@/stores/app/settings';
import { sizes, space } from '@/theme';

import { EntryList } from './EntryList';
import { ListHeader } from './ListHeader';
import { ListPlayButtons } from './ListPlayButtons';

interface ListScreenProps {
  list: TrackList;
}

const { moveEntry, removeEntry } = playlistsStore.getState();

export function ListScreen({ list }: ListScreenProps): ReactElement {
  const { id: listId, entries } = list;
  const insets = useSafeAreaInsets();
  const byId = useLibrary((library) => library.byId);
  const tracks = useMemo(
    () => entries.flatMap((entry) => byId.get(entry.trackId) ?? []),
    [entries, byId],
  );
  const currentId = usePlayer(({ queue }) => queue.currentId);
  const defaultSeconds = useSettings(({ settings }) => settings.defaultTransitionSec);

  const addTracks = (): void => router.navigate({ pathname: '/add-tracks', params: { listId } });

  function renderTransition({ id, transitionSec }: PlaylistEntry, track: Track): ReactNode {
    const seconds = transitionSec ?? defaultSeconds;
    return (
      <Chip
        label={`Transition out of ${track.title}, ${seconds} s`}
        text={`${seconds} s`}
        style={styles.transition}
        onPress={() =>
          router.navigate({ pathname: '/transition', params: { listId, entryId: id } })
        }
      />
    );
  }

  return (
    <View style={[styles.screen, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      <PlayerWash />
      <ListHeader list={list} tracks={tracks} onAddTracks={addTracks} />
      {entries.length === 0 ? (
        <EmptyState
          icon="musical-notes-outline"
          title="No tracks yet"
          hint="Choose some from your Library, then drag them into order."
        >
          <Button label="Add tracks" icon="add" look="primary" onPress={addTracks} />
        </EmptyState>
      ) : (
        <>
          <ListPlayButtons list={list} />
          <EntryList
            label={list.name}
            entries={entries}
            currentId={currentId}
            renderControl={list.kind === 'mixlist' ? renderTransition : undefined}
            onPlay={(_entry, index) => playerStore.getState().playList(entries, { index })}
            onMove={(entryId, toIndex) => void moveEntry(listId, entryId, toIndex)}
            onRemove={(entryId) => void removeEntry(listId, entryId)}
          />
        </>
      )}
      <View style={styles.capsule}>
        <NowPlaying />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  transition: { marginLeft: space.sm },
  capsule: { paddingTop: space.xs, paddingHorizontal: sizes.gutter },
});
