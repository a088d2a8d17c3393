import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { Track } from '@/domain/models';
import type { TrackList } from '@/domain/playlist';
import { goBack } from '@/lib/go-back';
import { noticesStore } from '@/stores/app/notices';
import { playlistsStore } from '@/stores/app/playlists';

import { ListSections } from './ListSections';

interface AddToListSheetProps {
  track: Track;
}

export function AddToListSheet({ track }: AddToListSheetProps): ReactElement {
  const trackId = track.id;
  /** A double tap adds the track once. */
  const isAdding = useRef(false);

  async function addTo(list: TrackList): Promise<void> {
    if (isAdding.current) return;
    isAdding.current = true;
    if (await playlistsStore.getState().addTrack(list.id, trackId)) {
      noticesStore.getState().inform(`Added to “${list.name}”`);
      goBack();
    } else isAdding.current = false;
  }

  return (
    <Sheet title="Add to playlist" subtitle={track.title}>
      <ListSections
        trackId={trackId}
        onChoose={(list) => void addTo(list)}
        onCreate={(kind) => router.replace({ pathname: '/new-list', params: { kind, trackId } })}
      />
    </Sheet>
  );
}
